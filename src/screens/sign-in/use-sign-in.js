import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { useState } from "react";

import { useApp } from "../../contexts/AppContext.js";
import { describeError } from "../../lib/describe-error.js";

const FAILURES = new Map([
  [
    ERROR_CODES.unauthorized,
    { title: "Sign-in failed", message: "Check your username and password." },
  ],
  [
    ERROR_CODES.unreachable,
    {
      title: "Server unreachable",
      message: "Check your connection and the server address.",
    },
  ],
  [
    ERROR_CODES.notFound,
    {
      title: "Server unreachable",
      message: "No Fieldpeg server answers at this address.",
    },
  ],
]);

/** Returns `signIn`, which resolves with whether it succeeded, its `isBusy` state, and the last `failure`. */
export function useSignIn() {
  const { sessionStore } = useApp();
  const [state, setState] = useState({ isBusy: false, failure: null });

  async function signIn(credentials) {
    if (state.isBusy) return false;
    setState({ isBusy: true, failure: null });
    try {
      await sessionStore.signIn(credentials);
      return true;
    } catch (error) {
      const failure = FAILURES.get(error.code) ?? {
        title: "Sign-in failed",
        message: describeError(error),
      };
      setState({ isBusy: false, failure });
      return false;
    }
  }

  return { ...state, signIn };
}
