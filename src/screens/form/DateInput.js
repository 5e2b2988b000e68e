import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "../../components/Button.js";
import { IconButton } from "../../components/IconButton.js";
import { CalendarIcon, XIcon } from "../../components/icons.js";
import { SelectBox } from "../../components/SelectBox.js";
import { useApp } from "../../contexts/AppContext.js";
import {
  formatDateValue,
  parseDateValue,
} from "../../lib/editing/field-input.js";

/** A date or date-time input: the platform's picker, and a shortcut for the present. */
export function DateInput({ field, value, text, hasError, onChange }) {
  const { DatePicker } = useApp().services;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasTime = field.type !== "date";
  const shortcutLabel = hasTime ? "Now" : "Today";
  const setDate = (date) => onChange(formatDateValue(field, date));

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.box}>
          <SelectBox
            label={field.label}
            text={text}
            placeholder="Choose"
            icon={CalendarIcon}
            hasError={hasError}
            onPress={togglePicker}
          />
        </View>
        {text !== "" && (
          <IconButton
            icon={XIcon}
            label={`Clear ${field.label}`}
            onPress={() => onChange(null)}
          />
        )}
        <Button
          label={shortcutLabel}
          accessibilityLabel={`${shortcutLabel} for ${field.label}`}
          onPress={() => setDate(new Date())}
        />
      </View>
      {isPickerOpen && (
        <DatePicker
          value={parseDateValue(value)}
          hasTime={hasTime}
          onChange={setDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4 },
  box: { flex: 1 },
});
