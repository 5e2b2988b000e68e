import { createStore } from "zustand/vanilla";

import { describeError } from "../lib/describe-error.js";

/** Creates the store of the open dialog and the current toast. */
export function createFeedbackStore() {
  const store = createStore(() => ({ dialog: null, toast: null }));

  /** Opens a Dialog with these props. Resolves with the chosen value, or null. */
  function askUser(dialogProps) {
    store.getState().dialog?.onClose(null);
    return new Promise((resolve) => {
      function closeDialog(value) {
        store.setState({ dialog: null });
        resolve(value);
      }
      store.setState({ dialog: { ...dialogProps, onClose: closeDialog } });
    });
  }

  function showMessage({ title, message }) {
    return askUser({ title, message, cancelLabel: "OK" });
  }

  return {
    ...store,
    askUser,
    showMessage,
    showToast: (message) => store.setState({ toast: { message } }),
    hideToast: () => store.setState({ toast: null }),

    /** Asks before a destructive action. Resolves with whether the user confirmed. */
    async confirmAction({ confirmLabel, ...dialogProps }) {
      const choices = [{ value: true, label: confirmLabel, variant: "danger" }];
      return (await askUser({ ...dialogProps, choices })) === true;
    },

    /** Runs `action`, and shows its failure in a dialog under `failureTitle`. */
    async runAction(failureTitle, action) {
      try {
        await action();
      } catch (error) {
        showMessage({ title: failureTitle, message: describeError(error) });
      }
    },
  };
}
