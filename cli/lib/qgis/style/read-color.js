import { readNumber } from "../xml-elements.js";

const CHANNEL_LIST_PATTERN =
  /^(\d{1,3}), *(\d{1,3}), *(\d{1,3})(?:, *(\d{1,3}))?/;
/** Qt writes the alpha channel first. */
const HEX_PATTERN = /^#([\da-f]{2})?([\da-f]{6})$/i;

/** Returns an opacity between 0 and 1; 1 if `text` is absent. */
export function readOpacity(text) {
  return Math.min(Math.max(readNumber(text, 1), 0), 1);
}

/**
 * Parses `r,g,b[,a][,suffix]`, `#rrggbb` or `#aarrggbb`.
 *
 * @param {unknown} value
 * @returns {{ color: string, opacity: number } | null}
 */
export function readColor(value) {
  const text = String(value).trim();
  const [, alphaHex = "ff", colorHex] = HEX_PATTERN.exec(text) ?? [];
  if (colorHex)
    return {
      color: `#${colorHex.toLowerCase()}`,
      opacity: parseInt(alphaHex, 16) / 255,
    };

  const channels = CHANNEL_LIST_PATTERN.exec(text)
    ?.slice(1)
    .map((channel = 255) => Math.min(channel, 255));
  return channels
    ? {
        color: `#${Buffer.from(channels.slice(0, 3)).toString("hex")}`,
        opacity: channels[3] / 255,
      }
    : null;
}
