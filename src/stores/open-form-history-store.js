import { openPersistedStore } from "./open-persisted-store.js";

const RECENT_CODE_COUNT = 5;

/** Opens what forms remember: `recentCodes` by key list id, and `lastInputs` by layer id. */
export async function openFormHistoryStore({ storage, key }) {
  const store = await openPersistedStore({
    storage,
    key,
    persistedState: { recentCodes: {}, lastInputs: {} },
  });

  /** Remembers the inputs of a saved form. Unique values are left out, as they cannot be repeated. */
  function rememberInputs({ layer, inputs }) {
    const fields = layer.fields.filter(
      (field) => Object.hasOwn(inputs, field.name) && !field.unique,
    );
    if (fields.length === 0) return;

    const recentCodes = { ...store.getState().recentCodes };
    for (const { name, keyListId } of fields.filter(
      (field) => field.type === "key" && inputs[field.name] !== null,
    )) {
      const codes = new Set([inputs[name], ...(recentCodes[keyListId] ?? [])]);
      recentCodes[keyListId] = [...codes].slice(0, RECENT_CODE_COUNT);
    }
    const layerInputs = Object.fromEntries(
      fields.map(({ name }) => [name, inputs[name]]),
    );
    store.setState(({ lastInputs }) => ({
      recentCodes,
      lastInputs: { ...lastInputs, [layer.id]: layerInputs },
    }));
  }

  return { ...store, rememberInputs };
}
