import { Platform, StyleSheet, Text } from "react-native";

import { FieldFrame } from "../../components/FieldFrame.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { SelectBox } from "../../components/SelectBox.js";
import { TextBox } from "../../components/TextBox.js";
import { colors, sizes, typography } from "../../components/theme.js";
import {
  useDraftState,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { getFieldInput } from "../../lib/editing/draft.js";
import { formatFieldValue, formatRangeHint } from "../../lib/feature-text.js";
import { DateInput } from "./DateInput.js";

const BOOLEAN_OPTIONS = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

/** One field of the form. It subscribes to its own value, so a keystroke renders no other field. */
export function FormField({ field, onOpenPicker }) {
  const { manifest, draftStore } = useWorkspace();
  const input = useDraftState(
    ({ draft }) => draft && getFieldInput(draft, field.name),
  );
  const error = useDraftState((state) => state.errors.get(field.name));
  const hint = useDraftState((state) => state.hints.get(field.name));
  const text = formatFieldValue({
    field,
    value: input,
    keyLists: manifest.keyLists,
  });

  if (field.readOnly) {
    return (
      <FieldFrame label={field.label}>
        <Text style={styles.readOnly}>{text || "Not set"}</Text>
      </FieldFrame>
    );
  }
  return (
    <FieldFrame
      label={field.label}
      isRequired={field.required}
      error={error}
      hint={hint ?? formatRangeHint(field)}
    >
      <FieldInput
        field={field}
        input={input}
        text={text}
        hasError={Boolean(error)}
        onChange={(value) => draftStore.setInputs({ [field.name]: value })}
        onOpenPicker={onOpenPicker}
      />
    </FieldFrame>
  );
}

function FieldInput({ field, input, text, hasError, onChange, onOpenPicker }) {
  const { label, type, format } = field;
  if (type === "key") {
    return (
      <SelectBox
        label={label}
        text={text}
        placeholder="Choose"
        hasError={hasError}
        onPress={() => onOpenPicker(field)}
      />
    );
  }
  if (type === "bool") {
    const options = field.required
      ? BOOLEAN_OPTIONS
      : [...BOOLEAN_OPTIONS, { value: null, label: "Not set" }];
    return (
      <SegmentedControl
        label={label}
        options={options}
        value={input}
        onChange={onChange}
      />
    );
  }
  if (type === "date" || format === "date-time") {
    return (
      <DateInput
        field={field}
        value={input}
        text={text}
        hasError={hasError}
        onChange={onChange}
      />
    );
  }
  return (
    <TextBox
      label={label}
      value={text}
      hasError={hasError}
      onChangeText={onChange}
      // A single-line input would drop the line breaks of a stored value.
      multiline={format === "multiline" || text.includes("\n")}
      keyboardType={getKeyboardType(field)}
      autoCorrect={format === "multiline"}
    />
  );
}

function getKeyboardType({ type, min }) {
  if (type === "text") return "default";
  const allowsNegative = (min ?? -Infinity) < 0;
  // The number pads of iOS have no minus key.
  if (allowsNegative)
    return Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
  return type === "int" ? "number-pad" : "decimal-pad";
}

const styles = StyleSheet.create({
  readOnly: {
    ...typography.body,
    padding: 12,
    borderRadius: sizes.radius,
    overflow: "hidden",
    color: colors.secondaryText,
    backgroundColor: colors.background,
  },
});
