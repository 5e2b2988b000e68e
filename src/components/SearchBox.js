import { StyleSheet, View } from "react-native";

import { IconButton } from "./IconButton.js";
import { SearchIcon, XIcon } from "./icons.js";
import { TextBox } from "./TextBox.js";
import { contentColumn } from "./theme.js";

/** The search input above a list. */
export function SearchBox({ label, value, autoFocus = false, onChangeText }) {
  return (
    <View style={styles.container}>
      <TextBox
        label={label}
        placeholder={label}
        icon={SearchIcon}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      >
        {value !== "" && (
          <IconButton
            icon={XIcon}
            label="Clear search"
            onPress={() => onChangeText("")}
          />
        )}
      </TextBox>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: 16, paddingVertical: 8 },
});
