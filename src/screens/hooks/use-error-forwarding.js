import { useState } from "react";

/**
 * Returns a function that wraps an event handler which reads the package. An
 * error thrown from a handler, as for a damaged block, terminates a release
 * build; rethrown during render, it reaches the error screen.
 */
export function useErrorForwarding() {
  const [handlerError, setHandlerError] = useState(null);
  if (handlerError) throw handlerError;

  return function forwardErrors(handleEvent) {
    return (...parameters) => {
      try {
        handleEvent(...parameters);
      } catch (error) {
        setHandlerError(error);
      }
    };
  };
}
