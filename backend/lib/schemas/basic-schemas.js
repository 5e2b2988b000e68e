// JSON Schemas that several routes share.

/** Returns an object schema that drops other members. All members are required unless `required` lists fewer. */
export function createObjectSchema(
  properties,
  required = Object.keys(properties),
) {
  return { type: "object", properties, required, additionalProperties: false };
}

/** Returns an array schema. */
export function createArraySchema(items, maxItems) {
  return { type: "array", items, ...(maxItems && { maxItems }) };
}

/** Returns `schema` with null allowed. */
export function allowNull(schema) {
  return { ...schema, type: [schema.type, "null"] };
}

export const BOOLEAN = { type: "boolean" };
export const TEXT = {
  type: "string",
  format: "unicode-without-nul",
  title: "Unicode text without NUL",
};
export const NAME = { ...TEXT, minLength: 1, maxLength: 200 };
export const UUID = { type: "string", format: "uuid", title: "a UUID" };
export const SHA256 = { type: "string", pattern: "^[0-9a-f]{64}$" };
export const COUNT = {
  type: "integer",
  minimum: 0,
  maximum: Number.MAX_SAFE_INTEGER,
};
export const VERSION = { type: "integer", minimum: 0, maximum: 1_000_000_000 };

export const USERNAME = {
  type: "string",
  title:
    "up to 100 letters, digits and . _ @ + -, starting with a letter or digit",
  pattern: "^[\\p{L}\\p{N}][\\p{L}\\p{M}\\p{N}._@+-]{0,99}$",
};
export const PASSWORD = { type: "string", minLength: 8, maxLength: 1024 };

export const CHECKPOINT = createObjectSchema({
  sequence: COUNT,
  revisionId: UUID,
});
export const PROJECT_PARAMETERS = createObjectSchema({ projectId: UUID });
export const OK_RESPONSE = createObjectSchema({ ok: BOOLEAN });
export const ERROR = createObjectSchema({ code: TEXT, message: TEXT });
export const BINARY = { type: "string", format: "binary" };
