import { createStore } from "zustand/vanilla";

/**
 * Creates the store that tells screens when records change, and keeps the map
 * source in step with the replica. Its `records` is a new object after every
 * change, so it can be a dependency of a memoized query.
 */
export function createRecordsStore({ replica, mapSource }) {
  const listNotesNewestFirst = () =>
    replica
      .listNotes()
      .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));

  mapSource.setRecords(
    replica.listFeatures().map((feature) => [feature.id, feature]),
  );
  const store = createStore(() => ({
    records: { replica, mapSource },
    notes: listNotesNewestFirst(),
    pendingCounts: replica.getPendingCounts(),
  }));

  const unsubscribe = replica.subscribe(({ featureIds, noteIds }) => {
    if (featureIds.length > 0)
      mapSource.setRecords(
        featureIds.map((id) => [id, replica.getFeature(id)]),
      );
    store.setState(({ notes }) => ({
      records: { replica, mapSource },
      notes: noteIds.length > 0 ? listNotesNewestFirst() : notes,
      pendingCounts: replica.getPendingCounts(),
    }));
  });

  return { ...store, unsubscribe };
}
