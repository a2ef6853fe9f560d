const { pick, tap, field } = require("../../browser/drive");
const { fullDarkroom, SAMPLE_DARKROOM } = require("../../darkroomData");
const { LONG_NAMES } = require("../../sampleData");

const address = "/developer";
const stored = SAMPLE_DARKROOM;
const LONG = { recipes: fullDarkroom(12).recipes.map((recipe, index) => ({ ...recipe, name: LONG_NAMES[index % 4] })) };

const scrollTo = (name) => (page) =>
  page.getByRole("heading", { name }).evaluate((heading) => heading.parentElement.parentElement.scrollIntoView());
const showMeasures = scrollTo("Measure it out");
const showRecipes = scrollTo("Recipes");

async function overloadHc110(page) {
  await pick(page, /^Choose a developer/, "hc110 1+63", /^HC-110/);
  await page.getByRole("button", { name: "Use 576 ml" }).scrollIntoViewIfNeeded();
}

async function keyInDilution(page) {
  await field(page, "Water").clear();
  await field(page, "Water").pressSequentially("1+2+100");
}

module.exports = [
  { name: "developer-first-visit", address },
  { name: "developer-pyro", address: `${address}?volume=1000&a=1&b=2&water=100`, act: showMeasures },
  { name: "developer-syringe", address: `${address}?volume=300&a=1&water=500`, act: showMeasures },
  { name: "developer-two-syringes", address: `${address}?volume=40&a=1&b=2&water=100`, act: showMeasures },
  { name: "developer-largest", address: `${address}?volume=10 l&a=1&b=1&water=1`, act: showMeasures },
  { name: "developer-no-concentrate", address: `${address}?a=0&water=100` },
  { name: "developer-error", address: `${address}?volume=16 oz&a=x&water=1/50` },
  { name: "developer-whole-dilution", address, act: keyInDilution },
  {
    name: "developer-ounces",
    address: `${address}?volume=1 US gal&a=1&b=2&water=100`,
    act: (page) => pick(page, /^Volume unit/, "us oz", /^US fluid ounces/),
  },
  { name: "developer-units", address, act: (page) => tap(page, /^Volume unit/) },
  { name: "developer-load", address: `${address}?volume=475&load=6&size=4x5`, act: overloadHc110 },
  {
    name: "developer-update",
    address,
    stored: LONG,
    act: (page) => tap(page, /262 ml/).then(() => tap(page, "300 ml")),
  },
  { name: "developer-dilutions", address, act: (page) => tap(page, /^Choose a developer/) },
  { name: "developer-save", address, act: (page) => tap(page, "Save as a recipe") },
  { name: "developer-recipes", address, stored, act: (page) => tap(page, /^Tri-X/).then(() => showRecipes(page)) },
  { name: "developer-long-names", address, stored: { ...fullDarkroom(12), ...LONG }, act: showRecipes },
  { name: "developer-find", address, stored: LONG, act: (page) => tap(page, "Find a recipe") },
  { name: "developer-edit", address, stored, act: (page) => tap(page, "Edit Rodinal stand") },
  {
    name: "developer-delete",
    address,
    stored: LONG,
    act: (page) => tap(page, `Edit ${LONG_NAMES[0]}`).then(() => tap(page, "Delete recipe")),
  },
];
