import { strToU8 } from "fflate";
import { decodeAscii } from "./ascii-json.js";

const LINE_FEED = 0x0a;

/**
 * Serializes an image or an attachment as its MIME type, a line feed and its bytes.
 *
 * @param {{ mime: string, bytes: Uint8Array }} media
 */
export function encodeMediaBlock({ mime, bytes }) {
  const header = strToU8(`${mime}\n`);
  const block = new Uint8Array(header.length + bytes.length);
  block.set(header);
  block.set(bytes, header.length);
  return block;
}

/** The inverse of `encodeMediaBlock`. */
export function decodeMediaBlock(block) {
  const headerLength = block.indexOf(LINE_FEED);
  if (headerLength === -1) throw new Error("a media block has no MIME type");
  return {
    mime: decodeAscii(block.subarray(0, headerLength)),
    bytes: block.subarray(headerLength + 1),
  };
}
