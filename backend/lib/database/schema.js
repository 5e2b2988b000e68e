import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

const createBigintColumn = () => bigint({ mode: "number" }).notNull();
const createTimeColumn = () => timestamp({ withTimezone: true });
const createReferenceColumn = (table) =>
  uuid()
    .notNull()
    .references(() => table.id);

/** One row. The id survives a restore and a change of URL. */
export const servers = pgTable("servers", {
  id: uuid().primaryKey().defaultRandom(),
});

export const organizations = pgTable("organizations", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
});

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    organizationId: createReferenceColumn(organizations),
    username: text().notNull(),
    // PostgreSQL's lower() depends on the database's locale, so JavaScript folds the case.
    usernameKey: text().notNull(),
    passwordHash: text().notNull(),
    role: text().notNull(),
    isDisabled: boolean().notNull().default(false),
  },
  (table) => [uniqueIndex("users_username_key").on(table.usernameKey)],
);

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: createReferenceColumn(users),
    expiresAt: createTimeColumn().notNull(),
  },
  (table) => [index("sessions_user").on(table.userId)],
);

export const loginFailures = pgTable("login_failures", {
  key: text().primaryKey(),
  failureCount: integer().notNull(),
  expiresAt: createTimeColumn().notNull(),
});

export const projects = pgTable("projects", {
  id: uuid().primaryKey(),
  organizationId: createReferenceColumn(organizations),
  name: text().notNull(),
  headSequence: createBigintColumn().default(0),
  headRevisionId: uuid().notNull().defaultRandom(),
  packageVersion: integer(),
});

export const assignments = pgTable(
  "assignments",
  {
    userId: createReferenceColumn(users),
    projectId: createReferenceColumn(projects),
  },
  (table) => [primaryKey({ columns: [table.userId, table.projectId] })],
);

export const packages = pgTable(
  "packages",
  {
    projectId: createReferenceColumn(projects),
    version: integer().notNull(),
    sequence: createBigintColumn(),
    bytes: createBigintColumn(),
    sha256: text().notNull(),
    md5: text().notNull(),
    crs: text(),
    bbox: json(),
    manifest: json().notNull(),
    segments: json().notNull(),
    publishedAt: createTimeColumn().notNull().defaultNow(),
    supersededAt: createTimeColumn(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.version] })],
);

const createRevisionColumns = () => ({
  projectId: createReferenceColumn(projects),
  recordId: uuid().notNull(),
  // Null for a note.
  layerId: text(),
  version: integer().notNull(),
  sequence: createBigintColumn(),
  revisionId: uuid().notNull(),
  authorId: createReferenceColumn(users),
  content: jsonb().notNull(),
});

/** The newest revision of each feature and note, tombstones included. */
export const records = pgTable(
  "records",
  {
    ...createRevisionColumns(),
    contentBytes: integer().notNull(),
    // A note, or a feature that has ever had a photo: no package holds these.
    isUnpackaged: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.projectId] }),
    index("records_sequence").on(table.projectId, table.sequence),
    index("records_unpackaged_sequence")
      .on(table.projectId, table.sequence)
      .where(sql`is_unpackaged`),
  ],
);

/** Append-only: the history, the idempotency store and the source of checkpoints. */
export const revisions = pgTable(
  "revisions",
  {
    ...createRevisionColumns(),
    mutationId: uuid().notNull(),
    deviceId: text().notNull(),
    // Null for a note and for an office edit.
    packageVersion: integer(),
    receivedAt: createTimeColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.projectId, table.sequence] }),
    uniqueIndex("revisions_mutation").on(table.mutationId, table.projectId),
    uniqueIndex("revisions_record_version").on(
      table.recordId,
      table.projectId,
      table.version,
    ),
  ],
);

export const media = pgTable(
  "media",
  {
    projectId: createReferenceColumn(projects),
    remoteKey: text().notNull(),
    mime: text().notNull(),
    bytes: integer().notNull(),
    isReferenced: boolean().notNull().default(false),
    uploadedAt: createTimeColumn().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.remoteKey] })],
);

export const importCursors = pgTable(
  "import_cursors",
  {
    projectId: createReferenceColumn(projects),
    layerId: text().notNull(),
    sequence: createBigintColumn(),
    // Records at or below `sequence` that the office has not imported, and its conflicts among them.
    pendingIds: uuid().array().notNull(),
    conflictCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.layerId] })],
);

export const devices = pgTable(
  "devices",
  {
    projectId: createReferenceColumn(projects),
    userId: createReferenceColumn(users),
    deviceId: text().notNull(),
    packageVersion: integer(),
    syncedAt: createTimeColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.projectId, table.userId, table.deviceId] }),
  ],
);
