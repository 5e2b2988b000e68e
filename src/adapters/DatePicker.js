import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/**
 * The platform's date picker: wheels under the field on iOS, and on Android a
 * date dialog, followed by a time dialog if `hasTime`.
 *
 * @param {object} props
 * @param {Date} props.value
 * @param {boolean} props.hasTime
 * @param {(value: Date) => void} props.onChange
 * @param {() => void} props.onClose Called when the picker has dismissed itself.
 */
export function DatePicker(props) {
  return Platform.OS === "ios" ? (
    <DateWheels {...props} />
  ) : (
    <DateDialogs {...props} />
  );
}

function DateWheels({ value, hasTime, onChange }) {
  return (
    <DateTimePicker
      value={value}
      mode={hasTime ? "datetime" : "date"}
      display="spinner"
      themeVariant="light"
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

// The library's component reopens its dialog whenever a callback changes, so this uses its imperative API.
function DateDialogs({ value, hasTime, onChange, onClose }) {
  const openDialogs = useEffectEvent(async () => {
    const day = await openDialog("date", value);
    const date = day && hasTime ? await openDialog("time", day) : day;
    if (date) onChange(date);
    onClose();
  });
  useEffect(() => {
    openDialogs();
  }, []);
  return null;
}

function openDialog(mode, value) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
    });
  });
}
