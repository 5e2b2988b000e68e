import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { createSyncService } from "@fieldpeg/backend/lib/sync/create-sync-service.js";
import { createMemoryRepository } from "../../../dev/server/create-memory-repository.js";
import { createFeatureItem, createManifest } from "../test-project.js";

const MAX_PAGE_RECORD_COUNT = 2;

/** The real sync handler over memory. It checks invariants 2, 3, 5 and 8 on every push. */
export function createSimulatedServer() {
  const repository = createMemoryRepository();
  const service = createSyncService(repository);
  const projectId = randomUUID();
  repository.createProject({ id: projectId });
  repository.addPackage({ projectId, manifest: createManifest(), sequence: 0 });
  const project = repository.findProject({ projectId });

  /** The model: each accepted item with its result, in order. */
  const history = [];
  const findRevision = (id) =>
    history.findLast((revision) => revision.id === id);

  function checkResult(item, result) {
    const original = history.find(
      ({ mutationId }) => mutationId === item.mutationId,
    );
    if (original) {
      assert.deepEqual(
        result,
        original.result,
        "invariant 2: a replay must return the original result",
      );
      return;
    }
    const previous = findRevision(item.id);
    const storedVersion = previous?.result.serverVersion ?? 0;
    assert.equal(
      result.status === 409,
      storedVersion > item.serverVersion,
      "invariants 3 and 16: 409 depends on versions only",
    );
    if (result.status === 409) return;
    assert.equal(
      result.status,
      isValid(item) ? 200 : 422,
      "invariant 8: an item's result depends on no other item",
    );
    if (result.status === 422) return;
    assert.deepEqual(
      [result.serverVersion, result.sequence],
      [storedVersion + 1, history.length + 1],
      "invariant 5",
    );
    history.push({ ...item, result, previous });
  }

  async function pushItems(user, { checkpoint, features, deviceId }) {
    const invalidItem = createFeatureItem({ serverVersion: null });
    const response = await service.pushItems({
      project,
      author: user,
      deviceId,
      checkpoints: checkpoint ? [checkpoint] : [],
      features: [invalidItem, ...features],
      notes: [],
    });
    const results = response.results.slice(1);
    features.forEach((item, index) => checkResult(item, results[index]));
    return { ...response, results };
  }

  return {
    projectId,
    history,
    /** Returns the attributes of each live record by id. */
    getState: () =>
      Object.fromEntries(
        history
          .filter(
            (revision) =>
              revision === findRevision(revision.id) && !revision.deleted,
          )
          .map(({ id, attributes }) => [id, attributes]),
      ),
    handlers: {
      pushItems,
      getChanges: (user, query) =>
        service.listChanges({
          ...query,
          project,
          limit: MAX_PAGE_RECORD_COUNT,
        }),
      findMissingRevisions: (user, query) => ({
        revisionIds: repository.listMissingRevisionIds(query),
      }),
    },
  };
}

function isValid({ deleted, attributes }) {
  return deleted || attributes.condition <= 100;
}
