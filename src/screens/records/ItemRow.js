import { NOTE_ICONS } from "../../components/geometry-icons.js";
import { LayerSymbol } from "../../components/LayerSymbol.js";
import { ListRow } from "../../components/ListRow.js";
import { colors } from "../../components/theme.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { joinCaption } from "../../lib/formatting.js";
import { useItemTitle } from "./use-item-title.js";

/** A list row for a feature or note item. `detail` follows its layer's name. Other props go to ListRow. */
export function ItemRow({ item, detail, ...rowProps }) {
  const layer = useWorkspace().getLayer(item.layerId);
  const title = useItemTitle(item);
  const NoteIcon = item.type === "note" && NOTE_ICONS[item.record.kind];
  return (
    <ListRow
      leading={
        NoteIcon ? (
          <NoteIcon color={colors.note} size={24} />
        ) : (
          layer && <LayerSymbol layer={layer} feature={item.record} />
        )
      }
      title={title}
      caption={joinCaption(NoteIcon ? "Note" : layer?.name, detail)}
      {...rowProps}
    />
  );
}
