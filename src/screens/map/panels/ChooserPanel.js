import { RowList } from "../../../components/RowList.js";
import { Sheet } from "../../../components/Sheet.js";
import { ItemRow } from "../../records/ItemRow.js";
import { useOpenItem } from "../use-open-item.js";

/** Lists the items under a tap that hit several. */
export function ChooserPanel({ items, onClose }) {
  const openItem = useOpenItem();
  return (
    <Sheet
      title="Which one?"
      subtitle={`${items.length} found here`}
      onClose={onClose}
    >
      <RowList
        data={items}
        keyExtractor={(item) => `${item.layerId}/${item.id}`}
        renderItem={({ item }) => (
          <ItemRow item={item} onPress={() => openItem(item)} />
        )}
      />
    </Sheet>
  );
}
