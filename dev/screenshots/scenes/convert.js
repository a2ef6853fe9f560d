const { control, pick, tap, type } = require("../../browser/drive");
const { SAMPLE_KIT } = require("../../sampleData");
const { SAMPLE_OUTFIT } = require("../../sampleOutfit");

const FIELD_LENS = "/conversion?format=4x5&focal=150";

const pickPentax = (page) => pick(page, /^Format or camera/, "pentax 67", /^Pentax 67/);
const pickWista = (page) => pick(page, /^Format or camera/, "wista", /^Wista 45DX/);

const bringUp = (page, title) =>
  control(page, title).evaluate((row) => row.parentElement.parentElement.scrollIntoView());

const unfold = (page, title) => tap(page, title).then(() => bringUp(page, title));

module.exports = [
  { name: "home-empty", address: "/" },
  {
    name: "home",
    address: "/",
    stored: { ...SAMPLE_KIT, settings: { lastConversion: { formatId: "4x5", focalMm: 150, unit: "mm" } } },
  },
  { name: "convert", address: FIELD_LENS },
  { name: "convert-error", address: "/conversion?format=6x17&focal=1,000" },
  { name: "convert-unknown-format", address: "/conversion?format=9x99" },
  { name: "convert-picker", address: FIELD_LENS, act: (page) => tap(page, /^Format or camera/) },
  {
    name: "convert-roll-camera",
    address: FIELD_LENS,
    act: (page) => pickPentax(page).then(() => tap(page, /^105 mm/)),
  },
  {
    name: "convert-zoom",
    address: FIELD_LENS,
    act: (page) =>
      pickPentax(page)
        .then(() => tap(page, /^90–180 mm/))
        .then(() => tap(page, /^Long side/)),
  },
  { name: "convert-fisheye", address: FIELD_LENS, act: (page) => pickPentax(page).then(() => tap(page, /Fisheye/)) },
  {
    name: "convert-view-lenses",
    address: FIELD_LENS,
    act: (page) => pickWista(page).then(() => tap(page, /^Choose a lens/)),
  },
  {
    name: "convert-close-focus",
    address: FIELD_LENS,
    act: (page) => unfold(page, "Aperture and close focus").then(() => type(page, "Bellows extension", "225")),
  },
  { name: "convert-scene", address: FIELD_LENS, act: (page) => unfold(page, "What it takes in") },
  {
    name: "convert-coverage",
    address: FIELD_LENS,
    async act(page) {
      await pickWista(page);
      await pick(page, /^Choose a lens/, "sironar-s 150", /Sironar-S/);
      await unfold(page, "Coverage and movements");
    },
  },
  {
    name: "convert-set",
    address: "/conversion",
    stored: SAMPLE_OUTFIT,
    act: (page) => pick(page, /^Format or camera/, "field kit", /^Field kit/).then(() => tap(page, "6×12")),
  },
  {
    name: "convert-print",
    address: "/conversion?format=6x6&focal=80&shape=5:4",
    act: (page) => page.getByText("How the frames compare").evaluate((title) => title.scrollIntoView()),
  },
  {
    name: "convert-depth",
    address: `${FIELD_LENS}&aperture=22&distance=5000&spread=4`,
    act: (page) => bringUp(page, "Depth of field"),
  },
  { name: "convert-formulas", address: FIELD_LENS, act: (page) => tap(page, "How this is worked out") },
];
