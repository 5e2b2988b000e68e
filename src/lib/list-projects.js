/**
 * Joins the server's list, the local copies and the downloads into Projects, by name.
 *
 * @param {object} state
 * @param {object[] | null} state.remoteProjects Null while the server is unreachable.
 * @param {Map<string, object>} state.localProjects
 * @param {Map<string, object>} state.downloads `{ project, completedBytes, error }` by project id.
 */
export function listProjects({ remoteProjects, localProjects, downloads }) {
  const remoteById = new Map(
    [...downloads].map(([id, download]) => [id, download.project]),
  );
  for (const remote of remoteProjects ?? []) remoteById.set(remote.id, remote);

  return [...new Set([...localProjects.keys(), ...remoteById.keys()])]
    .map((id) => {
      const sources = {
        local: localProjects.get(id),
        remote: remoteById.get(id),
        download: downloads.get(id),
      };
      return {
        localPath: null,
        downloadedAt: null,
        ...(sources.local ?? sources.remote),
        state: getProjectState(sources),
        remote: sources.remote ?? null,
        download: sources.download ?? null,
      };
    })
    .sort((first, second) => first.name.localeCompare(second.name));
}

function getProjectState({ local, remote, download }) {
  if (download) return download.error ? "error" : "downloading";
  if (!local) return "remote";
  if (local.isDamaged) return "error";
  // Hashes decide, because a server restored from a backup reuses version numbers.
  return remote && remote.sha256 !== local.sha256 ? "updateAvailable" : "ready";
}
