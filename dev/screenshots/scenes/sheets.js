const { pick, tap, type } = require("../../browser/drive");
const { SAMPLE_DARKROOM } = require("../../darkroomData");
const { LONG_NAMES, SAMPLE_KIT } = require("../../sampleData");
const { SAMPLE_SHEETS } = require("../../sampleSheets");

const stored = { ...SAMPLE_KIT, ...SAMPLE_DARKROOM, sheets: SAMPLE_SHEETS, storageVersion: 2 };
const EXPOSURE = "/reciprocity?film=hp5-plus&time=9&filter=4";

const [, , mill] = SAMPLE_SHEETS;
const AWKWARD = [
  { ...mill, film: LONG_NAMES[0], holder: "Grafmatic 2/6", note: LONG_NAMES[2].repeat(3), advice: "Develop 20% less" },
  { id: "roll", notedAt: mill.notedAt, size: "120" },
];

const scene = (name, address, act) => ({ name: `sheets-${name}`, address, stored, act });

async function adjust(page) {
  await page.getByRole("button", { name: "Develop", exact: true }).first().click();
  await type(page, "Base time", "10:00");
}

async function mix(page) {
  await adjust(page);
  await type(page, "Temperature", "23");
  await tap(page, "Mix the developer");
}

async function runOut(page) {
  await tap(page, "Start");
  await page.clock.setFixedTime(Date.now() + 25 * 60000);
  await page.getByRole("button", { name: "Done" }).waitFor();
}

async function develop(page) {
  await mix(page);
  await tap(page, "Start timer");
  await tap(page, "Between steps, wait for: 10 s");
  await runOut(page);
}

module.exports = [
  scene("home", "/", (page) => page.getByRole("button", { name: /^Sheets/ }).scrollIntoViewIfNeeded()),
  { name: "sheets-empty", address: "/sheets" },
  scene("waiting", "/sheets"),
  scene("developed", "/sheets", async (page) => {
    await tap(page, "Developed");
    await type(page, "Search", "fp4");
  }),
  { name: "sheets-long", address: "/sheets", stored: { sheets: AWKWARD } },
  scene("note", EXPOSURE, (page) => tap(page, "Note this sheet")),
  scene("note-exposed", "/sheets", async (page) => {
    await tap(page, "Note a sheet");
    await pick(page, /^Film:/, "Wet plate", /^Use/);
    await type(page, "Holder", "3 a");
  }),
  scene("edit", "/sheets", async (page) => {
    await tap(page, "Developed");
    await tap(page, /Lock gates/);
  }),
  scene("timed", EXPOSURE, async (page) => {
    await tap(page, "Start timer");
    await runOut(page);
  }),
  scene("adjust", "/sheets", adjust),
  scene("mix", "/sheets", mix),
  scene("tank", "/sheets", async (page) => {
    await mix(page);
    await tap(page, /Developing 2 sheets/);
    await tap(page, /^3B/);
  }),
  scene("rinsed", "/sheets", develop),
  scene("unmarked", "/sheets", async (page) => {
    await develop(page);
    await page.goto("/sheets");
    await page.getByRole("button", { name: /^Mark/ }).waitFor();
  }),
];
