const { control, tap, type } = require("../../browser/drive");
const { pressShutter } = require("../../browser/driveCamera");
const { actAsPhone } = require("../../browser/phoneBrowser");
const { hillsVideo } = require("../../browser/videos");

const unshared = (name, address, act) => ({
  name: `capture-${name}`,
  address,
  video: hillsVideo,
  async act(page) {
    await actAsPhone(page);
    await page.reload();
    await pressShutter(page, 2);
    await control(page, "Save 2 photos").waitFor();
    await act?.(page);
  },
});

module.exports = [
  unshared("unshared", "/viewfinder"),
  unshared("unshared-negatives", "/negative"),
  unshared("discard", "/viewfinder", (page) => tap(page, "Discard 2 photos")),
  {
    name: "capture-lost",
    address: "/",
    stored: { storageVersion: "2", phone: { pendingPhotos: ["a", "b"].map((id) => ({ id, launch: "last" })) } },
    act: (page) => page.getByText(/^2 photos were lost/).waitFor(),
  },
  {
    name: "capture-location-refused",
    address: "/settings",
    async act(page) {
      await tap(page, "Geotagging");
      await control(page, "Ask again").waitFor();
    },
  },
  {
    name: "capture-calibrated",
    address: "/calibration",
    video: hillsVideo,
    async act(page) {
      await type(page, "Width", "110");
      await type(page, "Distance", "200");
      await tap(page, "Lines closer");
      await page.getByText(/^The camera sees/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "capture-settings-steps",
    address: "/viewfinder",
    permissions: [],
    act: (page) => tap(page, "Open settings"),
  },
];
