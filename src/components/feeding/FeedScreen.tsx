import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SessionHeader } from '@/components/sessions/SessionHeader';
import { useDeleteWithUndo } from '@/components/sessions/useDeleteWithUndo';
import { Button, Card, EmptyState, goBack, Hint, QueryView, Row, Screen, Stat } from '@/components/shared';
import { useAuthor } from '@/hooks/useAuthor';
import { useFeedActions } from '@/hooks/useFeedActions';
import { useFormat } from '@/hooks/useFormat';
import { useFeed } from '@/hooks/useSessions';
import { minutesOf } from '@/lib/figures';
import type { Feed } from '@/lib/records';
import { t } from '@/locales';
import { BottleDetail } from './BottleDetail';
import { BreastfeedSheet } from './BreastfeedSheet';

function BreastDetail({ feed }: { feed: Feed }) {
  const format = useFormat();
  return (
    <>
      <Card tone="feeding">
        <Row wrap>
          <Stat label={t('sessions.duration')} parts={format.parts('duration', minutesOf(feed))} />
          <Stat label={t('feeding.started')} value={format.time(feed.startAt)} />
          <Stat label={t('feeding.ended')} value={format.time(feed.endAt)} />
        </Row>
      </Card>
      <Hint>{t('feeding.breastNotScored')}</Hint>
    </>
  );
}

function FeedActions({ feed }: { feed: Feed }) {
  const { mine, name } = useAuthor(feed);
  const [editing, setEditing] = useState(false);
  const deleteIt = useDeleteWithUndo(useFeedActions(feed).remove, t('feeding.deleted'), goBack);
  if (!mine) return <Hint>{t('feeding.recordedBy', { name })}</Hint>;
  return (
    <Row wrap>
      {feed.source === 'breast' && (
        <Button
          grow
          variant="tonal"
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => setEditing(true)}
        />
      )}
      <Button
        grow
        variant="tonal"
        tone="alert"
        icon="trash-can-outline"
        label={t('feeding.delete')}
        onPress={deleteIt}
      />
      {editing && <BreastfeedSheet stored={feed} onClose={() => setEditing(false)} />}
    </Row>
  );
}

export function FeedScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFeed(id);
  const { feed, baby } = query.data ?? {};
  return (
    <Screen
      header={
        <SessionHeader
          title={feed ? t(`feeding.source.${feed.source}`) : t('feeding.feed')}
          baby={baby}
          session={feed}
        />
      }
    >
      <QueryView query={query} height={360}>
        {(found) =>
          found ? (
            <>
              {found.feed.source === 'bottle' ? (
                <BottleDetail {...found} />
              ) : (
                <BreastDetail feed={found.feed} />
              )}
              <FeedActions feed={found.feed} />
            </>
          ) : (
            <EmptyState
              icon="baby-bottle-outline"
              tone="feeding"
              title={t('feeding.goneTitle')}
              message={t('feeding.goneMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
