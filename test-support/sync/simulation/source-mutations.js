// Node module hooks that break one protocol rule while a module loads, to show
// that the simulation notices.

/** Each mutation replaces `original` in the file whose URL ends with `fileName`. */
export const SOURCE_MUTATIONS = {
  "replay detection is removed": {
    fileName: "backend/lib/sync/apply-mutations.js",
    original: "if (replayed) return",
    replacement: "if (false) return",
    expectedFailure: /invariant 2/,
  },
  "a pull moves an edit's base": {
    fileName: "common/sync/replica/create-replica-sync-store.js",
    original: "return receiveRecord(entry, record);",
    replacement:
      "return { ...receiveRecord(entry, record), base: entry.base && record };",
    expectedFailure: /invariant 4/,
  },
};

let mutation;

/** Module hook: receives the mutation's name. */
export function initialize(name) {
  mutation = SOURCE_MUTATIONS[name];
}

/** Module hook: applies the mutation. */
export async function load(url, context, loadNext) {
  const loaded = await loadNext(url, context);
  if (!url.endsWith(mutation.fileName)) return loaded;
  return {
    ...loaded,
    source: String(loaded.source).replace(
      mutation.original,
      mutation.replacement,
    ),
  };
}
