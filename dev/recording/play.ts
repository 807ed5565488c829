import { dayOf, dayStart, MINUTE, SECOND, type DayRange } from '@/lib/days';
import { readPacket, type Packet } from '@/lib/packets';
import { SENSOR_KINDS, type Baby, type Sensor, type SensorKind } from '@/lib/records';
import { sensorIdOf } from '@/lib/sensors';
import { t } from '@/locales';
import { saveLimits } from '@/services/alerts';
import { ingestPackets, settle } from '@/services/ingest';
import { saveRecord, type Store, type Tx } from '@/services/store';
import { recutSummaries } from '@/services/summaries';
import { saveEntry, spanOfEntry, type EntryLine } from './entries';
import { isPacketLine, limitOf, type LineOf, type PacketLine, type RecordingLine } from './lines';

const SERIALS: Record<SensorKind, string> = { body: 'PB-0000-4F2A', bottle: 'PF-0000-91C7' };

const LINES_PER_TRANSACTION = 20_000;

export interface PlayOptions {
  babyId?: string;
  /** Nothing follows the recording, so whatever is going on at its end is over. */
  ended?: boolean;
}

export interface Played {
  baby: Baby;
  /** The sensors that the recording has packets from. */
  sensors: Partial<Record<SensorKind, Sensor>>;
  /** From the first day with data to the last. Without any, the day of birth. */
  range: DayRange;
  /** The end of its last minute. */
  endAt: number;
}

/** Stands in for the phone that made a recording. Its clock is the stamp of the newest packet so far. */
class Player {
  private sensors: Played['sensors'] = {};
  private packets: Record<SensorKind, Packet[]> = { body: [], bottle: [] };
  private entries: EntryLine[] = [];
  private entriesSaved = 0;
  private newest = { body: 0, bottle: 0 };
  private first = Infinity;
  private last = -Infinity;
  private linesTaken = 0;

  constructor(
    private store: Store,
    private baby: Baby,
  ) {}

  async take(line: Exclude<RecordingLine, LineOf<'baby'>>): Promise<void> {
    if (isPacketLine(line)) this.hear(line);
    else if (line.type === 'rule') {
      await this.flush();
      await this.write((tx) => saveLimits(tx, this.baby.id, { [line.metric]: limitOf(line) }));
    } else {
      const { startAt, endAt } = spanOfEntry(line);
      this.reach(startAt);
      if (line.type === 'sleep') this.reach(endAt - 1);
      this.entries.push(line);
    }
    this.linesTaken += 1;
    if (this.linesTaken % LINES_PER_TRANSACTION === 0) await this.flush();
  }

  async finish(ended: boolean): Promise<Played> {
    await this.flush();
    const { baby, sensors, first, last } = this;
    for (const { id } of Object.values(sensors))
      await this.store.write((tx) => settle(tx, id, ended ? 'unpair' : 'clock'));
    await recutSummaries(this.store);
    const range =
      first <= last ? { from: dayOf(first), to: dayOf(last) } : { from: baby.birthDate, to: baby.birthDate };
    return { baby, sensors, range, endAt: Math.max(last, baby.createdAt) + MINUTE };
  }

  private reach(instant: number): void {
    this.first = Math.min(this.first, instant);
    this.last = Math.max(this.last, instant);
  }

  /** A packet that comes after a later one is backfill. Any other was heard live. */
  private hear(line: PacketLine): void {
    const packet = readPacket(line.type, line);
    if (!packet) return;
    const at = packet.ts * SECOND;
    this.reach(at);
    if (at >= this.newest[line.type]) this.newest[line.type] = packet.heardAt = at;
    this.packets[line.type].push(packet);
  }

  private write(job: (tx: Tx) => Promise<void>): Promise<void> {
    const now = Math.max(this.baby.createdAt, this.newest.body, this.newest.bottle);
    return this.store.write((tx) => job({ ...tx, now }));
  }

  private async flush(): Promise<void> {
    await this.write(async (tx) => {
      for (const line of this.entries.splice(0))
        await saveEntry(tx, this.baby, line, (this.entriesSaved += 1));
      for (const kind of SENSOR_KINDS) {
        const packets = this.packets[kind].splice(0);
        if (packets.length === 0) continue;
        const sensor = await saveRecord(tx, 'sensor', {
          id: sensorIdOf(this.baby.id, tx.userId, SERIALS[kind]),
          babyId: this.baby.id,
          kind,
          hardwareId: SERIALS[kind],
          name: t(`sensors.kind.${kind}`),
          firmware: '',
          batteryPct: packets.at(-1)!.bat,
          lastSeenAt: this.newest[kind],
          state: kind === 'body' ? 'connected' : 'disconnected',
        });
        this.sensors[kind] = sensor;
        await ingestPackets(tx, sensor.id, packets);
      }
    });
  }
}

function saveBaby(store: Store, id: string, { name, sex, birthDate, dueDate = null }: LineOf<'baby'>) {
  const baby = { id, babyId: id, name, sex, birthDate, dueDate, createdAt: dayStart(birthDate) };
  return store.write((tx) => saveRecord(tx, 'baby', baby));
}

/** Plays lines, the baby's first, through the app's own ingest and store. Days are cut in the present zone. */
export async function playRecording(
  store: Store,
  lines: Iterable<RecordingLine>,
  { babyId = 'recorded-baby', ended = false }: PlayOptions = {},
): Promise<Played> {
  let player: Player | undefined;
  for (const line of lines) {
    if (line.type === 'baby') player ??= new Player(store, await saveBaby(store, babyId, line));
    else if (player) await player.take(line);
    else break;
  }
  if (!player) throw new Error('A recording must begin with its baby');
  return player.finish(ended);
}
