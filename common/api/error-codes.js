/** Stable error codes of the HTTP API and of its client. */
export const ERROR_CODES = Object.freeze({
  // Raised by the client.
  unreachable: "unreachable",
  cancelled: "cancelled",
  rangeRefused: "rangeRefused",
  mediaFileMissing: "mediaFileMissing",
  storageFailed: "storageFailed",

  // Sent by the server for a whole request.
  invalidRequest: "invalidRequest",
  unauthorized: "unauthorized",
  forbidden: "forbidden",
  notFound: "notFound",
  usernameTaken: "usernameTaken",
  stalePackage: "stalePackage",
  packageChanged: "packageChanged",
  unknownCheckpoint: "unknownCheckpoint",
  tooLarge: "tooLarge",
  rateLimited: "rateLimited",
  unavailable: "unavailable",
  serverError: "serverError",

  // Sent by the server for one item of POST /sync.
  conflict: "conflict",
  invalidItem: "invalidItem",
  mutationReused: "mutationReused",
  unknownVersion: "unknownVersion",
  mediaMissing: "mediaMissing",
});
