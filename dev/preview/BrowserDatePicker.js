import { formatLocalDateTime } from "@fieldpeg/common/expressions/date-functions.js";

import { parseDateValue } from "../../src/lib/editing/field-input.js";

/** The browser's date input, with the props of the DatePicker adapter. */
export function BrowserDatePicker({ value, hasTime, onChange }) {
  return (
    <input
      autoFocus
      aria-label="Date"
      type={hasTime ? "datetime-local" : "date"}
      defaultValue={formatLocalDateTime(value).slice(0, hasTime ? 16 : 10)}
      onChange={({ target }) =>
        target.value && onChange(parseDateValue(target.value))
      }
      style={{
        minHeight: 48,
        padding: "0 12px",
        fontSize: 17,
        fontFamily: "system-ui",
      }}
    />
  );
}
