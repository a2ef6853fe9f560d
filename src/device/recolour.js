import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { JPEG_QUALITY } from "./jpegQuality";

/** Passes a JPEG through a 4×5 colour matrix. */
export function recolour(jpeg, matrix) {
  // Each holds tens of megabytes, which a burst cannot leave to the garbage collector.
  const held = [];
  const hold = (object) => held[held.push(object) - 1];
  try {
    const image = hold(Skia.Image.MakeImageFromEncoded(hold(Skia.Data.fromBytes(jpeg))));
    const surface = hold(Skia.Surface.Make(image.width(), image.height()));
    const paint = hold(Skia.Paint());
    paint.setColorFilter(hold(Skia.ColorFilter.MakeMatrix(matrix)));
    surface.getCanvas().drawImage(image, 0, 0, paint);
    return hold(surface.makeImageSnapshot()).encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY * 100);
  } finally {
    held.reverse().forEach((object) => object?.dispose());
  }
}
