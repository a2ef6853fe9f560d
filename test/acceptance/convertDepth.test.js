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
  ["tele-xenar 500", ["Coverage unknown", "Bellows reach unknown"]],
])("%s on a Wista with 300 mm of bellows", async (query, verdicts) => {
  await openApp("/conversion?format=4x5&camera=wista-45dx");
  await pick(/^Choose a lens/, query, /^\d+ mm .* f\//);
  await tap("Coverage and movements");
  verdicts.forEach((verdict) => expect(screen.getByText(verdict)).toBeOnTheScreen());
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
