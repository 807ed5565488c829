import { MINUTE, SECOND, type Span } from './days';
import { POSITIONS, type Position, type Sample } from './samples';

/** A sample this soon after another continues its span. */
const NEXT_SAMPLE = 1.5 * MINUTE;

/** Each unbroken time in one position. Samples come oldest first, and each stands for a minute. */
export function positionSpans(samples: readonly Sample[]) {
  const spans: (Span & { position: Position })[] = [];
  for (const sample of samples) {
    const position = POSITIONS[sample.position ?? -1];
    if (!position) continue;
    const at = sample.ts * SECOND;
    const last = spans.at(-1);
    if (last?.position === position && at - (last.endAt - MINUTE) <= NEXT_SAMPLE) last.endAt = at + MINUTE;
    else spans.push({ position, startAt: at, endAt: at + MINUTE });
  }
  return spans;
}
