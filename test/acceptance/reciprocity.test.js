import { screen } from "@testing-library/react-native";
import { control, field, keyIn, openApp, pick, restartApp, result, tap, type } from "../support/driveApp";

const stored = {
  filmProfiles: [
    { id: "mine", name: "My HP5", exponent: 1.31, thresholdS: 1 },
    { id: "steep", name: "Paper", exponent: 2, thresholdS: 0.5, note: "Pre-flashed" },
  ],
  settings: { lastFilmProfileId: "mine" },
};

const pickFilm = (query, row) => pick(/^(Film:|Choose a film)/, query, row);

async function correct(text) {
  await type("Metered time", text);
  return result("corrected-time");
}

async function createProfile(name, exponent, threshold) {
  await tap("Enter my own");
  await type("Name", name);
  await type("Exponent", exponent);
  await type("Threshold", threshold);
  await tap("Save");
}

async function deleteProfile(name) {
  await tap(/^Film Profiles/);
  await tap(name);
  await tap("Delete profile");
  await tap("Delete");
  await tap("Back");
}

test("checks 5 and 6: a new profile corrects 10 s, and leaves 0.5 s alone", async () => {
  await openApp();
  await tap(/^Reciprocity/);
  expect(await screen.findByText("Create a film profile")).toBeOnTheScreen();
  await createProfile("HP5", "1.31", "1");
  expect(await correct("10")).toBe("20 s");
  expect(result("added-stops")).toBe("+1");
  expect(screen.queryByText(/no correction/i)).toBeNull();
  expect(screen.getByLabelText("The curve of HP5: 10 s becomes 20 s")).toBeOnTheScreen();
  expect(await correct("0.5")).toBe("0.5 s");
  expect(screen.getByText(/no correction/i)).toBeOnTheScreen();
});

test.each([
  ["a published film", () => tap("HP5 Plus")],
  ["the user's own", () => createProfile("Mine", "1,31", "1 s")],
])("a time carried from Bellows waits for a first profile: %s", async (_, addProfile) => {
  await openApp("/bellows?focal=150&extension=225&time=4");
  await type("Filter", "4");
  await tap("Correct for reciprocity");
  expect(await screen.findByText(/correct your 36 s/)).toBeOnTheScreen();
  await addProfile();
  expect(result("corrected-time")).toBe("1:49");
  expect(screen.getByText("Corrected · 1 min 49 s")).toBeOnTheScreen();
  expect(screen.queryByText("Bellows or a filter?")).toBeNull();
});

test("the first page shows the usual films, and the rest on request", async () => {
  await openApp("/reciprocity");
  await screen.findByText("Velvia 50");
  expect(screen.queryByText("SFX 200")).toBeNull();
  await tap(/^All \d+ films/);
  await tap("SFX 200");
  // 10^1.43, by Ilford's exponent.
  expect(await correct("10")).toBe("27 s");
});

test("the carried time is not the rounded one", async () => {
  await openApp("/bellows?focal=150&extension=200&time=40", { stored });
  expect(result("corrected-time")).toBe("1:11");
  await tap("Correct for reciprocity");
  await pickFilm("paper", /^Paper/);
  // (640 / 9)² is 5057 s, where 71² would be 5041.
  expect(result("corrected-time")).toBe("1:24:17");
});

test("a time is typed once, whichever tool comes first and by whichever way", async () => {
  const devices = await openApp("/reciprocity", { stored });
  await tap("4 s");
  await tap(/^Bellows or a filter/);
  await type("Focal length", "100");
  await type("Bellows extension", "300");
  await tap("Correct for reciprocity");
  expect(result("corrected-time")).toBe("1:49");
  await restartApp("/reciprocity", devices);
  expect(result("corrected-time")).toBe("1:49");
});

test("short times are never shortened, and show what was rounded", async () => {
  await openApp("/reciprocity", { stored });
  expect(await correct("1.3")).toBe("1.3 s");
  expect(screen.getByText("1.41 s before rounding")).toBeOnTheScreen();
  expect(result("added-stops")).toBe("+0");
  await pickFilm("paper", /^Paper/);
  expect(await correct("0.8")).toBe("0.8 s");
});

test("a time out of range, or an answer past the clock, is said in words", async () => {
  await openApp("/reciprocity?profile=steep", { stored });
  expect(await correct("599")).toBe("99:40:01");
  expect(await correct("600")).toBeUndefined();
  expect(screen.getByText("Longer than 99:59:59")).toBeOnTheScreen();
  expect(await correct("36001")).toBeUndefined();
  expect(screen.getByText("Metered time must be between 0.001 and 36,000 s.")).toBeOnTheScreen();
});

