// Dates are ISO text throughout, so they order correctly as text and never pass
// through a time zone.
const ISO_PATTERN = /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d):(\d\d)(?::(\d\d))?)?/;
const MS_PER_MINUTE = 60_000;

/**
 * Returns `date` as local `YYYY-MM-DDTHH:mm:ss` text.
 *
 * @param {Date} date
 */
export function formatLocalDateTime(date) {
  return new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE)
    .toISOString()
    .slice(0, 19);
}

/** `format` uses Qt's numeric tokens. */
function formatDate(value, format) {
  const match = ISO_PATTERN.exec(value);
  if (!match || format === null) return null;
  const [, year, month, day, hour = "00", minute = "00", second = "00"] = match;
  const parts = { M: month, d: day, H: hour, h: hour, m: minute, s: second };
  return String(format).replace(/yyyy|yy|([MdHhms])\1?/g, (token, letter) => {
    if (!letter) return year.slice(-token.length);
    return token.length === 2 ? parts[letter] : Number(parts[letter]);
  });
}

function createPartGetter(token) {
  return (value) => {
    const text = formatDate(value, token);
    return text === null ? null : Number(text);
  };
}

/** Date functions by QGIS name, in the shape of `OPERATORS`. */
export const DATE_FUNCTIONS = {
  day: [1, 1, createPartGetter("d")],
  format_date: [2, 2, formatDate],
  hour: [1, 1, createPartGetter("H")],
  minute: [1, 1, createPartGetter("m")],
  month: [1, 1, createPartGetter("M")],
  to_date: [1, 1, (value) => formatDate(value, "yyyy-MM-dd")],
  to_datetime: [1, 1, (value) => formatDate(value, "yyyy-MM-ddTHH:mm:ss")],
  year: [1, 1, createPartGetter("yyyy")],
};
