import { bent } from "#utils/colourMatrix";
import { drawnImage } from "./drawnImage";

function recolour(context, { matrix: m, bend }) {
  const curve = Float32Array.from({ length: 256 }, (_, value) => 255 * bent(value / 255, bend));
  const image = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const { data } = image;
  const [redLift, greenLift, blueLift] = [0, 5, 10].map((row) => (m[row + 3] + m[row + 4]) * 255);
  for (let at = 0; at < data.length; at += 4) {
    const red = curve[data[at]];
    const green = curve[data[at + 1]];
    const blue = curve[data[at + 2]];
    data[at] = m[0] * red + m[1] * green + m[2] * blue + redLift;
    data[at + 1] = m[5] * red + m[6] * green + m[7] * blue + greenLift;
    data[at + 2] = m[10] * red + m[11] * green + m[12] * blue + blueLift;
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
