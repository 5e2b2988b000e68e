import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { createLoginLimiter } from "../accounts/create-login-limiter.js";
import {
  createToken,
  hashToken,
  verifyPassword,
} from "../accounts/credentials.js";
import { HttpError } from "../http-error.js";
import {
  createObjectSchema,
  NAME,
  OK_RESPONSE,
  PASSWORD,
  TEXT,
  UUID,
} from "../schemas/basic-schemas.js";

const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;

/** Adds sign-in and sign-out. */
export function addSessionRoutes(app, { repository }) {
  app.post(
    "/auth/login",
    {
      config: { isPublic: true },
      schema: {
        summary: "Sign in",
        body: createObjectSchema({
          username: { ...NAME, minLength: 0 },
          password: { ...PASSWORD, minLength: 0 },
        }),
        response: {
          200: createObjectSchema({
            token: TEXT,
            userId: UUID,
            serverId: UUID,
            username: TEXT,
            role: TEXT,
          }),
        },
      },
    },
    async (request, reply) => {
      const { username, password } = request.body;
      const limiter = createLoginLimiter({
        repository,
        username,
        address: request.ip,
      });
      await enforceLimit(limiter, reply);
      const user = await repository.findUser(username);
      const isPasswordValid = await verifyPassword({
        passwordHash: user?.passwordHash,
        password,
      });
      // Guesses sent in parallel all pass the first check.
      await enforceLimit(limiter, reply);

      const token = createToken();
      const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
      const isSignedIn =
        isPasswordValid &&
        (await repository.createSession({
          user,
          tokenHash: hashToken(token),
          expiresAt,
        }));
      if (!isSignedIn) {
        await limiter.recordFailure();
        throw new HttpError(
          401,
          ERROR_CODES.unauthorized,
          "Sign-in failed: wrong username or password",
        );
      }
      await limiter.recordSuccess();
      return {
        token,
        userId: user.id,
        serverId: repository.serverId,
        username: user.username,
        role: user.role,
      };
    },
  );

  app.get(
    "/auth/session",
    {
      config: { role: "worker" },
      schema: {
        summary: "Describe the token's account and the server",
        response: {
          200: createObjectSchema({
            userId: UUID,
            serverId: UUID,
            username: TEXT,
            role: TEXT,
          }),
        },
      },
    },
    async ({ user }) => ({
      userId: user.id,
      serverId: repository.serverId,
      username: user.username,
      role: user.role,
    }),
  );

  app.post(
    "/auth/logout",
    {
      config: { role: "worker" },
      schema: { summary: "Revoke the token", response: { 200: OK_RESPONSE } },
    },
    async (request) => {
      await repository.deleteSession(request.tokenHash);
      return { ok: true };
    },
  );
}

async function enforceLimit(limiter, reply) {
  const retryAfterSeconds = await limiter.getRetryAfterSeconds();
  if (retryAfterSeconds === 0) return;
  reply.header("Retry-After", retryAfterSeconds);
  throw new HttpError(
    429,
    ERROR_CODES.rateLimited,
    `Too many failed sign-ins. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
  );
}
