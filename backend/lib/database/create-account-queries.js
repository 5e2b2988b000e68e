import { and, eq, gt, inArray, lt, sql } from "drizzle-orm";
import { getUsernameKey } from "../accounts/credentials.js";
import { loginFailures, organizations, sessions, users } from "./schema.js";

const NOW = sql`now()`;
const USER_COLUMNS = {
  id: users.id,
  organizationId: users.organizationId,
  username: users.username,
  role: users.role,
  isDisabled: users.isDisabled,
};

/** Creates the queries for organizations, users, sessions and failed logins. */
export function createAccountQueries(database) {
  const sessionUserQuery = database
    .select(USER_COLUMNS)
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder("tokenHash")),
        gt(sessions.expiresAt, NOW),
      ),
    )
    .prepare("find_session_user");

  async function findUser(username) {
    const [user] = await database
      .select()
      .from(users)
      .where(eq(users.usernameKey, getUsernameKey(username)));
    return user;
  }

  /** Resolves with the administrator, or undefined if the username is taken. */
  function createOrganization({ name, username, passwordHash }) {
    return database.transaction(async (transaction) => {
      const [{ id }] = await transaction
        .insert(organizations)
        .values({ name })
        .returning();
      const user = await insertUser(transaction, {
        organizationId: id,
        username,
        passwordHash,
        role: "admin",
      });
      if (!user)
        await transaction.delete(organizations).where(eq(organizations.id, id));
      return user;
    });
  }

  /** Applies `changes` and revokes the user's tokens. */
  function updateUser({ userId, changes }) {
    return database.transaction(async (transaction) => {
      const [user] = await transaction
        .update(users)
        .set(changes)
        .where(eq(users.id, userId))
        .returning(USER_COLUMNS);
      await transaction.delete(sessions).where(eq(sessions.userId, userId));
      return user;
    });
  }

  /** Resolves with false if the user was disabled, or the password reset, since `user` was read. */
  function createSession({ user, tokenHash, expiresAt }) {
    return database.transaction(async (transaction) => {
      const [unchangedUser] = await transaction
        .select({ id: users.id })
        .from(users)
        .where(
          and(
            eq(users.id, user.id),
            eq(users.passwordHash, user.passwordHash),
            eq(users.isDisabled, false),
          ),
        )
        .for("share");
      if (!unchangedUser) return false;
      await transaction
        .insert(sessions)
        .values({ userId: user.id, tokenHash, expiresAt });
      return true;
    });
  }

  function addLoginFailure({ keys, expiresAt }) {
    const isExpired = lt(loginFailures.expiresAt, NOW);
    return database
      .insert(loginFailures)
      .values(keys.map((key) => ({ key, failureCount: 1, expiresAt })))
      .onConflictDoUpdate({
        target: loginFailures.key,
        set: {
          failureCount: sql`case when ${isExpired} then 1 else ${loginFailures.failureCount} + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${loginFailures.expiresAt} end`,
        },
      });
  }

  return {
    findUser,
    createOrganization,
    updateUser,
    createSession,
    addLoginFailure,
    createUser: (values) => insertUser(database, values),
    listUsers: (organizationId) =>
      database
        .select(USER_COLUMNS)
        .from(users)
        .where(eq(users.organizationId, organizationId))
        .orderBy(users.usernameKey),
    findSessionUser: async (tokenHash) =>
      (await sessionUserQuery.execute({ tokenHash }))[0],
    deleteSession: (tokenHash) =>
      database.delete(sessions).where(eq(sessions.tokenHash, tokenHash)),
    listLoginFailures: (keys) =>
      database
        .select()
        .from(loginFailures)
        .where(
          and(
            inArray(loginFailures.key, keys),
            gt(loginFailures.expiresAt, NOW),
          ),
        ),
    clearLoginFailures: (key) =>
      database.delete(loginFailures).where(eq(loginFailures.key, key)),
    async deleteExpiredAccountRows() {
      await database.delete(sessions).where(lt(sessions.expiresAt, NOW));
      await database
        .delete(loginFailures)
        .where(lt(loginFailures.expiresAt, NOW));
    },
  };
}

async function insertUser(database, values) {
  const [user] = await database
    .insert(users)
    .values({ ...values, usernameKey: getUsernameKey(values.username) })
    .onConflictDoNothing()
    .returning(USER_COLUMNS);
  return user;
}
