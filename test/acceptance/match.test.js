import { screen } from "@testing-library/react-native";
import { manyLenses, SAMPLE_KIT } from "../../dev/sampleData";
import { control, openApp, pick, results, tap, type } from "../support/driveApp";

const exact = () => results("match-exact").join(", ");

test("a 35 mm kit on 4×5, chosen and saved in one step", async () => {
  const { storage } = await openApp("/conversion?mode=match&format=4x5&like=24,35,50,85");
  expect(exact()).toBe("85 mm, 124 mm, 177 mm, 301 mm");
  expect(control(/^80 mm Schneider/)).toHaveTextContent(/6% wider/);
  await tap(/^80 mm Schneider/);
  await tap("Save 4 lenses as a set");
  expect(storage.read("lensSets")).toMatchObject([{ name: "4×5 kit", formatId: "4x5" }]);
  expect(storage.read("lenses").map(({ focalMm }) => focalMm)).toEqual([80, 125, 180, 300]);
  expect(control("Compare")).toBeSelected();
});

test("by each of the three measures", async () => {
  await openApp("/conversion?mode=match&format=4x5&like=50");
  expect(exact()).toBe("177 mm");
  await tap("Long side");
  expect(exact()).toBe("167 mm");
  await tap("Short side");
  expect(exact()).toBe("198 mm");
});

test("from any format, a typed focal length, or a whole set", async () => {
  await openApp("/conversion?mode=match&format=4x5", { stored: SAMPLE_KIT });
  await pick(/^From/, "6x6", /^6×6$/);
  expect(exact()).toBe("155 mm");
  await tap("Other");
  await type("Focal length", "3,8 cm");
  await tap("Match it");
  expect(exact()).toBe("73 mm, 155 mm");

  await pick(/^From/, "field", "Field kit");
  await pick(/^To/, "617", /^6×17$/);
  await tap("Long side");
  expect(exact()).toBe("126 mm, 210 mm, 420 mm");
});

test("it says when nothing is close, and chooses nothing", async () => {
  await openApp("/conversion?mode=match&format=6x7&camera=mamiya-7&like=200");
  expect(screen.getByText("Nothing is close")).toBeOnTheScreen();
  expect(control(/^210 mm Mamiya/)).not.toBeChecked();
  expect(control("Choose lenses to save")).toBeDisabled();
});

test("one lens that serves two focal lengths is saved once, on its camera's gate", async () => {
  const { storage } = await openApp("/conversion?mode=match&format=6x7&camera=mamiya-7&like=38,40");
  await tap("Save 1 lens as a set");
  expect(storage.read("lensSets")).toMatchObject([{ name: "Mamiya 7 kit", cameraId: "mamiya-7" }]);
  expect(storage.read("lenses")).toMatchObject([{ focalMm: 80 }]);
});

test("a bad focal length in the address, and too many, are refused in words", async () => {
  await openApp("/conversion?mode=match&format=4x5&like=24,0", { stored: manyLenses(30, 1) });
  expect(screen.getByText(/Lens 2 in the link: Focal length must be between/)).toBeOnTheScreen();
  expect(exact()).toBe("");
  await pick(/^From/, "kit", "Kit 1");
  expect(screen.getByText(/24 focal lengths at a time/)).toBeOnTheScreen();
});
