import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionBar } from "../../components/ActionBar.js";
import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Header } from "../../components/Header.js";
import {
  CircleCheckIcon,
  CircleIcon,
  ClockIcon,
  SearchIcon,
} from "../../components/icons.js";
import { ListRow } from "../../components/ListRow.js";
import { RowList } from "../../components/RowList.js";
import { SearchBox } from "../../components/SearchBox.js";
import { colors } from "../../components/theme.js";
import { filterOptions } from "../../lib/editing/key-list-options.js";
import { useBackButton } from "../hooks/use-back-button.js";

/**
 * A searchable list of `{ code, label, isRecent }` options that covers its
 * parent. With an `emptyLabel`, a button selects null.
 */
export function OptionPicker({
  title,
  options,
  selectedCode,
  emptyLabel,
  onSelect,
  onClose,
}) {
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => filterOptions(options, deferredQuery),
    [options, deferredQuery],
  );
  useBackButton(onClose);

  function renderOption({ item: { code, label, isRecent } }) {
    const unselectedIcon = isRecent ? ClockIcon : CircleIcon;
    return (
      <ListRow
        icon={code === selectedCode ? CircleCheckIcon : unselectedIcon}
        title={label}
        onPress={() => onSelect(code)}
      />
    );
  }

  return (
    <View accessibilityViewIsModal testID="picker" style={styles.picker}>
      <Header title={title} onBack={onClose} />
      <SearchBox
        label="Search the list"
        value={query}
        onChangeText={setQuery}
      />
      <RowList
        testID="options"
        data={matches}
        keyExtractor={(option) => String(option.code)}
        renderItem={renderOption}
        ListEmptyComponent={
          <EmptyState icon={SearchIcon} message="No value matches." />
        }
      />
      {emptyLabel && (
        <ActionBar>
          <Button label={emptyLabel} onPress={() => onSelect(null)} />
        </ActionBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { position: "absolute", inset: 0, backgroundColor: colors.surface },
});
