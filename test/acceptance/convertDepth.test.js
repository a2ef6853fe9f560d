import { screen } from "@testing-library/react-native";
import { openApp, pick, result, tap, type } from "../support/driveApp";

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
