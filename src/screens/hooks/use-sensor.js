import { useIsFocused } from "expo-router";
import { useEffect } from "react";

/** Keeps the sensor of a location or heading store running while the screen is focused and `isNeeded`. */
export function useSensor(sensorStore, isNeeded = true) {
  const shouldRun = useIsFocused() && isNeeded;
  useEffect(
    () => (shouldRun ? sensorStore.retainSensor() : undefined),
    [sensorStore, shouldRun],
  );
}
