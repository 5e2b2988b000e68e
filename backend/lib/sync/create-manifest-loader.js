import { LRUCache } from "lru-cache";

const MAX_CACHED_MANIFEST_COUNT = 50;

/**
 * Creates `loadManifests({ project, versions })`, which resolves with a Map from
 * each known version to its manifest. The cache is keyed by package hash,
 * because a restore can give a version number to another package.
 */
export function createManifestLoader(repository) {
  const cache = new LRUCache({
    max: MAX_CACHED_MANIFEST_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: (key, staleValue, { context }) =>
      repository.getManifest(context),
  });

  return async function loadManifests({ project, versions }) {
    const projectId = project.id;
    const manifests = new Map();
    if (versions.length === 0) return manifests;
    const packages = versions.every((version) => version === project.version)
      ? [project]
      : await repository.listPackageHashes({ projectId, versions });
    for (const { version, sha256 } of packages) {
      manifests.set(
        version,
        await cache.fetch(`${projectId}/${version}/${sha256}`, {
          context: { projectId, version },
        }),
      );
    }
    return manifests;
  };
}
