import { screen } from "@testing-library/react-native";
import { control, field, keyIn, openApp, pick, restartApp, result, tap, type } from "../support/driveApp";

const LABELS = ["Focal length", "Bellows extension", "Metered time", "Filter"];
const NO_ANSWER = [undefined, undefined, undefined];
const KIT = {
  lensSets: [
    { id: "kit", name: "Field kit", formatId: "4x5", ownCamera: { name: "Wista", maxDrawMm: 300 }, order: 0 },
    { id: "roll", name: "Pentax", formatId: "6x7", cameraId: "pentax-67", order: 1 },
  ],
  lenses: [
    { focalMm: 150, label: "Sironar", flangeMm: 142 },
    { focalMm: 360, label: "Nikkor-T", kind: "telephoto", flangeMm: 261 },
    { focalMm: 100, zoomMaxMm: 200 },
    { focalMm: 55, label: "Takumar", setId: "roll" },
    { focalMm: 45, label: "Retrofocus", setId: "roll", pupilRatio: 2 },
  ].map((lens, order) => ({ setId: "kit", ...lens, id: `lens${order}`, order })),
};

const answer = () => ["exposure-factor", "stops", "corrected-time"].map(result);
const typed = () => LABELS.map((label) => field(label).props.value);

async function enter(...texts) {
  for (const [index, text] of texts.entries()) await type(LABELS[index], text);
}

