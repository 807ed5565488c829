import { useFocusEffect } from 'expo-router';
import { useCallback, useContext, useState } from 'react';
import { OverviewContext, sensorLink } from '@/context/monitor';
import { SECOND } from '@/lib/days';
import { signalOf, type Signal } from '@/lib/sensors';
import type { FoundSensor, RadioState } from '@/services/sensorLink';

/** A sensor that has not advertised for this long has been switched off or taken away. */
const GONE_AFTER = 15 * SECOND;

export interface NearbySensor extends Pick<FoundSensor, 'hardwareId' | 'kind'> {
  /** Null for a paired sensor, which no longer advertises. */
  signal: Signal | null;
}

/** Asks for Bluetooth and scans while the screen is in front. Sensors keep the order they were found in. */
function useScan() {
  const [radio, setRadio] = useState<RadioState | null>(null);
  const [found, setFound] = useState<NearbySensor[]>([]);

  useFocusEffect(
    useCallback(() => {
      const seen = new Map<string, FoundSensor & { at: number }>();
      const publish = () =>
        setFound(
          [...seen.values()].map(({ hardwareId, kind, rssi, at }) => ({
            hardwareId,
            kind,
            signal: Date.now() - at < GONE_AFTER ? signalOf(rssi) : null,
          })),
        );

      function onFound(sensor: FoundSensor) {
        const before = seen.get(sensor.hardwareId);
        // Smoothed, since one advertisement can differ from the next by 10 dB.
        const rssi = 0.7 * (before?.rssi ?? sensor.rssi) + 0.3 * sensor.rssi;
        seen.set(sensor.hardwareId, { ...sensor, rssi, at: Date.now() });
        if (!before) publish();
      }

      const timer = setInterval(publish, 2 * SECOND);
      // Watching only after the answer keeps the explanation from showing behind the system's prompt.
      const started = sensorLink
        .requestAccess()
        .then(() => [sensorLink.watchRadio(setRadio), sensorLink.scan(onFound)]);
      return () => {
        clearInterval(timer);
        void started.then((stops) => stops.forEach((stop) => stop()));
      };
    }, []),
  );

  return { radio, found };
}

/** The sensors nearby together with the baby's paired ones, each with its pairing if it has one. */
export function usePairing(babyId: string) {
  const { radio, found } = useScan();
  const { sensors: paired = [], babyNames = {} } = useContext(OverviewContext) ?? {};
  const unseen = paired
    .map(({ sensor }) => ({ ...sensor, signal: null }))
    .filter(
      (sensor) => sensor.babyId === babyId && !found.some((each) => each.hardwareId === sensor.hardwareId),
    );
  const sensors = [...unseen, ...found]
    .map((nearby: NearbySensor) => ({
      nearby,
      status: paired.find(({ sensor }) => sensor.hardwareId === nearby.hardwareId),
    }))
    .filter(({ nearby, status }) => nearby.signal ?? status);
  return { radio, sensors, paired: paired.map(({ sensor }) => sensor), babyNames };
}
