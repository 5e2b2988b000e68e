import { useApp } from "../../contexts/AppContext.js";
import { ACCESS_PROBLEMS } from "../../lib/navigation/describe-location.js";
import { canReceiveFixes } from "../../stores/create-location-store.js";

/**
 * Returns a function that asks for location access and resolves with whether
 * fixes can arrive. If not, it offers the system settings.
 */
export function useLocationAccess() {
  const { services, locationStore, feedbackStore } = useApp();

  return async function requestLocationAccess() {
    const access = await locationStore.requestAccess();
    if (canReceiveFixes(access)) return true;
    const choices = [
      { value: true, label: "Open settings", variant: "primary" },
    ];
    if (
      await feedbackStore.askUser({
        ...(ACCESS_PROBLEMS[access] ?? ACCESS_PROBLEMS.denied),
        choices,
      })
    ) {
      await feedbackStore.runAction("Could not open the settings", () =>
        services.system.openLocationSettings(access),
      );
    }
    return false;
  };
}
