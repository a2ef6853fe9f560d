import { bent, rowsOf, UNBENT } from "#utils/colourMatrix";
import { drawnImage } from "./drawnImage";

// Fine enough that the steepest bend skips none of a photo's 255 steps.
const STEPS = 4096;

function recolour(context, { matrix, bends = UNBENT }) {
  const m = Float32Array.from(rowsOf(matrix).flat(), (weight, at) => (weight * STEPS) / (at % 4 === 3 ? 1 : 255));
  const [reds, greens, blues] = bends.map((bend) =>
    Uint8ClampedArray.from({ length: STEPS + 1 }, (_, step) => 255 * bent(step / STEPS, bend)),
  );
  const stepOf = (value) => Math.min(STEPS, Math.max(0, value | 0));
  const image = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const { data } = image;
  for (let at = 0; at < data.length; at += 4) {
    const red = data[at];
    const green = data[at + 1];
    const blue = data[at + 2];
    data[at] = reds[stepOf(m[0] * red + m[1] * green + m[2] * blue + m[3])];
    data[at + 1] = greens[stepOf(m[4] * red + m[5] * green + m[6] * blue + m[7])];
    data[at + 2] = blues[stepOf(m[8] * red + m[9] * green + m[10] * blue + m[11])];
  }
  context.putImageData(image, 0, 0);
}

/** A canvas does it all in one pass, where Skia would first load an 8 MB engine. */
export const photos = {
  async print(picture, { crop: { x, y, width, height }, mirror, colour }) {
    const bitmap = await createImageBitmap(picture.blob, x, y, width, height);
    return drawnImage("jpeg", bitmap, (context) => {
      if (mirror === "x") context.setTransform(-1, 0, 0, 1, width, 0);
      if (mirror === "y") context.setTransform(1, 0, 0, -1, 0, height);
      context.drawImage(bitmap, 0, 0);
      bitmap.close();
      if (colour) recolour(context, colour);
    });
  },
  discard: (picture) => void delete picture.blob,
};
