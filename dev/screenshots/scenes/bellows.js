const { control, pick, tap, type } = require("../../browser/drive");
const { LONG_NAMES, SAMPLE_KIT } = require("../../sampleData");

const CLOSE_UP = "/bellows?focal=150&extension=225&time=4";

const TELEPHOTO = {
  lensSets: [{ id: "long", name: LONG_NAMES[2], formatId: "4x5", order: 0 }],
  lenses: [
    { id: "tele", setId: "long", focalMm: 360, label: LONG_NAMES[0], kind: "telephoto", flangeMm: 261, order: 0 },
  ],
};

async function addFilter(page, text) {
  await type(page, "Filter", text);
  await control(page, "Correct for reciprocity").evaluate((button) => button.scrollIntoView());
}

module.exports = [
  { name: "bellows-empty", address: "/bellows" },
  {
    name: "bellows",
    address: CLOSE_UP,
    stored: SAMPLE_KIT,
    act: (page) => pick(page, /^Choose a lens/, "150", /^150 mm/),
  },
  { name: "bellows-filter", address: CLOSE_UP, act: (page) => addFilter(page, "3 stops") },
  { name: "bellows-density", address: "/bellows?time=1/15", act: (page) => addFilter(page, "3.0") },
  { name: "bellows-added", address: "/bellows?focal=135&added=50&time=1/8" },
  {
    name: "bellows-subject-beyond-camera",
    address: "/bellows?time=2",
    stored: { ...SAMPLE_KIT, lensSets: [{ ...SAMPLE_KIT.lensSets[0], cameraId: "wista-45dx" }] },
    async act(page) {
      await pick(page, /^Choose a lens/, "150", /^150 mm/);
      await tap(page, "Tubes or a ratio?");
      await tap(page, "Subject");
      await type(page, "Subject width", "80");
    },
  },
  { name: "bellows-too-short", address: "/bellows?focal=210&extension=180&time=1" },
  {
    name: "bellows-shutter",
    address: "/bellows?focal=90&extension=310&time=1/125",
    act: (page) => addFilter(page, ""),
  },
  { name: "bellows-errors", address: "/bellows?focal=1,000&extension=9000&time=1:75" },
  { name: "bellows-too-long", address: "/bellows?focal=20&extension=2000&time=60" },
  { name: "bellows-lenses", address: CLOSE_UP, stored: SAMPLE_KIT, act: (page) => tap(page, /^Choose a lens/) },
  {
    name: "bellows-telephoto-long-names",
    address: "/bellows?added=40&time=1/60",
    stored: TELEPHOTO,
    act: (page) => pick(page, /^Choose a lens/, "360", /^360 mm/),
  },
];
