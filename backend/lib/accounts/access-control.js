import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { HttpError } from "../http-error.js";
import { hashToken } from "./credentials.js";

/** In ascending order: each role may do all that the earlier ones may. */
export const ROLES = ["worker", "editor", "admin"];

/** Returns whether `user` has at least `role`. */
export function hasRole(user, role) {
  return ROLES.indexOf(user.role) >= ROLES.indexOf(role);
}

/** Throws a 403 unless `user` has at least `role`. */
export function requireRole(user, role) {
  if (!hasRole(user, role)) {
    throw new HttpError(
      403,
      ERROR_CODES.forbidden,
      `This request needs the ${role} role; ${user.username} has the ${user.role} role`,
    );
  }
}

/**
 * Sets `request.user` before the body is read. A route states its lowest role in
 * `config.role`, or `config.isPublic`; one that states neither is for admins.
 */
export async function authenticateRequest({ repository, request }) {
  const { isPublic, role = "admin" } = request.routeOptions.config;
  if (isPublic) return;
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? "",
  )?.[1];
  request.tokenHash = token && hashToken(token);
  request.user = token && (await repository.findSessionUser(request.tokenHash));
  if (!request.user) {
    throw new HttpError(
      401,
      ERROR_CODES.unauthorized,
      "The token is missing, expired or revoked. Sign in again.",
    );
  }
  requireRole(request.user, role);
}

/** Resolves with a project that `user` may use. Another organization's project does not exist for them. */
export async function getAccessibleProject({ repository, user, projectId }) {
  const project = await repository.findProject({ projectId, userId: user.id });
  if (project?.organizationId !== user.organizationId) {
    throw new HttpError(
      404,
      ERROR_CODES.notFound,
      `Project ${projectId} does not exist`,
    );
  }
  if (!project.isAssigned && !hasRole(user, "editor")) {
    throw new HttpError(
      403,
      ERROR_CODES.forbidden,
      `This project is not assigned to ${user.username}`,
    );
  }
  return project;
}

/** Resolves with the user named `username` in the organization of `user`. */
export async function getOrganizationUser({ repository, user, username }) {
  const member = await repository.findUser(username);
  if (member?.organizationId !== user.organizationId) {
    throw new HttpError(
      404,
      ERROR_CODES.notFound,
      `User "${username}" does not exist`,
    );
  }
  return member;
}
