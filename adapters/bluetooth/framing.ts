import { frameHeader } from './profile';

/** Well over the longest packet that is accepted. It only keeps a faulty sensor from filling memory. */
const MOST_KEPT = 2048;

/**
 * Joins one characteristic's notifications into messages. A message that lost a frame is
 * discarded: what is left of it could still be valid JSON with a wrong number.
 */
export function joinFrames(onMessage: (text: string) => void): (value: string) => void {
  let message: string | null = null;
  let expected = 0;

  return (value) => {
    const frame = atob(value);
    if (!frame) return;
    const header = frame.charCodeAt(0);
    const counter = header & frameHeader.counter;

    if (header & frameHeader.first) message = '';
    else if (counter !== expected) message = null;
    expected = (counter + 1) & frameHeader.counter;
    if (message === null) return;

    if (message.length < MOST_KEPT) message += frame.slice(1);
    if (header & frameHeader.last) {
      const whole = message;
      message = null;
      onMessage(whole);
    }
  };
}
