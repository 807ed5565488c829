/**
 * Wakes other members' phones. A phone that learns of an alert raises its own notification, so
 * this matters only where Pipit is closed.
 */
export interface PushGateway {
  /** This phone's push token, or null where it cannot be woken or notifications are denied. */
  register(): Promise<string | null>;
  send(userIds: string[], title: string, body: string): Promise<void>;
  /** Returns the function that stops listening. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

export interface PushMessage {
  title: string;
  body: string;
}
