import { EmptyState } from "../../components/EmptyState.js";
import { TrashIcon } from "../../components/icons.js";

/** Takes the place of a feature or note that was deleted while it was shown. */
export function MissingRecord() {
  return (
    <EmptyState icon={TrashIcon} message="This is no longer part of the map." />
  );
}
