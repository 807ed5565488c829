import {
  Button,
  Column,
  FormError,
  FormTextField,
  Hint,
  Row,
  Sheet,
  Text,
  useConfirm,
  useToast,
} from '@/components/shared';
import { useStore } from '@/context/account';
import { useBaby } from '@/context/baby';
import { useActionForm } from '@/hooks/useActionForm';
import { useAuthor } from '@/hooks/useAuthor';
import { useFormat } from '@/hooks/useFormat';
import { sensorNameSchema, type SensorStatus } from '@/lib/sensors';
import { t } from '@/locales';
import { unpairSensor, updateSensor } from '@/services/monitor';
import type { Tx } from '@/services/store';
import { space } from '@/theme';

function SensorFacts({ status: { sensor, batteryPct, dropped } }: { status: SensorStatus }) {
  const format = useFormat();
  const facts = [
    [t('sensors.settings.battery'), batteryPct !== null && format.percent(batteryPct / 100)],
    [t('sensors.settings.firmware'), sensor.firmware],
    [t('sensors.settings.serialNumber'), sensor.hardwareId],
    [t('sensors.settings.dropped'), dropped > 0 && format.number(dropped)],
  ] as const;
  return (
    <Column gap={space.xs}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Row key={label} spread>
            <Text color="secondary">{label}</Text>
            <Text variant="strong">{value}</Text>
          </Row>
        ))}
    </Column>
  );
}

export function SensorSheet({ status, onClose }: { status: SensorStatus; onClose: () => void }) {
  const { sensor } = status;
  const baby = useBaby();
  const owner = useAuthor(sensor);
  const confirm = useConfirm();
  const toast = useToast();
  const store = useStore();

  async function saveAndClose(change: (tx: Tx) => Promise<void>, message: string) {
    await store.write(change);
    toast(message);
    onClose();
  }

  const form = useActionForm(sensorNameSchema, { name: sensor.name }, (change) =>
    saveAndClose((tx) => updateSensor(tx, sensor.id, change), t('sensors.settings.renamed')),
  );

  async function unpair() {
    const agreed = await confirm({
      title: t('sensors.settings.unpairTitle', { sensor: sensor.name }),
      message: t(`sensors.settings.unpairMessage.${sensor.kind}`, { name: baby.name }),
      confirmLabel: t('sensors.settings.unpair'),
      destructive: true,
    });
    if (!agreed) return;
    await saveAndClose((tx) => unpairSensor(tx, sensor.id), t('sensors.settings.unpaired')).catch(form.fail);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={sensor.name}
      subtitle={t(`sensors.connection.${status.connection}`)}
      dirty={form.dirty}
    >
      <SensorFacts status={status} />
      {owner.mine ? (
        <>
          <FormTextField
            control={form.control}
            name="name"
            label={t('sensors.settings.name')}
            returnKeyType="done"
            onSubmitEditing={form.submit}
          />
          <FormError message={form.failure} />
          <Row wrap>
            <Button grow variant="tonal" tone="alert" label={t('sensors.settings.unpair')} onPress={unpair} />
            <Button grow label={t('sensors.settings.saveName')} loading={form.busy} onPress={form.submit} />
          </Row>
        </>
      ) : (
        <Hint>{t('sensors.settings.notYours', { name: owner.name })}</Hint>
      )}
    </Sheet>
  );
}
