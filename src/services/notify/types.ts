import { z } from 'zod';
import { METRICS } from '@/lib/samples';

/** `quiet` means that notifications arrive, but without a sound or a banner. */
export type NotificationPermission = 'granted' | 'quiet' | 'denied' | 'undetermined';

/** Where a tap leads: to this baby's vital or, without a metric, to their Today screen. */
export const destinationShape = z.object({ babyId: z.string(), metric: z.enum(METRICS).optional() });
export type Destination = z.infer<typeof destinationShape>;

export interface PhoneNotification {
  /** A notification replaces an earlier one with the same id, shown or scheduled. */
  id: string;
  title: string;
  body: string;
  destination?: Destination;
}

/** This phone's own notifications. Without permission they are dropped, and nothing throws. */
export interface Notifications {
  permission(): Promise<NotificationPermission>;
  ask(): Promise<void>;
  show(notification: PhoneNotification): Promise<void>;
  /** The system holds it, so it comes even if the app has been killed by then. */
  schedule(notification: PhoneNotification, at: number): Promise<void>;
  /** Takes a notification back, whether it is shown or scheduled. */
  withdraw(id: string): Promise<void>;
  withdrawAll(): Promise<void>;
  /** Includes the tap that launched the app. Returns the function that stops listening. */
  onOpen(handler: (destination: Destination) => void): () => void;
}
