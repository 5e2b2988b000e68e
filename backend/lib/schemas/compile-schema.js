import Ajv from "ajv";

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const AJV_OPTIONS = {
  allowUnionTypes: true,
  useDefaults: true,
  verbose: true,
  removeAdditional: true,
  formats: {
    uuid: UUID_PATTERN,
    // PostgreSQL cannot store NUL or a lone surrogate.
    "unicode-without-nul": (text) =>
      text.isWellFormed() && !text.includes("\0"),
  },
};

// Coercion would turn a body's `serverVersion: null` into 0.
const bodyAjv = new Ajv(AJV_OPTIONS);
// With strictNumbers, Ajv coerces "Infinity" and then applies no bounds to it.
const urlAjv = new Ajv({
  ...AJV_OPTIONS,
  coerceTypes: true,
  strictNumbers: false,
});

/** Fastify validator compiler. */
export function compileRouteSchema({ schema, httpPart }) {
  return (httpPart === "body" ? bodyAjv : urlAjv).compile(schema);
}

/**
 * Compiles a JSON Schema into a function that fills in defaults and returns the
 * first violation as a message, or null.
 *
 * @param {object} schema
 * @param {string} valueName Names the value in messages.
 */
export function compileSchema(schema, valueName) {
  const validate = bodyAjv.compile(schema);
  return (value) =>
    validate(value) ? null : formatSchemaError(validate.errors, valueName);
}

/** Describes the first of Ajv's errors. A schema's `title` stands for its pattern or format. */
export function formatSchemaError(
  [{ instancePath, keyword, message, parentSchema }],
  valueName,
) {
  const hasTitle =
    ["pattern", "format"].includes(keyword) && parentSchema.title;
  return `${valueName}${instancePath} ${hasTitle ? `must be ${parentSchema.title}` : message}`;
}
