import { screen } from "@testing-library/react-native";
import { control, field, openApp, pick, restartApp, result, tap, type } from "../support/driveApp";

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

test("going back from Bellows offers its newest answer in place of the bare reading", async () => {
  await openApp("/reciprocity?time=4", { stored });
  await tap(/^Bellows or a filter/);
  await type("Focal length", "100");
  await type("Bellows extension", "300");
  await tap("Back");
  await tap("Use 36 s from Bellows");
  expect(result("corrected-time")).toBe("1:49");
  expect(screen.queryByText(/from Bellows/)).toBeNull();
});

test("short times are never shortened, and show what was rounded", async () => {
  await openApp("/reciprocity", { stored });
  expect(await correct("1.3")).toBe("1.3 s");
  expect(screen.getByText("1.41 s before rounding")).toBeOnTheScreen();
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
  expect(screen.getByText(/between 0 and 1 s, where the table starts/)).toBeOnTheScreen();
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
