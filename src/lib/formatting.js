/** Formats a distance in metres under 1 km, and in km with one decimal above. */
export function formatDistance(meters) {
  const roundedMeters = Math.round(meters);
  return roundedMeters < 1000
    ? `${roundedMeters} m`
    : `${(meters / 1000).toFixed(1)} km`;
}

/** Formats a measured length, more precisely than a walking distance. */
export function formatLength(meters) {
  return meters < 999.95
    ? `${meters.toFixed(1)} m`
    : `${(meters / 1000).toFixed(2)} km`;
}

/** Formats an area in m², ha or km². */
export function formatArea(squareMeters) {
  if (squareMeters < 10_000) return `${squareMeters.toFixed(1)} m²`;
  if (squareMeters < 1_000_000)
    return `${(squareMeters / 10_000).toFixed(2)} ha`;
  return `${(squareMeters / 1_000_000).toFixed(2)} km²`;
}

/** Formats a bearing from 0° to 359°. */
export function formatBearing(degrees) {
  return `${Math.round(degrees) % 360}°`;
}

/** Formats a GPS accuracy; null is unknown. */
export function formatAccuracy(meters) {
  return meters === null ? "unknown" : `±${formatDistance(Math.ceil(meters))}`;
}

/** Formats a position as latitude and longitude, in a form that the search accepts. */
export function formatPosition([longitude, latitude]) {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** Formats a file size in decimal units, as phones do. */
export function formatBytes(byteCount) {
  if (byteCount < 1e6) return `${Math.ceil(byteCount / 1e3)} kB`;
  if (byteCount < 1e9) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${(byteCount / 1e9).toFixed(2)} GB`;
}

/** Formats a count with its noun: "1 photo", "2 photos". */
export function formatCount(count, singularNoun) {
  return `${count} ${singularNoun}${count === 1 ? "" : "s"}`;
}

const timestampFormat = new Intl.DateTimeFormat(undefined, {
  year: "numeric",
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
});

/** Formats an ISO timestamp in the device's locale and time zone. Other text is returned as it is. */
export function formatTimestamp(isoText) {
  const date = new Date(isoText);
  return Number.isNaN(date.getTime()) ? isoText : timestampFormat.format(date);
}

/** Joins the parts of a caption, leaving out the empty ones. */
export function joinCaption(...parts) {
  return parts.filter(Boolean).join(" · ");
}
