import { StyleSheet } from 'react-native';
import { Button, Column, GradientCard, Row, Text, useToast } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { failureMessage } from '@/lib/failure';
import { spacedInviteCode } from '@/lib/invites';
import { t } from '@/locales';
import { shareText } from '@/services/family/shareText';

export function InviteCard({ code }: { code: string | null }) {
  const baby = useBaby().name;
  const toast = useToast();
  const shown = spacedInviteCode(code ?? '······');
  const share = () =>
    shareText(t('settings.invite.message', { baby, code: shown })).then(
      (outcome) => outcome === 'copied' && toast(t('settings.invite.copied')),
      (error) => toast(failureMessage(error)),
    );

  return (
    <GradientCard>
      <Row spread wrap>
        <Column gap={0}>
          <Text variant="label" color="secondary">
            {t('settings.invite.title')}
          </Text>
          <Text variant="title" color={code ? 'text' : 'muted'} selectable style={styles.code}>
            {shown}
          </Text>
        </Column>
        <Button
          small
          icon="share-variant-outline"
          label={t('settings.invite.share')}
          accessibilityLabel={t('settings.invite.shareSpoken')}
          disabled={!code}
          onPress={share}
        />
      </Row>
      <Text variant="caption" color="secondary">
        {code ? t('settings.invite.explain', { baby }) : t('settings.invite.pending')}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1.5 } });
