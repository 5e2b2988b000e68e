import { Button } from "../../../components/Button.js";
import { NavigationIcon } from "../../../components/icons.js";
import { Sheet } from "../../../components/Sheet.js";
import { formatPosition } from "../../../lib/formatting.js";
import { useMapNavigation } from "../../hooks/use-map-navigation.js";

/** The sheet for a long-pressed or typed position. */
export function PositionPanel({ position, onClose }) {
  const { startNavigation } = useMapNavigation();
  const label = formatPosition(position);
  const navigateHere = () =>
    startNavigation({
      geometry: { type: "Point", coordinates: position },
      label,
    });
  return (
    <Sheet
      title={label}
      subtitle="Latitude, longitude"
      actions={
        <Button
          label="Navigate here"
          icon={NavigationIcon}
          variant="primary"
          onPress={navigateHere}
        />
      }
      onClose={onClose}
    />
  );
}
