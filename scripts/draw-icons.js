// Draws the app's icons into assets/: an orange survey peg on the primary colour.
import { writeFileSync } from "node:fs";

import { createCanvas, Path2D } from "@napi-rs/canvas";

const SIZE_PX = 1024;

/** Paths on a 100 × 100 grid, bottom to top. */
const PEG_PARTS = [
  ["#083F3E", "M18 82a32 9 0 1 0 64 0a32 9 0 1 0-64 0Z"],
  ["#5FA9A3", "M34 82a16 4.5 0 1 0 32 0a16 4.5 0 1 0-32 0Z"],
  ["#F26B1D", "M39 24H61V58L50 83 39 58Z"],
  ["#D2560F", "M50 24H61V58L50 83Z"],
  ["#FFFFFF", "M39 34H61V43H39Z"],
  ["#DCE6E4", "M50 34H61V43H50Z"],
  [
    "#FF8A42",
    "M36 13H64a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3H36a3 3 0 0 1-3-3v-7a3 3 0 0 1 3-3Z",
  ],
];

function drawIcon({ fileName, backgroundColor, pegScale }) {
  const canvas = createCanvas(SIZE_PX, SIZE_PX);
  const context = canvas.getContext("2d");
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, SIZE_PX, SIZE_PX);
  context.translate(SIZE_PX / 2, SIZE_PX / 2);
  context.scale((pegScale * SIZE_PX) / 100, (pegScale * SIZE_PX) / 100);
  context.translate(-50, -52);
  for (const [color, pathData] of PEG_PARTS) {
    context.fillStyle = color;
    context.fill(new Path2D(pathData));
  }
  writeFileSync(
    new URL(`../assets/${fileName}`, import.meta.url),
    canvas.toBuffer("image/png"),
  );
}

drawIcon({ fileName: "icon.png", backgroundColor: "#0B5351", pegScale: 0.9 });
// Android masks an adaptive icon to its middle 61%.
drawIcon({
  fileName: "adaptive-icon.png",
  backgroundColor: "transparent",
  pegScale: 0.6,
});
