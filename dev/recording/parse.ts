import { SECOND } from '@/lib/days';
import { MEASURES } from '@/lib/growth';
import { implausibility } from '@/lib/growth/plausible';
import { decodePacket } from '@/lib/packets';
import { SENSOR_KINDS, type SensorKind } from '@/lib/records';
import { Refusal } from '@/lib/refusal';
import { RECORD_LINES, type LineOf, type PacketLine, type RecordingLine } from './lines';

const LINE_TYPES = [...Object.keys(RECORD_LINES), ...SENSOR_KINDS];

// A recording has no times of arrival, so a stamp is all that tells when a packet was heard.
const STAMPS = { from: Date.UTC(2010, 0) / SECOND, until: Date.UTC(2100, 0) / SECOND };

export interface Recording {
  baby: LineOf<'baby'>;
  /** All of them, the baby first. */
  lines: RecordingLine[];
  /** The numbers of the lines whose packets a phone would count and drop. */
  dropped: number[];
}

function parseObject(text: string): Record<string, unknown> {
  try {
    const json = JSON.parse(text);
    if (typeof json === 'object' && json !== null && !Array.isArray(json)) return json;
  } catch (error) {
    throw new Refusal(`it is not JSON (${(error as Error).message})`);
  }
  throw new Refusal('each line must be one JSON object');
}

function parsePacket(type: SensorKind, fields: Record<string, unknown>): PacketLine | null {
  const packet = decodePacket(type, JSON.stringify(fields));
  if (!packet) return null;
  if (packet.ts < STAMPS.from || packet.ts >= STAMPS.until)
    throw new Refusal(`ts must be seconds since 1970, like 1796860800, but is ${packet.ts}`);
  return { ...fields, type, seq: packet.seq, ts: packet.ts };
}

function parseLine(text: string): RecordingLine | null {
  const { type, ...fields } = parseObject(text);
  if (typeof type !== 'string' || !LINE_TYPES.includes(type))
    throw new Refusal(
      `type must be one of ${LINE_TYPES.join(', ')}, but is ${JSON.stringify(type) ?? 'missing'}`,
    );
  if (type === 'body' || type === 'bottle') return parsePacket(type, fields);

  const result = RECORD_LINES[type as keyof typeof RECORD_LINES].safeParse({ type, ...fields });
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  if (path.length === 0) throw new Refusal(message);
  const field = String(path[0]);
  throw new Refusal(`${field} ${message} (it is ${JSON.stringify(fields[field]) ?? 'missing'})`);
}

/** Refuses what the Growth form would refuse. */
function checkMeasurement(
  entry: LineOf<'measurement'>,
  { sex, birthDate, dueDate = null }: LineOf<'baby'>,
): void {
  if (entry.date < birthDate) throw new Refusal(`date ${entry.date} is before the birth on ${birthDate}`);
  for (const measure of MEASURES) {
    const value = entry[measure];
    if (typeof value === 'number' && implausibility({ sex, birthDate, dueDate }, measure, entry.date, value))
      throw new Refusal(
        `${measure} ${value} is too far from WHO's tables for that age, and likely an entry error`,
      );
  }
}

/** Reads a whole recording, or refuses it with the number of the first line that cannot be read. */
export function parseRecording(text: string): Recording {
  const lines: RecordingLine[] = [];
  const dropped: number[] = [];
  let baby: LineOf<'baby'> | undefined;
  for (const [index, row] of text.split(/\r\n?|\n/).entries()) {
    if (row.trim() === '') continue;
    try {
      const line = parseLine(row.trim());
      if (line?.type === 'baby') {
        if (baby) throw new Refusal('a recording can hold only one baby');
        baby = line;
      }
      if (!baby) throw new Refusal('a recording must begin with a line of type "baby"');
      if (line?.type === 'measurement') checkMeasurement(line, baby);
      if (line) lines.push(line);
      else dropped.push(index + 1);
    } catch (error) {
      throw error instanceof Refusal
        ? new Refusal(`Cannot read line ${index + 1}: ${error.message}.`)
        : error;
    }
  }
  if (!baby) throw new Refusal('The recording is empty: line 1 must be of type "baby".');
  return { baby, lines, dropped };
}
