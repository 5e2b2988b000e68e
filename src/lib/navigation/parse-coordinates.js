// Decimals are required, so that a search for parcel "12 34" is not read as a position.
const DEGREES = String.raw`([+-]?\d{1,3}[.,]\d+)\s*°?`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^([NS])?\s*${DEGREES}\s*([NS])?[\s,;/]+([EW])?\s*${DEGREES}\s*([EW])?$`,
);

/**
 * Parses a typed latitude and longitude in decimal degrees, such as
 * "48.009, 8.0", "48,009 8,0" or "33.9 S 18.4 E".
 *
 * @returns {number[] | null} `[longitude, latitude]`, or null for any other text.
 */
export function parseCoordinates(text) {
  const match = COORDINATES_PATTERN.exec(text.trim().toUpperCase());
  if (!match) return null;
  const latitude = parseDegrees(match[2], match[1] ?? match[3]);
  const longitude = parseDegrees(match[5], match[4] ?? match[6]);
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? [longitude, latitude]
    : null;
}

function parseDegrees(text, hemisphere) {
  const degrees = Number(text.replace(",", "."));
  return hemisphere === "S" || hemisphere === "W"
    ? -Math.abs(degrees)
    : degrees;
}
