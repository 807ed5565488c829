import { router, useLocalSearchParams } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { SetupSteps } from '@/components/onboarding/SetupSteps';
import {
  BackHeader,
  Button,
  FormError,
  goBack,
  HeaderCard,
  ListRow,
  RowGroup,
  Screen,
  SectionTitle,
  Text,
  useConfirm,
} from '@/components/shared';
import { useUser } from '@/context/account';
import { useBaby } from '@/context/baby';
import { usePairing, type NearbySensor } from '@/hooks/usePairing';
import { useStoreAction } from '@/hooks/useStoreAction';
import { failureMessage } from '@/lib/failure';
import { t } from '@/locales';
import { displacedBy, pairSensor } from '@/services/monitor';
import { NearbyRow } from './NearbyRow';
import { Radar } from './Radar';
import { RadioHelp } from './RadioHelp';

/** On a shorter screen, or with a longer name, the list of sensors would start out of sight. */
const HEIGHT_FOR_RADAR = 720;
const LONGEST_NAME_IN_TITLE = 20;

const goToToday = () => router.dismissTo('/');

export function PairingScreen() {
  const firstRun = Boolean(useLocalSearchParams().first);
  const user = useUser();
  const baby = useBaby();
  const confirm = useConfirm();
  const { radio, sensors, paired, babyNames } = usePairing(baby.id);
  const pairing = useStoreAction((tx, nearby: NearbySensor) => pairSensor(tx, baby.id, nearby));
  const hasRoom = useWindowDimensions().height >= HEIGHT_FOR_RADAR;
  const nameFits = baby.name.length <= LONGEST_NAME_IN_TITLE;
  const hasSensor = paired.some((sensor) => sensor.babyId === baby.id);

  async function pair(nearby: NearbySensor) {
    const displaced = displacedBy(nearby, baby.id, paired);
    // Another member's pairing is refused, so there is nothing to ask.
    for (const other of displaced.every((sensor) => sensor.ownerId === user.id) ? displaced : []) {
      const change = other.babyId === baby.id ? 'replace' : 'move';
      const names = { sensor: other.name, name: baby.name, other: babyNames[other.babyId] };
      const agreed = await confirm({
        title: t(`sensors.pairing.${change}.title`, names),
        message: t(`sensors.pairing.${change}.message`, names),
        confirmLabel: t(`sensors.pairing.${change}.confirm`),
      });
      if (!agreed) return;
    }
    pairing.mutate(nearby);
  }

  const footer = firstRun ? (
    <>
      <Button label={t('sensors.pairing.toToday')} disabled={!hasSensor} onPress={goToToday} />
      {!hasSensor && <Button small variant="text" label={t('sensors.pairing.later')} onPress={goToToday} />}
    </>
  ) : (
    <Button label={t('common.done')} onPress={goBack} />
  );

  return (
    <Screen
      header={
        firstRun ? (
          <SetupSteps step={3} />
        ) : (
          <BackHeader title={t('sensors.pairing.header')} subtitle={baby.name} />
        )
      }
      footer={footer}
    >
      {firstRun ? (
        <HeaderCard
          eyebrow={nameFits ? t('sensors.title') : baby.name}
          title={nameFits ? t('sensors.pairing.title', { name: baby.name }) : t('sensors.pairing.plainTitle')}
          subtitle={t('sensors.pairing.lead')}
        />
      ) : (
        <Text color="secondary">{t('sensors.pairing.lead')}</Text>
      )}
      {radio && radio !== 'ready' ? (
        <RadioHelp state={radio} />
      ) : (
        <>
          {hasRoom && <Radar found={sensors.map(({ nearby }) => nearby.kind)} />}
          <SectionTitle title={t('sensors.pairing.found')} right={t('sensors.pairing.looking')} />
          <FormError message={pairing.error && failureMessage(pairing.error)} />
          <RowGroup>
            {sensors.length === 0 && (
              <ListRow
                icon="magnify"
                title={t('sensors.pairing.none')}
                detail={t('sensors.pairing.noneDetail')}
              />
            )}
            {sensors.map(({ nearby, status }) => {
              const isOwn = status?.sensor.babyId === baby.id;
              return (
                <NearbyRow
                  key={nearby.hardwareId}
                  nearby={nearby}
                  status={isOwn ? status : undefined}
                  otherBaby={status && !isOwn ? babyNames[status.sensor.babyId] : undefined}
                  onPair={() => pair(nearby)}
                />
              );
            })}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
