import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useApp } from "../../contexts/AppContext.js";

/** Calls `onPress` for Android's Back button while the screen is focused. The last one mounted wins. */
export function useBackButton(onPress) {
  const { system } = useApp().services;
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () =>
      isFocused ? system.captureBackButton(() => handlePress()) : undefined,
    [system, isFocused],
  );
}
