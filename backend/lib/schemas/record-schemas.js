import {
  allowNull,
  BOOLEAN,
  COUNT,
  createArraySchema,
  createObjectSchema,
  ERROR,
  NAME,
  TEXT,
  UUID,
  VERSION,
} from "./basic-schemas.js";

// Concurrent additions can take a record above the limit for one author.
const MAX_STORED_MEDIA_COUNT = 100;

// Devices' clocks decide nothing, so their times are stored as given.
const DEVICE_TIME = { ...allowNull(TEXT), maxLength: 40, default: null };
const COORDINATE = { type: ["number", "null"], default: null };

const MEDIA_REFERENCE = createObjectSchema(
  {
    id: UUID,
    remoteKey: NAME,
    mime: { ...NAME, default: "image/jpeg" },
    bytes: { ...COUNT, default: 0 },
    capturedAt: DEVICE_TIME,
    lat: COORDINATE,
    lon: COORDINATE,
  },
  ["id", "remoteKey"],
);

const SHARED_PROPERTIES = {
  id: UUID,
  serverVersion: VERSION,
  deleted: { ...BOOLEAN, default: false },
  geometry: { type: ["object", "null"], description: "GeoJSON in WGS 84" },
  media: {
    ...createArraySchema(MEDIA_REFERENCE, MAX_STORED_MEDIA_COUNT),
    default: [],
  },
};

const FEATURE_PROPERTIES = {
  ...SHARED_PROPERTIES,
  layerId: NAME,
  attributes: {
    type: "object",
    propertyNames: TEXT,
    additionalProperties: {
      ...TEXT,
      type: ["string", "number", "boolean", "null"],
    },
  },
  modifiedAt: DEVICE_TIME,
  excluded: {
    ...BOOLEAN,
    description: "Set by the office: the row has left the export filter",
  },
  isGeometryReadOnly: {
    ...BOOLEAN,
    description: "Set by the office: devices cannot reshape the feature",
  },
};

const NOTE_PROPERTIES = {
  ...SHARED_PROPERTIES,
  kind: { type: "string", enum: ["text", "point", "line", "area"] },
  text: { ...TEXT, default: "" },
  createdAt: DEVICE_TIME,
};

const MUTATION_PROPERTIES = {
  mutationId: UUID,
  baseMediaIds: {
    ...createArraySchema(UUID, MAX_STORED_MEDIA_COUNT),
    description:
      "The photos that the author saw. If present, the record keeps all its other photos.",
  },
};

const REVISION_PROPERTIES = { author: TEXT, sequence: COUNT, revisionId: UUID };

export const FEATURE_ITEM = {
  ...createObjectSchema(
    {
      ...MUTATION_PROPERTIES,
      ...FEATURE_PROPERTIES,
      packageVersion: allowNull(VERSION),
    },
    ["mutationId", "id", "layerId", "serverVersion", "packageVersion"],
  ),
  if: { required: ["deleted"], properties: { deleted: { const: true } } },
  else: { required: ["geometry", "attributes"] },
};

export const NOTE_ITEM = createObjectSchema(
  { ...MUTATION_PROPERTIES, ...NOTE_PROPERTIES },
  ["mutationId", "id", "serverVersion", "kind"],
);

export const FEATURE_RECORD = createObjectSchema(
  { ...FEATURE_PROPERTIES, ...REVISION_PROPERTIES },
  ["id", "layerId"],
);
export const NOTE_RECORD = createObjectSchema({
  ...NOTE_PROPERTIES,
  ...REVISION_PROPERTIES,
});

export const ITEM_RESULT = createObjectSchema(
  {
    mutationId: allowNull(TEXT),
    id: allowNull(TEXT),
    status: { type: "integer", enum: [200, 403, 409, 422, 424] },
    serverVersion: allowNull(VERSION),
    ...REVISION_PROPERTIES,
    record: { anyOf: [FEATURE_RECORD, NOTE_RECORD] },
    missingMediaIds: createArraySchema(UUID),
    error: ERROR,
  },
  ["mutationId", "id", "status", "serverVersion"],
);

export const IMPORT_CURSOR_PROPERTIES = {
  layerId: NAME,
  sequence: COUNT,
  pendingIds: createArraySchema(UUID),
};
