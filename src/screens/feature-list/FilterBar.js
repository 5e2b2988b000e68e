import { getKeyListEntries } from "@fieldpeg/common/validation/key-lists.js";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../components/IconButton.js";
import { ListFilterIcon, XIcon } from "../../components/icons.js";
import { SelectBox } from "../../components/SelectBox.js";
import { contentColumn } from "../../components/theme.js";
import { useApp } from "../../contexts/AppContext.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { formatFieldValue, getDistinctLabel } from "../../lib/feature-text.js";
import { OptionPicker } from "../form/OptionPicker.js";

/** Returns the fields that a feature list can be filtered by. */
export function listFilterFields(layer) {
  return layer.fields.filter(
    ({ type, hidden }) => !hidden && (type === "key" || type === "bool"),
  );
}

/** Shows a list's `filter`, and asks for the field of a new one. */
export function FilterBar({ layer, filter, onChooseField }) {
  const { askUser } = useApp().feedbackStore;
  const { manifest, viewStore } = useWorkspace();
  const fields = listFilterFields(layer);
  if (fields.length === 0) return null;

  async function chooseField() {
    const choices = fields.map((field) => ({
      value: field,
      label: getDistinctLabel({ layer, field }),
    }));
    onChooseField(
      fields.length === 1
        ? fields[0]
        : await askUser({ title: "Filter by", choices }),
    );
  }

  const field = fields.find(({ name }) => name === filter?.fieldName);
  const text =
    field &&
    `${getDistinctLabel({ layer, field })}: ${formatFieldValue({ field, value: filter.value, keyLists: manifest.keyLists }) || "Not set"}`;
  return (
    <View style={styles.bar}>
      <View style={styles.box}>
        <SelectBox
          label="Filter"
          text={text}
          placeholder="No filter"
          icon={ListFilterIcon}
          onPress={chooseField}
        />
      </View>
      {filter && (
        <IconButton
          icon={XIcon}
          label="Clear filter"
          onPress={() => viewStore.setListFilter(layer.id, null)}
        />
      )}
    </View>
  );
}

/** Picks the value that a list's `field` must have. */
export function FilterValuePicker({ layer, field, onClose }) {
  const { manifest, viewStore } = useWorkspace();
  const { keyLists } = manifest;
  const codes =
    field.type === "bool"
      ? [true, false]
      : getKeyListEntries({ keyLists, keyListId: field.keyListId }).map(
          (entry) => entry.code,
        );
  const options = [...new Set(codes)].map((code) => ({
    code,
    label: formatFieldValue({ field, value: code, keyLists }),
  }));

  function applyFilter(value) {
    viewStore.setListFilter(layer.id, { fieldName: field.name, value });
    onClose();
  }

  return (
    <OptionPicker
      title={field.label}
      options={options}
      emptyLabel="Not set"
      onSelect={applyFilter}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    ...contentColumn,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  box: { flex: 1 },
});
