import { screen } from "@testing-library/react-native";
import { manyLenses, SAMPLE_KIT } from "../../dev/sampleData";
import { control, keyIn, openApp, pick, restartApp, results, tap, type } from "../support/driveApp";

const MATCH = "/conversion?mode=match";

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

test.each([
  ["24,0", /Lens 2 in the link: Focal length must be between/],
  [Array.from({ length: 61 }, (_, index) => 20 + index).join(), /60 focal lengths at a time/],
])("a bad focal length in the address, or too many, are refused in words (%#)", async (like, message) => {
  await openApp(`/conversion?mode=match&format=4x5&like=${like}`);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(exact()).toBe("");
});

test("a set of 30 lenses is matched whole", async () => {
  await openApp(MATCH, { stored: manyLenses(30, 1) });
  await pick(/^From/, "kit", /^Kit 1/);
  expect(results("match-exact")).toHaveLength(30);
});

describe("nothing that was chosen is dropped", () => {
  test("ticks survive Compare, Back and a restart", async () => {
    const devices = await openApp(MATCH);
    await tap(/^80 mm Schneider/);
    await tap(/^125 mm \w/);
    await tap("Compare");
    await tap("Match");
    expect(control(/^125 mm \w/)).not.toBeChecked();
    await tap("Back");
    await restartApp(MATCH, devices);
    await tap("Save 3 lenses as a set");
    expect(devices.storage.read("lenses").map(({ focalMm }) => focalMm)).toEqual([80, 180, 300]);
  });

  test("From's set is remembered, and picking it again keeps the liked lengths", async () => {
    const devices = await openApp(MATCH, { stored: SAMPLE_KIT });
    await pick(/^From/, "hasselblad", /2 lenses/);
    await tap("50 mm");
    await restartApp(MATCH, devices);
    await pick("From: Hasselblad", "hasselblad", /2 lenses/);
    expect(exact()).toBe("155 mm");
  });

  test("picking 35 mm again keeps them too, a typed one included", async () => {
    await openApp(MATCH);
    await tap("24 mm");
    await tap("Other");
    await keyIn("Focal length", "f=40");
    await tap("Match it");
    await pick(/^From/, "135", /^35 mm$/);
    expect(exact()).toBe("124 mm, 141 mm, 177 mm, 301 mm");
  });

  test("To is Match's own, and leaves Convert's camera alone", async () => {
    const devices = await openApp("/conversion?format=6x7&camera=pentax-67&focal=105");
    await tap("Match");
    await pick("To: 4×5 in", "8x10", /^8×10 in$/);
    await tap("Convert");
    expect(control("Format or camera: Pentax 67")).toBeOnTheScreen();
    await restartApp(`${MATCH}&format=5x7`, devices);
    await tap("Convert");
    expect(control("Format or camera: Pentax 67")).toBeOnTheScreen();
  });

  test("a set or a format that has gone falls back quietly", async () => {
    const match = { from: { formatId: "gone" }, to: { formatId: "8x10", setId: "gone" }, liked: [400] };
    await openApp(MATCH, { stored: { "left.match": match, "left.conversion": { gate: { formatId: "gone" } } } });
    ["From: 35 mm", "To: 8×10 in"].forEach((name) => expect(control(name)).toBeOnTheScreen());
    expect(results("match-exact")).toHaveLength(4);
    await tap("Convert");
    expect(control("Format or camera: 4×5 in")).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

test("the whole frame is the measure for a sensor, unless the address says otherwise", async () => {
  const preview = `${MATCH}&from=4x5&format=aps-c&like=210`;
  const devices = await openApp(`${preview}&basis=long`);
  expect(exact()).toBe("41 mm");
  await restartApp(preview, devices);
  expect(exact()).toBe("34 mm");
  await pick(/^To/, "6x6", /^6×6$/);
  expect(control("Diagonal")).toBeChecked();
});

test("by the print, with each frame's crop drawn", async () => {
  await openApp(`${MATCH}&from=6x6&format=35mm&like=80`);
  await tap("For a zoom or a print");
  await tap("Printed as");
  expect(exact()).toBe("43 mm");
  expect(screen.getByLabelText("The print uses 83% of the 35 mm frame")).toBeOnTheScreen();
});

test("an unknown From in the address gives a message, and keeps its focal lengths", async () => {
  await openApp(`${MATCH}&from=9x99&format=4x5&like=80`);
  expect(screen.getByText(/format that is not on this device/)).toBeOnTheScreen();
  expect(exact()).toBe("");
  await pick(/^From/, "6x6", /^6×6$/);
  expect(exact()).toBe("155 mm");
});