test("a published film is saved once, and says when it is extrapolated", async () => {
  const { storage } = await openApp("/reciprocity", { stored });
  await pickFilm("foma 100", /^Fomapan 100/);
  await pickFilm("foma 100", /^Fomapan 100/);
  expect(storage.read("filmProfiles")).toHaveLength(3);
  expect(await correct("100")).toBe("26:40");
  expect(screen.queryByText(/extrapolated/i)).toBeNull();
  expect(await correct("1000")).toBe("8:53:20");
  expect(screen.getByText("Extrapolated · 8 h 53 min 20 s")).toBeOnTheScreen();
});

test("editing a table film keeps its table, and its threshold cannot hide a row", async () => {
  const devices = await openApp("/film-profiles");
  await tap("Fomapan 100 Classic");
  await tap(/^Fomapan 100/);
  await type("Name", "Foma at 50");
  await type("Threshold", "5");
  await tap("Save");
  expect(screen.getByText(/under 1 s, where the table starts/)).toBeOnTheScreen();
  await type("Threshold", "1/4");
  await tap("Save");
  await restartApp("/reciprocity?time=5", devices);
  expect(control("Film: Foma at 50")).toBeOnTheScreen();
  expect(result("corrected-time")).toBe("26 s");
});

test("an edit shows on the way back, and adding a film does not change the one in use", async () => {
  await openApp("/reciprocity?time=100", { stored });
  await tap(/^Film Profiles/);
  await tap(/^My HP5/);
  await type("Exponent", "1.5");
  await tap("Save");
  await pick("Add a published film", "fp4+", /^FP4 Plus/);
  await tap("Back");
  expect(result("corrected-time")).toBe("16:40");
});

test("an exponent out of range is refused, and nothing typed is lost", async () => {
  const { storage } = await openApp("/film-profiles");
  await createProfile("Odd", "2.1", "1");
  expect(screen.getByText("p must be between 1.0 and 2.0.")).toBeOnTheScreen();
  expect(field("Name")).toHaveDisplayValue("Odd");
  expect(storage.read("filmProfiles")).toBeNull();
});

test("a film entered from the picker is chosen, and remembered", async () => {
  const devices = await openApp("/reciprocity?time=4", { stored });
  await tap(/^Film:/);
  await createProfile("Portra", "1.5", "0");
  expect(result("corrected-time")).toBe("8 s");
  await restartApp("/reciprocity", devices);
  expect(control("Film: Portra")).toBeOnTheScreen();
});

test("deleting the film in use empties the picker, even when a link chose it", async () => {
  const { storage } = await openApp("/reciprocity?profile=steep&time=10", { stored });
  await deleteProfile(/^Paper/);
  expect(control("Choose a film")).toBeOnTheScreen();
  expect(result("corrected-time")).toBeUndefined();
  expect(field("Metered time")).toHaveDisplayValue("10");
  expect(storage.read("left.reciprocity").filmId).toBeNull();
});

test("deleting another film keeps the choice, and deleting the last asks for a new one", async () => {
  await openApp("/reciprocity?time=10", { stored });
  await deleteProfile(/^Paper/);
  expect(result("corrected-time")).toBe("20 s");
  await deleteProfile(/^My HP5/);
  expect(screen.getByText("Create a film profile")).toBeOnTheScreen();
});

test("a link to an unknown film gives no answer for another", async () => {
  await openApp("/reciprocity?profile=gone&time=10", { stored });
  expect(screen.getByText(/not on this device/)).toBeOnTheScreen();
  expect(result("corrected-time")).toBeUndefined();
  await pickFilm("my", /^My HP5/);
  expect(result("corrected-time")).toBe("20 s");
});

test("a time from an older link says that it has the bellows in it", async () => {
  await openApp("/reciprocity?time=36&from=bellows", { stored });
  expect(result("corrected-time")).toBe("1:49");
  expect(screen.getByText("That is 36 s, with bellows and any filter.")).toBeOnTheScreen();
  expect(screen.queryByText("Bellows or a filter?")).toBeNull();
});

test("an address uses a published film without saving it, on a fresh install too", async () => {
  const devices = await openApp("/reciprocity?film=velvia-50&time=8");
  const answers = () => ["corrected-time", "aperture-correction"].map(result);
  expect(answers()).toEqual(["12 s", "open 1/2 stop, 7.5M"]);
  expect(screen.getByText(/^Fujifilm’s figure/)).toBeOnTheScreen();
  expect(await correct("16")).toBe("32 s");
  expect(screen.getByText("Add a 12.5M filter")).toBeOnTheScreen();
  expect(screen.queryByText(/not recommended/i)).toBeNull();

  await restartApp("/reciprocity?film=velvia-50&time=8&filter=4", devices);
  expect(result("aperture-correction")).toBe("open 1 stop, 12.5M");
  expect(screen.getByText("Not recommended by Fujifilm past 32 s")).toBeOnTheScreen();
  await restartApp("/reciprocity", devices);
  expect(screen.getByText("Create a film profile")).toBeOnTheScreen();
  expect(devices.storage.read("filmProfiles")).toBeNull();
});

