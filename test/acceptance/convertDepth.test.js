import { screen } from "@testing-library/react-native";
import { field, keyIn, openApp, pick, restartApp, result, tap, type } from "../support/driveApp";

const FIELD_LENS = "/conversion?format=4x5&focal=150";

test("aperture and close focus", async () => {
  await openApp(FIELD_LENS);
  await tap("Aperture and close focus");
  await type("Aperture", "F/22");
  expect(result("equivalent-aperture")).toBe("f/6.2");
  await type("Bellows extension", "225");
  expect(result("close-equivalent")).toBe("64 mm");
  await type("Bellows extension", "140");
  expect(screen.getByText("Extension shorter than focal length")).toBeOnTheScreen();
  expect(result("close-equivalent")).toBeUndefined();
});

test("what it takes in, in metres and feet", async () => {
  await openApp(FIELD_LENS);
  await tap("What it takes in");
  expect(result("scene-size")).toBe("7.9 × 6.2 m");
  await type("Distance", "10 m");
  await tap("ft");
  expect(result("scene-size")).toBe("25.9 × 20.5 ft");
  await type("Distance", "10 cm");
  expect(screen.getByText(/cannot focus/)).toBeOnTheScreen();
  expect(result("scene-size")).toBeUndefined();
});

test.each([
  ["sironar-s 150", ["Covers 4×5", "about 51 mm", "The bellows reach"]],
  ["fujinon-t 400", ["Covers 4×5", "The bellows reach"]],
  ["nikkor-m 450", ["Covers 4×5", "The bellows are too short"]],
  ["apo-grandagon 35", ["Does not cover 4×5"]],
  ["tele-xenar 500", ["Covers 4×5", "Bellows reach unknown"]],
])("%s on a Wista with 300 mm of bellows", async (query, verdicts) => {
  await openApp("/conversion?format=4x5&camera=wista-45dx");
  await pick(/^Choose a lens/, query, /^\d+ mm .* f\//);
  await tap("Coverage and movements");
  verdicts.forEach((verdict) => expect(screen.getAllByText(verdict).at(-1)).toBeOnTheScreen());
});

test("lenses that fit are listed first, and none is hidden", async () => {
  await openApp("/conversion?format=4x5&camera=wista-45dx");
  await tap(/^Choose a lens/);
  await type("Search", "apo-ronar");
  const focals = screen.getAllByText(/Apo-Ronar/).map(({ props }) => props.children.split(" ")[0]);
  expect(focals).toEqual(["240", "300", "360", "420", "480", "600", "1000", "150"]);
});

test("the formulas sheet names the sizes used", async () => {
  await openApp("/conversion?format=6x7&camera=pentax-67");
  await tap("How this is worked out");
  expect(screen.getByText(/Pentax 67 is 70 × 55 mm, with a diagonal of 89 mm/)).toBeOnTheScreen();
});

test("one tap carries a close focus to Bellows, with a telephoto's optical extension", async () => {
  await openApp("/conversion?format=4x5&camera=wista-45dx");
  await pick(/^Choose a lens/, "fujinon-t 400", /Fujinon-T/);
  await tap("Aperture and close focus");
  await type("Bellows extension", "300");
  await tap("Work out the exposure");
  // 40 mm past its 260 mm flange distance: (440 ÷ 400)².
  expect(result("exposure-factor")).toBe("×1.21");
});

test.each([
  [
    "Aperture and close focus",
    "Aperture",
    "equivalent-aperture",
    { "16 1/2": "f/5.4", "f.8": "f/2.3", "5,6": "f/1.6" },
  ],
  ["Aperture and close focus", "Bellows extension", "close-equivalent", { "22,5 cm": "64 mm", "8 7/8 in": "64 mm" }],
  ["Stop from focus spread", "Focus spread", "spread-stop", { "0,5": "f/14", "1/8 in": "f/35" }],
  ["What it takes in", "Distance", "scene-size", { "5' 6\"": "1.2 × 1 m", "30 ft": "7.2 × 5.7 m" }],
])("in %s, each spelling of %s can be keyed in", async (panel, label, testID, answers) => {
  await openApp(FIELD_LENS);
  await tap(panel);
  for (const [text, answer] of Object.entries(answers)) {
    await keyIn(label, text);
    expect(result(testID)).toBe(answer);
  }
});

test("a panel keeps its text when folded or left, and its unit follows the focal length's", async () => {
  const devices = await openApp(FIELD_LENS);
  await tap("Aperture and close focus");
  await type("Aperture", "45x");
  await type("Bellows extension", "225");
  await tap("Aperture and close focus");
  await tap("in");
  await restartApp("/conversion", devices);
  await tap("Aperture and close focus");
  expect(field("Aperture")).toHaveDisplayValue("45x");
  expect(field("Bellows extension")).toHaveDisplayValue("8.86");
  expect(result("close-equivalent")).toBe("64 mm");
});

const depth = () => ["near-limit", "far-limit", "hyperfocal"].map(result);

test("an address unfolds the depth of field", async () => {
  await openApp(`${FIELD_LENS}&aperture=22&distance=5000`);
  expect(depth()).toEqual(["3.37 m", "9.69 m", "10.2 m"]);
  await type("Distance", "20");
  expect(depth()).toEqual(["6.71 m", "∞", "10.2 m"]);
  await type("Distance", "10 cm");
  expect(depth()).toEqual([undefined, undefined, "10.2 m"]);
});

test.each([
  ["5000", ["11.1 ft", "31.8 ft", "33.4 ft"]],
  ["5", [undefined, undefined, "33.4 ft"]],
])("an address's distance of %s is in millimetres, even for a user of feet", async (distance, limits) => {
  await openApp(`${FIELD_LENS}&aperture=22&distance=${distance}`, { stored: { "left.gear": { distanceUnit: "ft" } } });
  expect(depth()).toEqual(limits);
});

test("an address unfolds the stop for a focus spread, with its dial setting", async () => {
  await openApp(`${FIELD_LENS}&spread=4`);
  expect(result("spread-stop")).toBe("f/39");
  expect(screen.getByText(/Set f\/32 \+ 2\/3 on the dial/)).toBeOnTheScreen();
});

test("an address brings in no remembered extension", async () => {
  const devices = await openApp(FIELD_LENS);
  await tap("Aperture and close focus");
  await type("Bellows extension", "225");
  await restartApp(FIELD_LENS, devices);
  await tap("Aperture and close focus");
  expect(field("Bellows extension")).toHaveDisplayValue("");
});

test("rise both ways up, and the larger circle up close", async () => {
  await openApp("/conversion?format=4x5&camera=horseman-45fa");
  await pick(/^Choose a lens/, "nikkor-sw 90", /Nikkor-SW f\/8/);
  await tap("Coverage and movements");
  expect(["rise", "shift"].map(result)).toEqual(["about 54 mm", "about 47 mm"]);
  expect(screen.getByText(/The figure is sourced/)).toBeOnTheScreen();
  // 45 mm past its 97 mm flange distance is half life size.
  await type("Bellows extension", "142");
  expect(result("close-circle")).toBe("353 mm");
  expect(screen.queryByText(/telephoto|More bellows/)).toBeNull();
});

test("close focus past the camera's draw says so", async () => {
  await openApp("/conversion?format=4x5&camera=horseman-45fa&focal=150");
  await tap("Aperture and close focus");
  await type("Bellows extension", "480");
  expect(screen.getByText("The Horseman 45FA draws about 249 mm.")).toBeOnTheScreen();
});

test.each([
  ["deardorff-8x10&focal=35", /Deardorff 8×10 closes is not known/],
  ["intrepid-8x10&focal=300", /Intrepid 8×10 draws is not known/],
])("an unknown draw shows as unknown: %s", async (query, words) => {
  await openApp(`/conversion?format=8x10&camera=${query}`);
  await tap("Coverage and movements");
  [words, "Bellows reach unknown", "Coverage unknown"].forEach((text) =>
    expect(screen.getByText(text)).toBeOnTheScreen(),
  );
});
