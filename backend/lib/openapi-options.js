import { createObjectSchema, ERROR } from "./schemas/basic-schemas.js";

const ERROR_RESPONSE = {
  description: "A refusal or a failure",
  ...createObjectSchema({ error: ERROR }),
};

/**
 * Options of @fastify/swagger. A route's `config.documentation` holds the schemas
 * that Fastify must not apply itself: multipart bodies, files, and records.
 */
export const OPENAPI_OPTIONS = {
  openapi: {
    openapi: "3.1.0",
    info: { title: "Fieldpeg API", version: "1" },
    components: {
      securitySchemes: { token: { type: "http", scheme: "bearer" } },
    },
  },
  transform({ schema, url, route }) {
    const { documentation, isPublic, role } = route.config ?? {};
    return {
      url,
      schema: {
        ...schema,
        ...documentation,
        ...(!isPublic && {
          security: [{ token: [] }],
          description: `Lowest role: ${role}.`,
        }),
        response: {
          ...schema?.response,
          ...documentation?.response,
          default: ERROR_RESPONSE,
        },
      },
    };
  },
};
