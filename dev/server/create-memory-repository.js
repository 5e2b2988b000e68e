import { getUsernameKey } from "@fieldpeg/backend/lib/accounts/credentials.js";
import { createMemoryRevisionLog } from "./create-memory-revision-log.js";
import { deriveStableId } from "./derive-stable-id.js";

/** Implements, in memory, the part of the backend's repository that field routes and seeding use. */
export function createMemoryRepository() {
  return {
    serverId: deriveStableId("stand-in server"),
    checkConnection() {},
    // Only the office routes, which the stand-in lacks, read devices and write import cursors.
    recordDeviceSync() {},
    listImportCursors: () => [],
    ...createAccountMethods(),
    ...createProjectMethods(),
  };
}

function createAccountMethods() {
  const usersByKey = new Map();
  const usersByTokenHash = new Map();
  const failuresByKey = new Map();

  function createUser(values) {
    const user = { ...values, id: deriveStableId(`user ${values.username}`) };
    usersByKey.set(getUsernameKey(user.username), user);
    return user;
  }

  function listLoginFailures(keys) {
    return keys
      .flatMap((key) => failuresByKey.get(key) ?? [])
      .filter(({ expiresAt }) => expiresAt > Date.now());
  }

  return {
    createUser,
    listLoginFailures,
    createOrganization: ({ name, ...account }) =>
      createUser({
        ...account,
        organizationId: deriveStableId(`organization ${name}`),
        role: "admin",
      }),
    findUser: (username) => usersByKey.get(getUsernameKey(username)),
    listUsers: (organizationId) =>
      [...usersByKey.values()].filter(
        (user) => user.organizationId === organizationId,
      ),
    createSession({ user, tokenHash }) {
      usersByTokenHash.set(tokenHash, user);
      return true;
    },
    findSessionUser: (tokenHash) => usersByTokenHash.get(tokenHash),
    deleteSession: (tokenHash) => usersByTokenHash.delete(tokenHash),
    addLoginFailure({ keys, expiresAt }) {
      for (const key of keys) {
        const [failure = { key, failureCount: 0, expiresAt }] =
          listLoginFailures([key]);
        failuresByKey.set(key, {
          ...failure,
          failureCount: failure.failureCount + 1,
        });
      }
    },
    clearLoginFailures: (key) => failuresByKey.delete(key),
  };
}

function createProjectMethods() {
  const projects = new Map();
  const getLog = (projectId) => projects.get(projectId).log;
  const getPackage = ({ projectId, version }) =>
    projects.get(projectId).packages[version - 1];
  let transactionQueue = Promise.resolve();

  function findProject({ projectId, userId }) {
    if (!projects.has(projectId)) return undefined;
    const { id, name, organizationId, packages, assignedUserIds } =
      projects.get(projectId);
    const { version, bytes, sha256, md5, sequence, manifest } =
      packages.at(-1) ?? {};
    return {
      id,
      organizationId,
      version,
      bytes,
      sha256,
      md5,
      name: manifest?.name ?? name,
      crs: manifest?.crs,
      bbox: manifest?.bbox,
      packageSequence: sequence,
      isAssigned: assignedUserIds.has(userId),
    };
  }

  return {
    findProject,
    listPublishedProjects: ({ organizationId, assignedUserId }) =>
      [...projects.keys()]
        .map((projectId) => findProject({ projectId, userId: assignedUserId }))
        .filter(
          (project) =>
            project.version && project.organizationId === organizationId,
        )
        .filter((project) => project.isAssigned || !assignedUserId),
    createProject(values) {
      if (projects.has(values.id)) return;
      projects.set(values.id, {
        ...values,
        packages: [],
        assignedUserIds: new Set(),
        log: createMemoryRevisionLog(),
      });
    },
    addAssignment: ({ projectId, userId }) =>
      projects.get(projectId).assignedUserIds.add(userId),
    addPackage({ projectId, ...values }) {
      const { packages } = projects.get(projectId);
      packages.push({ ...values, version: packages.length + 1 });
      return { version: packages.length, isStale: false };
    },
    listPackageHashes: ({ projectId, versions }) =>
      projects
        .get(projectId)
        .packages.filter(({ version }) => versions.includes(version)),
    getManifest: (options) => getPackage(options).manifest,
    getSegments: (options) => getPackage(options).segments,
    findMedia: ({ projectId, remoteKey }) =>
      getLog(projectId).findMedia(remoteKey),
    addMedia: ({ projectId, ...media }) => getLog(projectId).addMedia(media),
    listChanges: ({ projectId, ...query }) =>
      getLog(projectId).listChanges(query),
    countChangedFeatures: ({ projectId, ...query }) =>
      getLog(projectId).countChangedFeatures(query),
    listMissingRevisionIds: ({ projectId, revisions }) =>
      getLog(projectId).listMissingRevisionIds(revisions),
    runSyncTransaction(projectId, work) {
      const log = getLog(projectId);
      const result = transactionQueue.then(() =>
        work({ ...log, head: log.getHead() }),
      );
      transactionQueue = result.catch(() => {});
      return result;
    },
  };
}
