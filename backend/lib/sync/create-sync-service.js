import { setImmediate } from "node:timers/promises";
import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { HttpError } from "../http-error.js";
import { applyMutations } from "./apply-mutations.js";
import { checkRules } from "./check-rules.js";
import { createManifestLoader } from "./create-manifest-loader.js";
import { createPatternMatcher } from "./create-pattern-matcher.js";
import { createTimeoutGuard } from "./create-timeout-guard.js";
import { presentRecord } from "./item-results.js";
import { parseItem } from "./parse-item.js";

const MAX_BLOCKING_MS = 20;
const PAGE_BYTES_PER_RECORD = 2_000;
const MIN_UPDATE_FEATURE_COUNT = 2_000;

/**
 * The server's side of the record protocol, without HTTP or access control.
 *
 * @param {object} repository
 */
export function createSyncService(repository) {
  const runGuarded = createTimeoutGuard();
  const testPattern = createPatternMatcher(runGuarded);
  const loadManifests = createManifestLoader(repository);

  async function prepareMutations({ project, author, features, notes }) {
    const mutations = [
      ...features.map((item) => parseItem("feature", item)),
      ...notes.map((item) => parseItem("note", item)),
    ];
    const parsedMutations = mutations.filter((mutation) => !mutation.rejection);
    const versions = new Set(
      parsedMutations.map((mutation) => mutation.packageVersion),
    );
    versions.delete(null);
    const manifests = await loadManifests({ project, versions: [...versions] });

    let deadline = performance.now() + MAX_BLOCKING_MS;
    for (const mutation of parsedMutations) {
      Object.assign(
        mutation,
        checkRules({ mutation, author, manifests, testPattern, runGuarded }),
      );
      // A batch of slow patterns or large polygons must not block other requests.
      if (performance.now() > deadline) {
        await setImmediate();
        deadline = performance.now() + MAX_BLOCKING_MS;
      }
    }
    return mutations;
  }

  /** Handles POST /sync. Items have the rights of `author`, also when an editor submits them. */
  async function pushItems({
    project,
    author,
    deviceId,
    checkpoints,
    features,
    notes,
  }) {
    const mutations = await prepareMutations({
      project,
      author,
      features,
      notes,
    });
    // Revisions are never removed, so this needs no lock.
    await verifyCheckpoints(project, checkpoints);
    return repository.runSyncTransaction(project.id, (log) =>
      applyMutations({ log, mutations, author, deviceId }),
    );
  }

  /** Throws a 412 unless each of `checkpoints` is absent or in the project's history. */
  async function verifyCheckpoints(project, checkpoints) {
    const revisions = checkpoints.filter(Boolean);
    if (revisions.length === 0) return;
    const [missingId] = await repository.listMissingRevisionIds({
      projectId: project.id,
      revisions,
    });
    if (!missingId) return;
    throw new HttpError(
      412,
      ERROR_CODES.unknownCheckpoint,
      `Checkpoint revision ${missingId} is unknown: the server was restored from a backup`,
    );
  }

  async function isUpdateCheaper({ project, cursor }) {
    if (cursor >= (project.packageSequence ?? 0)) return false;
    const packagedCount = await repository.countChangedFeatures({
      projectId: project.id,
      afterSequence: cursor,
      untilSequence: project.packageSequence,
      maxCount: MIN_UPDATE_FEATURE_COUNT,
    });
    return packagedCount === MIN_UPDATE_FEATURE_COUNT;
  }

  /** Handles GET /projects/{id}/changes. */
  async function listChanges({ project, scope, cursor, limit, checkpoint }) {
    const projectId = project.id;
    await verifyCheckpoints(project, [checkpoint]);
    const maxBytes = limit * PAGE_BYTES_PER_RECORD;
    const { head, records, hasMore } = await repository.listChanges({
      projectId,
      scope,
      cursor,
      limit,
      maxBytes,
    });
    return {
      features: records
        .filter((record) => record.layerId !== null)
        .map(presentRecord),
      notes: records
        .filter((record) => record.layerId === null)
        .map(presentRecord),
      cursor: hasMore ? records.at(-1).sequence : head.sequence,
      hasMore,
      checkpoint: head,
      imports: await repository.listImportCursors(projectId),
      isUpdateRecommended:
        hasMore && (await isUpdateCheaper({ project, cursor })),
    };
  }

  return { pushItems, listChanges, verifyCheckpoints };
}
