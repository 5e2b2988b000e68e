import { and, eq, inArray, sql } from "drizzle-orm";
import { runWithProjectLock } from "./run-with-project-lock.js";
import { assignments, packages, projects } from "./schema.js";

const IS_CURRENT_PACKAGE = and(
  eq(packages.projectId, projects.id),
  eq(packages.version, projects.packageVersion),
);
const PROJECT_COLUMNS = {
  id: projects.id,
  name: projects.name,
  version: projects.packageVersion,
  bytes: packages.bytes,
  crs: packages.crs,
  bbox: packages.bbox,
  sha256: packages.sha256,
  md5: packages.md5,
};

/** Creates the queries for projects, assignments and packages. */
export function createProjectQueries(database) {
  const projectQuery = database
    .select({
      ...PROJECT_COLUMNS,
      organizationId: projects.organizationId,
      packageSequence: packages.sequence,
      isAssigned: createAssignmentCondition(sql.placeholder("userId")),
    })
    .from(projects)
    .leftJoin(packages, IS_CURRENT_PACKAGE)
    .where(eq(projects.id, sql.placeholder("projectId")))
    .prepare("find_project");

  /** Without `assignedUserId`, lists all published projects of the organization. */
  function listPublishedProjects({ organizationId, assignedUserId }) {
    return database
      .select(PROJECT_COLUMNS)
      .from(projects)
      .innerJoin(packages, IS_CURRENT_PACKAGE)
      .where(
        and(
          eq(projects.organizationId, organizationId),
          assignedUserId && createAssignmentCondition(assignedUserId),
        ),
      )
      .orderBy(projects.name, projects.id);
  }

  async function getPackageColumn(column, { projectId, version }) {
    const [row] = await database
      .select({ value: column })
      .from(packages)
      .where(
        and(eq(packages.projectId, projectId), eq(packages.version, version)),
      );
    return row.value;
  }

  /**
   * Makes a package the project's current one. `verifyBlob` runs under the project lock.
   *
   * @returns {Promise<{ version: number, isStale: boolean }>} The current version afterwards.
   */
  function addPackage({ projectId, minVersion, verifyBlob, ...values }) {
    return runWithProjectLock(
      database,
      projectId,
      async (transaction, project) => {
        const currentVersion = project.packageVersion ?? 0;
        const isCurrent = and(
          eq(packages.projectId, projectId),
          eq(packages.version, currentVersion),
        );
        const [current] = await transaction
          .select({ sha256: packages.sha256, sequence: packages.sequence })
          .from(packages)
          .where(isCurrent);
        const isStale = current?.sequence > values.sequence;
        if (isStale || current?.sha256 === values.sha256)
          return { version: currentVersion, isStale };

        await verifyBlob();
        const version = Math.max(currentVersion + 1, minVersion);
        const { name, crs, bbox } = values.manifest;
        await transaction
          .update(packages)
          .set({ supersededAt: sql`now()` })
          .where(isCurrent);
        await transaction
          .insert(packages)
          .values({ ...values, projectId, version, crs, bbox });
        await transaction
          .update(projects)
          .set({ name, packageVersion: version })
          .where(eq(projects.id, projectId));
        return { version, isStale };
      },
    );
  }

  return {
    listPublishedProjects,
    addPackage,
    findProject: async (parameters) =>
      (await projectQuery.execute(parameters))[0],
    createProject: (values) =>
      database.insert(projects).values(values).onConflictDoNothing(),
    addAssignment: (values) =>
      database.insert(assignments).values(values).onConflictDoNothing(),
    deleteAssignment: ({ projectId, userId }) =>
      database
        .delete(assignments)
        .where(
          and(
            eq(assignments.projectId, projectId),
            eq(assignments.userId, userId),
          ),
        ),
    listPackageHashes: ({ projectId, versions }) =>
      database
        .select({ version: packages.version, sha256: packages.sha256 })
        .from(packages)
        .where(
          and(
            eq(packages.projectId, projectId),
            inArray(packages.version, versions),
          ),
        ),
    getManifest: (options) => getPackageColumn(packages.manifest, options),
    getSegments: (options) => getPackageColumn(packages.segments, options),
  };
}

function createAssignmentCondition(userId) {
  return sql`exists (
    select from ${assignments}
    where ${assignments.projectId} = ${projects.id} and ${assignments.userId} = ${userId}
  )`;
}
