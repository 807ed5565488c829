import type { SyncContext } from './context';
import type { CloudDocument, WatchQuery } from './server';

/**
 * Hands a query's results to `take` one at a time, skipping any that a later one has overtaken.
 * It ends when `take` gives 'enough', and fails when `take` or the watch does.
 */
export function watch(
  { server, scope }: SyncContext,
  query: WatchQuery,
  take: (documents: CloudDocument[]) => Promise<'enough' | void>,
  onReach?: (reached: boolean) => void,
): Promise<void> {
  const watching = scope.child();
  return new Promise((resolve, reject) => {
    let latest: CloudDocument[];
    let turns = Promise.resolve();

    function onError(error: unknown) {
      watching.end();
      reject(error);
    }
    async function offer(documents: CloudDocument[]) {
      if (watching.ended || documents !== latest || (await take(documents)) !== 'enough') return;
      watching.end();
      resolve();
    }
    function onResult(documents: CloudDocument[]) {
      onReach?.(true);
      latest = documents;
      turns = turns.then(() => offer(documents)).catch(onError);
    }
    watching.onEnd(server.watch(query, { onResult, onError, onUnreachable: () => onReach?.(false) }));
  });
}
