import {
  getRecoveryMediaName,
  RECOVERY_FORMAT_VERSION,
  RECOVERY_INDEX_NAME,
} from "@fieldpeg/common/sync/create-recovery-file.js";
import Ajv from "ajv";
import { UUID_PATTERN } from "../uuid-pattern.js";
import { readVerifiedZip } from "./read-verified-zip.js";

const UUID = { type: "string", pattern: UUID_PATTERN.source };

// The server validates the items. This covers only what `recover` itself reads.
const ITEM_SCHEMA = {
  type: "object",
  required: ["id", "media"],
  properties: {
    id: UUID,
    media: {
      type: "array",
      items: { type: "object", required: ["id"], properties: { id: UUID } },
    },
  },
};

const INDEX_SCHEMA = {
  type: "object",
  required: [
    "formatVersion",
    "serverId",
    "userId",
    "projectId",
    "deviceId",
    "itemChains",
    "discarded",
  ],
  properties: {
    formatVersion: { const: RECOVERY_FORMAT_VERSION },
    serverId: UUID,
    userId: UUID,
    projectId: UUID,
    deviceId: { type: "string" },
    itemChains: {
      type: "array",
      items: { type: "array", minItems: 1, maxItems: 2, items: ITEM_SCHEMA },
    },
    discarded: { type: "array" },
  },
};

const ajv = new Ajv();

/**
 * Parses the file that the app's "Export unsynced work" shares.
 *
 * @param {Buffer} bytes
 * @returns {Promise<{ ok: true, recovery: object } | { ok: false, message: string }>} `recovery`
 *   is the file's index, plus `getMediaBytes(mediaId)`.
 */
export async function parseRecoveryFile(bytes) {
  let files;
  let index;
  try {
    files = await readVerifiedZip(bytes);
    if (!files.has(RECOVERY_INDEX_NAME))
      return createFailure(`it has no ${RECOVERY_INDEX_NAME}`);
    index = JSON.parse(files.get(RECOVERY_INDEX_NAME));
  } catch (error) {
    return createFailure(error.message);
  }

  if (
    Number.isInteger(index?.formatVersion) &&
    index.formatVersion > RECOVERY_FORMAT_VERSION
  ) {
    return {
      ok: false,
      message: `format version ${index.formatVersion} is newer than this fieldpeg reads. Upgrade fieldpeg.`,
    };
  }
  if (!ajv.validate(INDEX_SCHEMA, index))
    return createFailure(
      ajv.errorsText(ajv.errors, { dataVar: RECOVERY_INDEX_NAME }),
    );
  return {
    ok: true,
    recovery: {
      ...index,
      getMediaBytes: (mediaId) => files.get(getRecoveryMediaName(mediaId)),
    },
  };
}

function createFailure(cause) {
  return {
    ok: false,
    message: `damaged, or not a recovery file (${cause}). Export it again from the device.`,
  };
}
