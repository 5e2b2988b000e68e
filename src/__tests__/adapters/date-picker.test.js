import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act, render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DatePicker } from "../../adapters/DatePicker.js";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 2, 14, 9, 30);
const nativePicker =
  Platform.OS === "ios" ? DateTimePicker : DateTimePickerAndroid.open;

test.each([
  [false, ["date"]],
  [true, Platform.OS === "ios" ? ["datetime"] : ["date", "time"]],
])(
  "with hasTime %j, the native modes %j give one value",
  async (hasTime, expectedModes) => {
    const onChange = jest.fn();
    render(
      <DatePicker
        value={new Date()}
        hasTime={hasTime}
        onChange={onChange}
        onClose={() => {}}
      />,
    );

    for (const mode of expectedModes) {
      const [props] = nativePicker.mock.lastCall;
      expect(props.mode).toBe(mode);
      await act(async () => props.onValueChange({}, PICKED_DATE));
    }

    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  },
);
