const { control, pick, tap, type } = require("../../browser/drive");
const { SAMPLE_KIT } = require("../../sampleData");

const FIELD_LENS = "/conversion?format=4x5&focal=150";

const pickPentax = (page) => pick(page, /^Format or camera/, "pentax 67", /^Pentax 67/);
const pickWista = (page) => pick(page, /^Format or camera/, "wista", /^Wista 45DX/);

async function unfold(page, title) {
  await tap(page, title);
  await control(page, title).evaluate((row) => row.parentElement.parentElement.scrollIntoView());
}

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
  { name: "convert-formulas", address: FIELD_LENS, act: (page) => tap(page, "How this is worked out") },
];