test("check 1: 150 mm at 225 mm for 1 s", async () => {
  await openApp();
  await tap(/^Bellows Extension/);
  await enter("150", "225");
  expect(answer()).toEqual(["×2.25", "+1 1/3", undefined]);
  await type("Metered time", "1");
  expect(answer()).toEqual(["×2.25", "+1 1/3", "2.25 s"]);
  expect(screen.getByText("1.17 stops")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bellows drawn out to 225 mm · 0.5× life size")).toBeOnTheScreen();
});

test("check 2: short bellows give the message, a line on telephotos, and no result", async () => {
  await openApp("/bellows");
  await enter("210", "180", "1");
  expect(screen.getByText("Extension shorter than focal length")).toBeOnTheScreen();
  expect(screen.getByText(/a true telephoto, give the added length/)).toBeOnTheScreen();
  expect(answer()).toEqual(NO_ANSWER);
  expect(control("Correct for reciprocity")).toBeDisabled();
});

test("a 5 in lens at 6 in, by a typed unit and by the switch", async () => {
  await openApp("/bellows");
  await enter("5 in", "6", "10");
  await tap("in");
  expect(answer()).toEqual(["×1.44", "+2/3", "14.4 s"]);
  expect(screen.getByText("0.53 stop")).toBeOnTheScreen();
  expect(screen.getByText("That is 127 mm.")).toBeOnTheScreen();
});

test.each([
  ["0,5", "That is 0.5 s, or 1/2 s.", "1.13 s", "Corrected time"],
  ["1/125", "That is 0.008 s, or 1/125 s.", "0.018 s", "Corrected · 1/56 s"],
  ["1/100", "That is 0.01 s, or 1/100 s.", "0.0225 s", "Nearest speed: 1/60, open 1/3 stop"],
  ["90", "That is 1 min 30 s.", "3:23", "Corrected · 3 min 23 s"],
  ["1:30", "That is 1 min 30 s.", "3:23", "Corrected · 3 min 23 s"],
  ["2 min", "That is 2 min.", "4:30", "Corrected · 4 min 30 s"],
])("a time of %s is echoed and corrected", async (text, echo, corrected, restated) => {
  await openApp("/bellows?focal=150&extension=225");
  await type("Metered time", text);
  expect(screen.getByText(echo)).toBeOnTheScreen();
  expect(result("corrected-time")).toBe(corrected);
  expect(screen.getByText(restated)).toBeOnTheScreen();
});

test.each([
  ["Focal length", "0", /between 1 and 2000 mm/],
  ["Bellows extension", "2001", /between 1 and 2000 mm/],
  ["Metered time", "1:75", /Seconds must be under 60/],
  ["Metered time", "0", /between 0.001 and 36,000 s/],
  ["Filter", "0.5", /between 1 and 1,000,000/],
])("%s of %s gets a message and leaves no time", async (label, text, message) => {
  await openApp("/bellows?focal=150&extension=225&time=1");
  await type(label, text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(result("corrected-time")).toBeUndefined();
});

test("an address is validated like typing", async () => {
  await openApp("/bellows?focal=abc&extension=225&time=1&time=2");
  expect(screen.getAllByText(/not a number/)).toHaveLength(2);
  expect(answer()).toEqual(NO_ANSWER);
});

test("a time beyond Reciprocity, or beyond the clock, says so", async () => {
  await openApp("/bellows?focal=100&extension=200&time=3h");
  expect(result("corrected-time")).toBe("12:00:00");
  expect(control("Correct for reciprocity")).toBeDisabled();
  expect(screen.getByText(/up to 10 hours/)).toBeOnTheScreen();
  await type("Filter", "10");
  expect(result("corrected-time")).toBeUndefined();
  expect(screen.getByText("Longer than 99:59:59")).toBeOnTheScreen();
});

test("a filter counts the same as a factor or in stops", async () => {
  await openApp("/bellows");
  await enter("150", "225", "4", "4");
  expect(answer()).toEqual(["×9", "+3 1/3", "36 s"]);
  await type("Filter", "2");
  await tap("stops");
  expect(screen.getByText("4 s × 4 × 2.25 = 36 s")).toBeOnTheScreen();
  expect(screen.getByText("With filter")).toBeOnTheScreen();
});

test("saved lenses fill the focal length, and a zoom offers both ends", async () => {
  await openApp("/bellows?extension=300", { stored: KIT });
  await pick(/^Choose a lens/, "sironar", /^150 mm/);
  expect(result("exposure-factor")).toBe("×4");
  await pick(/^Sironar/, "200", /^200 mm/);
  expect(result("exposure-factor")).toBe("×2.25");
});

test("a saved telephoto starts on added, and its total is to its board, until a focal length is typed", async () => {
  const devices = await openApp("/bellows?extension=351", { stored: KIT });
  await pick(/^Choose a lens/, "nikkor", /^360 mm/);
  expect(control("Added")).toBeChecked();
  await tap("Total");
  await restartApp("/bellows", devices);
  // 90 mm past infinity: (450 / 360)².
  expect(result("exposure-factor")).toBe("×1.56");
  await type("Focal length", "360");
  expect(screen.getByText("Extension shorter than focal length")).toBeOnTheScreen();
});

test("with no saved lenses, the quick-fill leads to Lens Sets", async () => {
  await openApp("/bellows");
  await tap(/^Add your lenses/);
  expect(await screen.findByText("No lens sets yet")).toBeOnTheScreen();
});

test("a shot outlives a restart, but after half an hour only its lens is left", async () => {
  const devices = await openApp("/bellows");
  await enter("150", "225", "1/8", "4");
  await restartApp("/bellows", devices);
  expect(typed()).toEqual(["150", "225", "1/8", "4"]);

  devices.clock.advance(31 * 60 * 1000);
  await restartApp("/bellows", devices);
  expect(typed()).toEqual(["150", "", "", ""]);
});

test("lengths from Convert are millimetres whatever the switch says, and start a new shot", async () => {
  const devices = await openApp("/bellows");
  await enter("90", "6", "2", "8");
  await tap("in");
  await restartApp("/conversion?format=4x5&focal=150", devices);
  await tap("Aperture and close focus");
  await type("Bellows extension", "225");
  await tap("Work out the exposure");
  expect(typed()).toEqual(["150", "8.86", "", ""]);
  expect(result("exposure-factor")).toBe("×2.25");
});

test.each([
  ["focal=50&added=50", "×4", "2 stops"],
  ["focal=135&added=50", "×1.88", "0.91 stop"],
  ["focal=110&added=127", "×4.64", "2.21 stops"],
  ["magnification=0.5", "×2.25", "1.17 stops"],
  ["magnification=1:2&filter=2", "×4.5", "2.17 stops"],
  ["filter=ND%200.9", "×8", "3 stops"],
])("/bellows?%s is %s", async (query, factor, stops) => {
  await openApp(`/bellows?${query}`);
  expect(result("exposure-factor")).toBe(factor);
  expect(screen.getByText(stops)).toBeOnTheScreen();
});

test.each([
  ["Focal length", "extension=300", { "15 cm": "×4", "f=100": "×9", "150/5.6": "×4" }],
  ["Bellows extension", "focal=127", { "25,4 cm": "×4", '7 1/2"': "×2.25" }],
  ["Added extension", "focal=127&added=1", { "63,5": "×2.25", "5 in": "×4", 0: "×1" }],
  ["Magnification", "magnification=1", { "1:2": "×2.25", "2x": "×9", "100%": "×4", "0,5": "×2.25" }],
  ["Filter", "time=1", { "ND 0.9": "×8", ND8: "×8", ND1000: "×1024", "+2": "×4", "1 stop": "×2", "2,5x": "×2.5" }],
])("each spelling of %s can be keyed in", async (label, query, factors) => {
  await openApp(`/bellows?${query}`);
  for (const [text, factor] of Object.entries(factors)) {
    await keyIn(label, text);
    expect([text, result("exposure-factor")]).toEqual([text, factor]);
  }
});

test("a filter works alone, filters stack, and 3.0 is asked about", async () => {
  await openApp("/bellows?time=1");
  expect(screen.getByText("Add bellows or a filter")).toBeOnTheScreen();
  await tap("Yellow");
  expect(answer()).toEqual(["×2", "+1", "2 s"]);
  await keyIn("Filter", "3.0");
  expect(answer()).toEqual(NO_ANSWER);
  expect(control("Use ×3")).toBeOnTheScreen();
  await tap("Use ND 3.0 (10 stops)");
  expect(answer()).toEqual(["×2048", "+11", "34:08"]);
});

test("a roll-film camera's lens starts on added, and a view lens on the total", async () => {
  await openApp("/bellows?extension=120", { stored: KIT });
  expect(screen.getByText("Needs a focal length")).toBeOnTheScreen();
  await pick(/^Choose a lens/, "takumar", /^55 mm/);
  expect(answer()).toEqual(NO_ANSWER);
  await type("Added extension", "45");
  expect(result("exposure-factor")).toBe("×3.31");
  await pick(/^Takumar/, "retrofocus", /^45 mm/);
  // Life size through a pupil ratio of 2: (1 + 1/2)².
  expect(result("exposure-factor")).toBe("×2.25");
  await pick(/^Retrofocus/, "sironar", /^150 mm/);
  expect(screen.getByText("Extension shorter than focal length")).toBeOnTheScreen();
});

test("an address takes nothing from a remembered lens, filter or switch", async () => {
  const devices = await openApp("/bellows?magnification=1", { stored: KIT });
  await pick(/^Choose a lens/, "retrofocus", /^45 mm/);
  await tap("Red");
  await tap("stops");
  expect(result("exposure-factor")).toBe("×18");
  await restartApp("/bellows?time=1&filter=3", devices);
  expect(result("exposure-factor")).toBe("×3");
  await restartApp("/bellows?magnification=1", devices);
  expect(result("exposure-factor")).toBe("×4");
});

test("a subject's width is held against the film's, or against a width on the glass", async () => {
  await openApp("/bellows", { stored: KIT });
  await tap("Tubes or a ratio?");
  await tap("Subject");
  await keyIn("Subject width", "24 cm");
  expect(result("exposure-factor")).toBe("×2.25");
  await pick(/^Choose a lens/, "takumar", /^55 mm/);
  expect(field("Width on the film")).toHaveDisplayValue("70");
  await keyIn("Width on the film", "6 cm");
  expect(result("exposure-factor")).toBe("×1.56");
});

test("a draw that the set's camera lacks is said, and still worked out", async () => {
  await openApp("/bellows?magnification=1", { stored: KIT });
  await pick(/^Choose a lens/, "sironar", /^150 mm/);
  expect(screen.queryByText(/cannot draw/)).toBeNull();
  await type("Magnification", "2:1");
  expect(screen.getByText("Wista cannot draw that far")).toBeOnTheScreen();
  expect(screen.getByText("This needs about 442 mm, and its bellows reach about 300 mm.")).toBeOnTheScreen();
  expect(result("exposure-factor")).toBe("×9");
});

test("refused text and the measure come back as they were left", async () => {
  const devices = await openApp("/bellows");
  await enter("15o", "8 1/", "1:7", "ND");
  await tap("Tubes or a ratio?");
  await tap("Ratio");
  await type("Magnification", "1:");
  await restartApp("/bellows", devices);
  expect(field("Magnification")).toHaveDisplayValue("1:");
  await tap("Total");
  expect(typed()).toEqual(["15o", "8 1/", "1:7", "ND"]);
});
