import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";

/** Returns a stored record or revision in the API's shape. */
export function presentRecord({
  recordId,
  layerId,
  version,
  content,
  author,
  sequence,
  revisionId,
}) {
  return {
    id: recordId,
    layerId: layerId ?? undefined,
    serverVersion: version,
    ...content,
    author,
    sequence,
    revisionId,
  };
}

/** Returns the result of an accepted or replayed item. */
export function createAcceptedResult(
  { mutationId, id },
  { version, sequence, revisionId, author },
) {
  return {
    mutationId,
    id,
    status: 200,
    serverVersion: version,
    sequence,
    revisionId,
    author,
  };
}

/** Returns the result of an item whose record has a greater version. */
export function createConflictResult(
  { mutationId, id, serverVersion },
  record,
) {
  return {
    mutationId,
    id,
    status: 409,
    serverVersion: record.version,
    record: presentRecord(record),
    error: {
      code: ERROR_CODES.conflict,
      message: `The server has version ${record.version}, and the edit is based on version ${serverVersion}`,
    },
  };
}

/** Returns the result of a rejected item, which may be any JSON value. */
export function createRejectedResult(
  item,
  { status = 422, code = ERROR_CODES.invalidItem, message, ...details },
) {
  const getText = (value) => (typeof value === "string" ? value : null);
  return {
    mutationId: getText(item?.mutationId),
    id: getText(item?.id),
    status,
    serverVersion: null,
    error: { code, message },
    ...details,
  };
}
