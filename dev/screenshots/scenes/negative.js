const { control, tap } = require("../../browser/drive");
const { cameraReady, loseCamera, loseGraphics } = require("../../browser/driveCamera");
const { negativeVideo } = require("../../browser/videos");
const { negative } = require("../../film/negative");

const CAMERA = { width: 960, height: 1280 };
const COLOUR = { stock: "orange", surround: "table", shiftMm: 6.5, tilt: 0.012 };
const SILVER = { ...COLOUR, stock: "silver", surround: "holder" };

const live = (name, address, strip, act) => ({
  name: `negative-${name}`,
  address,
  video: () => negativeVideo(strip, CAMERA),
  async act(page) {
    await cameraReady(page);
    await act?.(page);
  },
});

const { placeOf } = negative(CAMERA, COLOUR);

/** Taps a point of the middle frame, in shares across and down it. */
async function tapFrame(page, u, v) {
  const { x, y, height } = await page.getByTestId("live-view").boundingBox();
  const [across, down] = placeOf(u, v).map((pixels) => (pixels * height) / CAMERA.height);
  await page.mouse.click(x + across, y + down);
}

module.exports = [
  live("colour", "/negative", COLOUR),
  live("bw", "/negative?film=bw", SILVER),
  live("adjusted", "/negative", COLOUR, async (page) => {
    await tapFrame(page, 0.5, -0.028);
    await tap(page, "Use as film base");
    await tapFrame(page, 0.78, 0.58);
    await tap(page, "Use as grey");
    for (const name of ["Mirror", "Lock levels", /^Zoom:/, "Brighter"]) await tap(page, name);
  }),
  live("uncompensated", "/negative", COLOUR, async (page) => {
    for (const name of [/^Orange mask/, ...Array(4).fill("Darker")]) await tap(page, name);
  }),
  live("picking", "/negative", COLOUR, async (page) => {
    await tapFrame(page, 0.78, 0.58);
    await control(page, "Use as grey").click({ trial: true });
  }),
  live("not-clear-film", "/negative?film=bw", SILVER, async (page) => {
    await tapFrame(page, 0.3, 0.4);
    await page.getByText(/^That is not clear/).waitFor();
  }),
  live("bad-link", "/negative?film=slide", COLOUR),
  live("plain", "/negative", COLOUR, loseGraphics),
  { name: "negative-busy", address: "/negative", act: loseCamera },
  {
    name: "negative-denied",
    address: "/negative",
    permissions: [],
    act: (page) => control(page, "Open settings").waitFor(),
  },
];
