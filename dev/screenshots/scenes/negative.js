const { control, tap } = require("../../browser/drive");
const { cameraReady, loseCamera, loseGraphics } = require("../../browser/driveCamera");
const { negativeVideo } = require("../../browser/videos");

const COLOUR = { stock: "orange", surround: "table", shiftMm: 6.5, tilt: 0.012 };
const SILVER = { ...COLOUR, stock: "silver", surround: "holder" };

const live = (name, address, strip, act) => ({
  name: `negative-${name}`,
  address,
  video: () => negativeVideo(strip),
  async act(page) {
    await cameraReady(page);
    await act?.(page);
  },
});

/** Taps the picture to the right of its middle, by a share of its height. */
function tapPicture(page, across) {
  const { width, height } = page.viewportSize();
  return page.mouse.click(width / 2 + across * height, height / 3);
}

module.exports = [
  live("colour", "/negative", COLOUR),
  live("bw", "/negative?film=bw", SILVER),
  live("adjusted", "/negative", COLOUR, async (page) => {
    await tapPicture(page, 0.147);
    await page.getByText("Film base set").waitFor();
    for (const name of ["Mirror", "Lock levels", /^Zoom:/, "Brighter"]) await tap(page, name);
  }),
  live("uncompensated", "/negative", COLOUR, async (page) => {
    for (const name of [/^Orange mask/, ...Array(3).fill(/^Zoom:/), ...Array(4).fill("Darker")]) await tap(page, name);
  }),
  live("not-clear-film", "/negative", COLOUR, async (page) => {
    await tapPicture(page, -0.08);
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
