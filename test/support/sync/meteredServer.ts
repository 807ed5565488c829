/**
 * Counts a server's calls as Firestore bills them: each document written or delivered, one read for
 * an empty answer, and one more where the rules look up a membership.
 */
export function meteredServer(server, meter) {
  function bill(path, documents) {
    meter.reads += Math.max(1, documents) + (path.startsWith('users') ? 0 : 1);
  }
  return {
    ...server,
    commit(writes) {
      meter.writes += writes.length;
      return server.commit(writes);
    },
    get(path) {
      bill(path, 1);
      return server.get(path);
    },
    async page(query) {
      const documents = await server.page(query);
      bill(query.collection, documents.length);
      return documents;
    },
    watch(query, watcher) {
      let delivered = new Set();
      function onResult(documents) {
        bill(
          query.document ?? query.collection,
          documents.filter((document) => !delivered.has(document)).length,
        );
        delivered = new Set(documents);
        watcher.onResult(documents);
      }
      return server.watch(query, { ...watcher, onResult });
    },
  };
}
