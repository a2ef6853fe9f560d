const { control, tap, type } = require("../../browser/drive");
const { loseCamera, loseGraphics } = require("../../browser/driveCamera");
const { hillsVideo } = require("../../browser/videos");
const { LONG_NAMES, SAMPLE_KIT } = require("../../sampleData");

const FIELD_LENS = "/viewfinder?set=field&focal=150";
const LONG_KIT = {
  customFormats: [{ id: "own", name: LONG_NAMES[0], widthMm: 90, heightMm: 60, group: "medium", createdAt: "" }],
  lensSets: [{ id: "long", name: LONG_NAMES[1], formatId: "own", order: 0 }],
  lenses: [{ id: "fish", setId: "long", focalMm: 37.5, kind: "fisheye", label: LONG_NAMES[2], order: 0 }],
};

const VIEW_KIT = {
  lensSets: [{ id: "field", name: "Field kit", formatId: "4x5", order: 0 }],
  lenses: [
    [90, 235],
    [135, 200],
    [150, 214],
    [210, 301],
    [300, 325],
  ].map(([focalMm, circleMm], order) => ({ id: `view-${order}`, setId: "field", focalMm, circleMm, order })),
};
const CALIBRATED = { ...VIEW_KIT, settings: { calibrations: { main: 26 } } };

async function switchAllOn(page, lean) {
  for (const name of ["All lenses", "Mono", "Filter", "Red", "Red filter preview"]) await tap(page, name);
  await page.evaluate((angles) => dispatchEvent(new DeviceOrientationEvent("deviceorientation", angles)), lean);
}

const hold = (page, name) => control(page, name).click({ delay: 800 });

const live = (name, address, stored, act) => ({
  name: `viewfinder-${name}`,
  address,
  stored,
  video: hillsVideo,
  async act(page) {
    await page.getByTestId("frame").waitFor();
    await act?.(page);
  },
});

const calibration = (name, width, distance) => ({
  name: `viewfinder-calibration-${name}`,
  address: "/calibration",
  video: hillsVideo,
  async act(page) {
    await type(page, "Width", width);
    await type(page, "Distance", distance);
    await page.waitForFunction(() => document.querySelector("video")?.currentTime > 0);
    if (width) await tap(page, "Lines closer");
  },
});

module.exports = [
  live("empty", "/viewfinder"),
  live("mono", FIELD_LENS, { ...SAMPLE_KIT, settings: { monoView: true, calibrations: { main: 26 } } }),
  live("portrait-hidden", FIELD_LENS, { ...SAMPLE_KIT, settings: { maskStyle: "hide", portraitFrame: true } }),
  live("all-lenses", "/viewfinder?focal=210", CALIBRATED, (page) => switchAllOn(page, { beta: 90, gamma: 0 })),
  live("all-at-once", "/viewfinder?rise=30&shift=-10", VIEW_KIT, (page) => switchAllOn(page, { beta: 95, gamma: 40 })),
  live("rise", "/viewfinder?focal=150&rise=48", CALIBRATED),
  live("rise-typed", "/viewfinder?focal=150&rise=20", VIEW_KIT, (page) => tap(page, /^Rise 20 mm/)),
  live("filters", "/viewfinder?focal=150", CALIBRATED, async (page) => {
    for (const name of ["Mono", "Filter", "Orange"]) await tap(page, name);
  }),
  live("too-wide", "/viewfinder?format=6x17&focal=150"),
  live("long-names", "/viewfinder?set=long", LONG_KIT),
  live("bad-link", "/viewfinder?format=6x6&focal=wide", SAMPLE_KIT),
  live("no-location", FIELD_LENS, { ...SAMPLE_KIT, settings: { geotag: true } }, async (page) => {
    await tap(page, "Shutter");
    await page.getByText(/^Location unavailable/).waitFor();
  }),
  live("lenses", FIELD_LENS, SAMPLE_KIT, (page) => hold(page, /^Lens:/)),
  live("focal-error", "/viewfinder", {}, async (page) => {
    await hold(page, /^Lens:/);
    await tap(page, "Try another focal length");
    await type(page, "Focal length", "9000");
  }),
  live("sets", FIELD_LENS, SAMPLE_KIT, (page) => tap(page, "Lens sets")),
  live("plain", FIELD_LENS, SAMPLE_KIT, loseGraphics),
  { name: "viewfinder-busy", address: "/viewfinder", act: loseCamera },
  {
    name: "viewfinder-denied",
    address: "/viewfinder",
    permissions: [],
    act: (page) => control(page, "Open settings").waitFor(),
  },
  calibration("empty", "", ""),
  calibration("error", "102", "2"),
  {
    name: "viewfinder-settings",
    address: "/settings",
    stored: { settings: { geotag: true, calibrations: { main: 25.5 } } },
  },
];
