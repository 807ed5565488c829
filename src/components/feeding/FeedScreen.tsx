import { useLocalSearchParams } from 'expo-router';
import { DeleteButton } from '@/components/sessions/DeleteButton';
import { SessionHeader } from '@/components/sessions/SessionHeader';
import { EmptyState, goBack, Hint, QueryView, Screen } from '@/components/shared';
import { useAuthor } from '@/hooks/useAuthor';
import { useFeedActions } from '@/hooks/useFeedActions';
import { useFeed } from '@/hooks/useSessions';
import type { Feed } from '@/lib/records';
import { t } from '@/locales';
import { BottleDetail } from './BottleDetail';

function DeleteFeed({ feed }: { feed: Feed }) {
  const { mine, name } = useAuthor(feed);
  const { remove } = useFeedActions(feed);
  if (!mine) return <Hint>{t('feeding.recordedBy', { name })}</Hint>;
  return (
    <DeleteButton
      label={t('feeding.delete')}
      done={t('feeding.deleted')}
      remove={remove}
      onDeleted={goBack}
    />
  );
}

export function FeedScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFeed(id);
  const { feed, baby } = query.data ?? {};
  return (
    <Screen
      header={
        <SessionHeader title={t(`feeding.source.${feed?.source ?? 'bottle'}`)} baby={baby} session={feed} />
      }
    >
      <QueryView query={query} height={360}>
        {(found) =>
          found ? (
            <>
              <BottleDetail {...found} />
              <DeleteFeed feed={found.feed} />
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
