/** Makes `text` safe as one path segment. Ids come from a server and cannot be trusted with a path. */
export function toFileName(text) {
  return String(text).replace(/[^A-Za-z0-9-]/g, "_");
}

/** Returns the prefix of the keys that hold an account's Project records. */
export function getProjectKeyPrefix(account) {
  return `${getAccountPath(account)}/projects/`;
}

/** Returns the key that holds the id of the project that an account opened last. */
export function getLastProjectKey(account) {
  return `${getAccountPath(account)}/last-project`;
}

/** Returns the keys and directories of one account's work on one project. */
export function getProjectPaths({ account, projectId }) {
  const directory = `${getAccountPath(account)}/data/${toFileName(projectId)}`;
  return {
    directory,
    packageDirectory: `${directory}/packages`,
    mediaDirectory: `${directory}/media`,
    exportDirectory: `${directory}/exports`,
    projectKey: getProjectKeyPrefix(account) + toFileName(projectId),
    keyPrefix: `${directory}/`,
    recordKeyPrefix: `${directory}/records/`,
    segmentsKey: `${directory}/segments`,
    draftKey: `${directory}/draft`,
    viewKey: `${directory}/view`,
    formHistoryKey: `${directory}/form-history`,
  };
}

function getAccountPath({ serverId, userId }) {
  return `accounts/${toFileName(serverId)}/${toFileName(userId)}`;
}
