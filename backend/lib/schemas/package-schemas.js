import {
  allowNull,
  BOOLEAN,
  CHECKPOINT,
  COUNT,
  createArraySchema,
  createObjectSchema,
  NAME,
  SHA256,
  TEXT,
  VERSION,
} from "./basic-schemas.js";

const STRING = { type: "string" };

const FIELD = {
  type: "object",
  required: ["name", "type"],
  properties: {
    name: STRING,
    type: {
      ...STRING,
      enum: ["text", "int", "decimal", "date", "bool", "key"],
    },
    pattern: allowNull(STRING),
    constraints: allowNull(
      createArraySchema({
        type: "object",
        required: ["expression"],
        properties: { expression: { type: "array" } },
      }),
    ),
  },
};

const LAYER = {
  type: "object",
  required: ["id", "name", "fields"],
  properties: {
    id: STRING,
    name: STRING,
    editable: BOOLEAN,
    featureCount: COUNT,
    fields: createArraySchema(FIELD),
  },
};

const KEY_LIST = {
  type: "object",
  required: ["id", "entries"],
  properties: {
    id: STRING,
    entries: createArraySchema({
      type: "object",
      required: ["code"],
      properties: { code: STRING },
    }),
  },
};

export const BBOX = allowNull({
  ...createArraySchema({ type: "number" }, 4),
  minItems: 4,
});
export const SEGMENTS = createArraySchema(
  createObjectSchema({ offset: COUNT, length: COUNT, sha256: SHA256 }),
);

/** Describes the manifest only as far as the server reads it. */
export const PACKAGE_METADATA = createObjectSchema(
  {
    manifest: {
      type: "object",
      required: ["name", "crs", "bbox", "checkpoint", "keyLists", "layers"],
      properties: {
        name: NAME,
        crs: allowNull(TEXT),
        bbox: BBOX,
        checkpoint: allowNull(CHECKPOINT),
        keyLists: createArraySchema(KEY_LIST),
        layers: createArraySchema(LAYER),
      },
    },
    sha256: SHA256,
    segments: { ...SEGMENTS, default: [] },
    minVersion: { ...VERSION, default: 1 },
  },
  ["manifest", "sha256"],
);