test("an unknown film in an address is said so, with no profiles too", async () => {
  await openApp("/reciprocity?film=kodachrome&time=8");
  expect(screen.getByText(/not on this device/)).toBeOnTheScreen();
});

test("the first film is searched for, and a copy says whose figure it has", async () => {
  const devices = await openApp("/reciprocity?time=10");
  await type("Search", "kodak portra");
  expect(screen.queryByText("HP5 Plus")).toBeNull();
  await tap("Portra 160");
  await restartApp("/reciprocity", devices);
  expect(result("corrected-time")).toBe("22 s");
  expect(screen.getByText(/^Community estimate/)).toBeOnTheScreen();
  expect(screen.getByText("Kodak gives no figure past 1 s.")).toBeOnTheScreen();
});

test("where nobody gives a figure there is none, until the user has their own", async () => {
  await openApp("/reciprocity?time=120");
  await type("Search", "e100");
  await tap("Ektachrome E100");
  async function edit(label, text) {
    await tap(/^Film Profiles/);
    await tap(/^Ektachrome/);
    await type(label, text);
    await tap("Save");
    await tap("Back");
  }
  await edit("Note", "Frozen");
  expect(result("corrected-time")).toBeUndefined();
  expect(screen.queryByText(/no correction/i)).toBeNull();
  expect(screen.getByText("Nobody gives a figure past 10 s")).toBeOnTheScreen();
  expect(screen.getByText("Add a 10R filter")).toBeOnTheScreen();
  await edit("Exponent", "1.1");
  expect(result("corrected-time")).toBe("3:14");
});

test("Bond's test is offered beside Kodak's figure, each a tap from the other", async () => {
  await openApp("/reciprocity?film=tri-x-400&time=10");
  expect(screen.getByText("Develop 20% less")).toBeOnTheScreen();
  await tap(/^Bond’s published test/);
  expect(result("corrected-time")).toBe("17 s");
  expect(screen.queryByText(/^Develop \d/)).toBeNull();
  await tap(/^Kodak’s figure/);
  expect(result("corrected-time")).toBe("50 s");
});

test("an own film named HP5 Plus hides nothing, and no two films share a name", async () => {
  const { storage } = await openApp("/reciprocity?time=10");
  await createProfile("HP5 Plus", "2", "1");
  await pickFilm("hp5", /^Ilford’s figure/);
  expect(result("corrected-time")).toBe("20 s");
  await tap(/^Film:/);
  await createProfile("hp5  plus", "1.5", "1");
  expect(screen.getByText("Another film has this name.")).toBeOnTheScreen();
  expect(storage.read("filmProfiles").map(({ name }) => name)).toEqual(["HP5 Plus", "HP5 Plus 2"]);
});

test("the form shows a threshold's jump and offers a table, whose rows must rise", async () => {
  const devices = await openApp("/reciprocity?time=4min");
  await tap("Enter my own");
  await type("Name", "Slow");
  await keyIn("Exponent", "p=1,31");
  await keyIn("Threshold", "2 min");
  expect(screen.getByText("The time jumps from 2:00 to 8:55")).toBeOnTheScreen();
  await tap("Use a table");
  await tap("Save");
  expect(screen.getByText("A metered time is needed.")).toBeOnTheScreen();

  await keyIn("Metered 1", "4:00");
  await keyIn("Corrected 1", "3m");
  await tap("Add a row");
  await type("Metered 4", "200");
  for (const fault of [/longer than the metered time/, /longer than the 4 min above/, /corrected time is needed/])
    expect(screen.getByText(fault)).toBeOnTheScreen();
  await type("Corrected 1", "5 min");
  await type("Metered 4", "480");
  await type("Corrected 4", "720");
  await tap("Save");
  await restartApp("/reciprocity", devices);
  expect(result("corrected-time")).toBe("5:00");
  expect([await correct("121"), await correct("8 min")]).toEqual(["2:01", "12:00"]);
});

test.each([
  ["Metered time", { "1/2": "0.5 s", "0,5": "0.5 s", "1:40": "6:57", "2 min": "8:49", "1'40": "6:57" }],
  ["Filter", { "ND 0.9": "15 s", ND8: "15 s", "+3": "15 s", "3 stops": "15 s", "10x": "20 s" }],
])("each spelling of %s can be keyed in", async (label, times) => {
  await openApp("/reciprocity?time=1", { stored });
  for (const [text, time] of Object.entries(times)) {
    await keyIn(label, text);
    expect([text, result("corrected-time")]).toEqual([text, time]);
  }
});
