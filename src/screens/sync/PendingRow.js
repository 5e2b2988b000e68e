import { Badge } from "../../components/Badge.js";
import { IconButton } from "../../components/IconButton.js";
import { Undo2Icon } from "../../components/icons.js";
import { colors } from "../../components/theme.js";
import { useApp } from "../../contexts/AppContext.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { describeError } from "../../lib/describe-error.js";
import { ItemRow } from "../records/ItemRow.js";
import { useItemTitle } from "../records/use-item-title.js";
import { useShowPendingItem } from "./use-show-pending-item.js";

/** An unsynced feature or note, which can be opened or discarded alone. */
export function PendingRow({ item }) {
  const { confirmAction, runAction } = useApp().feedbackStore;
  const { replica } = useWorkspace();
  const showItem = useShowPendingItem(item);
  const title = useItemTitle(item);
  const { deleted, serverVersion, error } = item.record;
  const changeLabel = serverVersion === 0 ? "new" : "changed";

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: "Discard this change?",
      message: `Your unsynced work on “${title}” is lost for good.`,
      confirmLabel: "Discard",
    });
    if (isConfirmed) await replica.discardItem(item.id);
  }

  return (
    <ItemRow
      item={item}
      detail={deleted ? "deleted" : changeLabel}
      trailing={
        <IconButton
          icon={Undo2Icon}
          label={`Discard change to ${title}`}
          color={colors.danger}
          onPress={() => runAction("Could not discard", confirmDiscard)}
        />
      }
      onPress={showItem}
    >
      {error && <Badge tone="danger" label={describeError(error)} />}
    </ItemRow>
  );
}
