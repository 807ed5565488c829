import type { SensorKind } from '@/lib/records';

/** Why the phone can or cannot reach sensors. `locationOff` stops scans up to Android 11. */
export type RadioState = 'ready' | 'off' | 'denied' | 'locationOff' | 'unavailable';

export interface FoundSensor {
  /** The serial number, which is the same on every phone. */
  hardwareId: string;
  kind: SensorKind;
  /** Signal strength in dBm. */
  rssi: number;
}

export interface SensorTarget {
  hardwareId: string;
  kind: SensorKind;
  /** Where this phone last reached the sensor. Without it the link scans for the serial number. */
  address: string | null;
}

/** A packet's place in its sensor's stream: the sensor's own counter and stamp, in seconds. */
export interface PacketMark {
  seq: number;
  ts: number;
}

/** What a sensor says about itself on each connection. */
export interface SensorGreeting {
  /** Means something to this phone only, so it is never synced. */
  address: string;
  firmware: string;
  batteryPct: number;
  /** Its newest packet's seq, and what its clock read before the link set it. */
  status: PacketMark;
}

export interface SensorListener {
  onConnected(greeting: SensorGreeting): void;
  /** A packet that the sensor has just made, as it was sent. */
  onPacket(text: string): void;
  onDisconnected(): void;
}

export interface SensorSession {
  /**
   * Hands over, oldest first, every packet that the sensor holds after `after`, or all that it
   * holds if that packet is not among them. Rejects if the connection ends first.
   */
  backfill(after: PacketMark | null, onPacket: (text: string) => void): Promise<void>;
  close(): void;
}

/** The way to the sensors. Functions that start something return the function that stops it. */
export interface SensorLink {
  /** Shows the system's permission prompt where one is due. The answer reaches `watchRadio`. */
  requestAccess(): Promise<void>;
  /** Reports the present state soon after the call, and then each change. */
  watchRadio(listener: (state: RadioState) => void): () => void;
  /** Reports each sensor nearby, again and again as its signal changes. */
  scan(onFound: (sensor: FoundSensor) => void): () => void;
  /** Connects, sets the sensor's clock, and connects again after every loss until closed. */
  open(target: SensorTarget, listener: SensorListener): SensorSession;
}
