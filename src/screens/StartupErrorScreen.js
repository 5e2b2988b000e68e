import { Button } from "../components/Button.js";
import { EmptyState } from "../components/EmptyState.js";
import { TriangleAlertIcon } from "../components/icons.js";
import { describeError } from "../lib/describe-error.js";

/** Shown when the device's records cannot be opened. */
export function StartupErrorScreen({ error, onRetry }) {
  return (
    <EmptyState
      icon={TriangleAlertIcon}
      title="Fieldpeg could not start"
      message={describeError(error)}
    >
      <Button label="Try again" variant="primary" onPress={onRetry} />
    </EmptyState>
  );
}
