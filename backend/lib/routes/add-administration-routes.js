import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { getOrganizationUser, ROLES } from "../accounts/access-control.js";
import { hashPassword } from "../accounts/credentials.js";
import { HttpError } from "../http-error.js";
import {
  BOOLEAN,
  createArraySchema,
  createObjectSchema,
  NAME,
  OK_RESPONSE,
  PASSWORD,
  TEXT,
  USERNAME,
  UUID,
} from "../schemas/basic-schemas.js";

const ROLE = { type: "string", enum: ROLES };
const USER = createObjectSchema({
  id: UUID,
  username: TEXT,
  role: ROLE,
  isDisabled: BOOLEAN,
});
const ASSIGNMENT_URL = "/projects/:projectId/assignments/:username";
const ASSIGNMENT_SCHEMA = {
  params: createObjectSchema({ projectId: UUID, username: NAME }),
  response: { 200: OK_RESPONSE },
};

/** Adds the administration of users and assignments. */
export function addAdministrationRoutes(app, { repository }) {
  async function getAssignment({ user, project, params }) {
    const member = await getOrganizationUser({
      repository,
      user,
      username: params.username,
    });
    return { projectId: project.id, userId: member.id };
  }

  app.get(
    "/users",
    {
      config: { role: "editor" },
      schema: {
        summary: "List the organization's users",
        response: { 200: createArraySchema(USER) },
      },
    },
    async ({ user }) => repository.listUsers(user.organizationId),
  );

  app.post(
    "/users",
    {
      config: { role: "admin" },
      schema: {
        summary: "Add a user",
        body: createObjectSchema({
          username: USERNAME,
          password: PASSWORD,
          role: ROLE,
        }),
        response: { 200: USER },
      },
    },
    async ({
      user: { organizationId },
      body: { username, password, role },
    }) => {
      const passwordHash = await hashPassword(password);
      const createdUser = await repository.createUser({
        organizationId,
        username,
        passwordHash,
        role,
      });
      if (!createdUser)
        throw new HttpError(
          409,
          ERROR_CODES.usernameTaken,
          `Username "${username}" is taken`,
        );
      return createdUser;
    },
  );

  app.patch(
    "/users/:username",
    {
      config: { role: "admin" },
      schema: {
        summary:
          "Reset a user's password, or disable or enable the user. Revokes the user's tokens.",
        params: createObjectSchema({ username: NAME }),
        body: {
          ...createObjectSchema(
            { password: PASSWORD, isDisabled: BOOLEAN },
            [],
          ),
          anyOf: [{ required: ["password"] }, { required: ["isDisabled"] }],
        },
        response: { 200: USER },
      },
    },
    async ({ user, params, body: { password, isDisabled } }) => {
      const member = await getOrganizationUser({
        repository,
        user,
        username: params.username,
      });
      if (isDisabled && member.id === user.id) {
        throw new HttpError(
          400,
          ERROR_CODES.invalidRequest,
          "An admin cannot disable their own account",
        );
      }
      const passwordHash = password && (await hashPassword(password));
      return repository.updateUser({
        userId: member.id,
        changes: { passwordHash, isDisabled },
      });
    },
  );

  app.put(
    ASSIGNMENT_URL,
    {
      config: { role: "editor" },
      schema: { summary: "Assign a project to a user", ...ASSIGNMENT_SCHEMA },
    },
    async (request) => {
      await repository.addAssignment(await getAssignment(request));
      return { ok: true };
    },
  );

  app.delete(
    ASSIGNMENT_URL,
    {
      config: { role: "editor" },
      schema: { summary: "Remove an assignment", ...ASSIGNMENT_SCHEMA },
    },
    async (request) => {
      await repository.deleteAssignment(await getAssignment(request));
      return { ok: true };
    },
  );
}
