import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { HttpError } from "./http-error.js";

/** Fastify error handler: gives every failure the API's error shape. */
export function handleError(error, request, reply) {
  const { statusCode, code, message } = toHttpError(error, request);
  return reply
    .code(statusCode)
    .type("application/json")
    .send({ error: { code, message } });
}

/** Returns the error to log. Drizzle's wrapper quotes the query's parameters, which can be secrets. */
export function getLoggableError(error) {
  const { name, code, message, stack } = error.cause ?? error;
  return { name, code, message, stack };
}

function toHttpError(error, request) {
  if (error instanceof HttpError) return error;
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    const message = `The request body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`;
    return new HttpError(413, ERROR_CODES.tooLarge, message);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(
      error.statusCode,
      ERROR_CODES.invalidRequest,
      error.message,
    );
  }
  request.log.error({ error: getLoggableError(error) }, "request failed");
  return new HttpError(
    500,
    ERROR_CODES.serverError,
    "The server failed to handle the request",
  );
}
