import { channelMatrix, MONO } from "#utils/colourMatrix";

// The same Skia calls, on its WebAssembly build, which draws real pixels here.
jest.mock("@shopify/react-native-skia", () => ({
  ...require("@shopify/react-native-skia/lib/commonjs/skia/types"),
  Skia: require("@shopify/react-native-skia/lib/commonjs/skia/web").JsiSkApi(global.CanvasKit),
}));

// Another runtime gets only the text that Babel made of a worklet and what it captured, so that is all that runs here.
jest.mock("react-native-worklets", () => ({
  createWorkletRuntime: () => require("node:vm").createContext(),
  runOnRuntimeAsync: async (runtime, { __initData, __closure }, ...args) =>
    require("node:vm").runInContext(`(${__initData.code})`, runtime).apply({ __closure }, args),
}));

beforeAll(() => require("@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb").LoadSkiaWeb());

const INVERSION = [-1, 0, 0, 0, 1, 0, -1, 0, 0, 1, 0, 0, -1, 0, 1, 0, 0, 0, 1, 0];

test.each([
  ["mono", MONO, [117, 117, 117]],
  ["an inversion", { matrix: INVERSION }, [55, 155, 215]],
  // A bend of −1 is v ÷ (2 − v), and one of a half is 2v ÷ (1 + v).
  ["an inversion bent by channel", { matrix: INVERSION, bends: [0.5, -1, 0] }, [90, 111, 215]],
  // Tripled, red would pass the pole of its bend at 2.
  ["a bend of more than white", { matrix: channelMatrix({ gains: [3, 1, 1] }), bends: [-1, 0, 0] }, [255, 100, 40]],
])("Skia passes a JPEG through %s, away from the app's runtime", async (_, colour, expected) => {
  const { AlphaType, ColorType, ImageFormat, Skia } = require("@shopify/react-native-skia");
  const { recolour } = require("../../src/device/recolour");
  const surface = Skia.Surface.Make(48, 32);
  surface.getCanvas().clear(Skia.Color("rgb(200, 100, 40)"));
  const jpeg = await recolour(surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 100), colour);

  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg));
  const pixel = image.readPixels(47, 31, {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  expect([jpeg[0], jpeg[1], image.width(), image.height()]).toEqual([0xff, 0xd8, 48, 32]);
  expected.forEach((value, channel) => expect(Math.abs(pixel[channel] - value)).toBeLessThanOrEqual(2));
});
