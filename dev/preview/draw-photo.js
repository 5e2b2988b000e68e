const WIDTH_PX = 1200;
const HEIGHT_PX = 900;

/** Draws what the preview's camera sees, a peg in a field, a little different each time. Resolves with a JPEG. */
export async function drawPhoto() {
  const canvas = new OffscreenCanvas(WIDTH_PX, HEIGHT_PX);
  const context = canvas.getContext("2d");
  const pegX = 350 + Math.random() * 400;
  const parts = [
    ["#BFDDF2", "M0 0H1200V900H0Z"],
    ["#7FA66B", `M0 380Q${pegX} 180 1200 400V900H0Z`],
    ["#5D8A48", "M0 520Q700 400 1200 500V900H0Z"],
    ["#6B553B", `M${pegX - 110} 760a150 40 0 1 0 300 0a150 40 0 1 0-300 0Z`],
    ["#D9B98A", `M${pegX} 380h80v380h-80Z`],
    ["#F26B1D", `M${pegX} 380h80v120h-80Z`],
  ];
  for (const [color, pathData] of parts) {
    context.fillStyle = color;
    context.fill(new Path2D(pathData));
  }
  const blob = await canvas.convertToBlob({ type: "image/jpeg" });
  return new Uint8Array(await blob.arrayBuffer());
}
