import { createCanvas } from "@napi-rs/canvas";

const WIDTH = 640;
const HEIGHT = 480;

function fillCircle(context, { x = 0, y = 0, radius, color }) {
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/**
 * Draws a manhole cover in paving, seen from above.
 *
 * @param {{ isCracked: boolean }} options
 * @returns {Buffer} A PNG.
 */
export function drawCoverPhoto({ isCracked }) {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext("2d");
  context.fillStyle = "#77736c";
  context.fillRect(0, 0, WIDTH, HEIGHT);
  for (let row = 0; row < HEIGHT / 40; row += 1) {
    for (let column = -1; column < WIDTH / 80; column += 1) {
      context.fillStyle = `hsl(38, 7%, ${58 + ((row * 7 + column * 5 + 5) % 9)}%)`;
      context.fillRect(column * 80 + (row % 2) * 40, row * 40, 77, 37);
    }
  }

  context.translate(WIDTH / 2, HEIGHT / 2);
  fillCircle(context, { radius: 205, color: "#55504a" });
  fillCircle(context, { radius: 182, color: "#211e1b" });
  fillCircle(context, { radius: 176, color: "#4a423b" });
  for (const radius of [40, 76, 112, 148]) {
    const studCount = Math.round(radius / 5);
    for (let index = 0; index < studCount; index += 1) {
      const angle = (2 * Math.PI * index) / studCount;
      fillCircle(context, {
        x: radius * Math.cos(angle),
        y: radius * Math.sin(angle),
        radius: 10,
        color: radius === 112 ? "#171513" : "#6d6359",
      });
    }
  }
  if (isCracked) {
    context.strokeStyle = "#0c0b0a";
    context.lineWidth = 6;
    context.beginPath();
    for (const [x, y] of [
      [-150, -92],
      [-84, -58],
      [-52, -4],
      [14, 16],
      [48, 78],
      [112, 134],
    ])
      context.lineTo(x, y);
    context.stroke();
  }
  return canvas.toBuffer("image/png");
}
