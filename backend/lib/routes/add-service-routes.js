import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { HttpError } from "../http-error.js";
import { OK_RESPONSE } from "../schemas/basic-schemas.js";

/** Adds the health check and the OpenAPI document. */
export function addServiceRoutes(app, { repository }) {
  app.get(
    "/health",
    {
      config: { isPublic: true },
      schema: {
        summary: "Check that the database answers",
        response: { 200: OK_RESPONSE },
      },
    },
    async () => {
      try {
        await repository.checkConnection();
      } catch {
        throw new HttpError(
          503,
          ERROR_CODES.unavailable,
          "The database does not answer",
        );
      }
      return { ok: true };
    },
  );

  app.get(
    "/openapi.json",
    { config: { role: "worker" }, schema: { summary: "Describe this API" } },
    async () => app.swagger(),
  );
}
