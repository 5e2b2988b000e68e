import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Dialog } from "../components/Dialog.js";
import { Toast } from "../components/Toast.js";
import { useApp } from "../contexts/AppContext.js";

const TOAST_DURATION_MS = 2500;

/** Shows the feedback store's dialog and toast over `children`. */
export function FeedbackHost({ children }) {
  const { services, feedbackStore } = useApp();
  const { dialog, toast } = useStore(feedbackStore);

  useEffect(() => {
    if (!dialog) return undefined;
    Keyboard.dismiss();
    return services.system.captureBackButton(() => dialog.onClose(null));
  }, [services, dialog]);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(feedbackStore.hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [feedbackStore, toast]);

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        importantForAccessibility={dialog ? "no-hide-descendants" : "auto"}
        style={styles.fill}
      >
        {children}
      </View>
      {toast && <Toast message={toast.message} />}
      {dialog && <Dialog {...dialog} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
