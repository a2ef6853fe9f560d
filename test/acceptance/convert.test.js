import { screen } from "@testing-library/react-native";
import { control, field, keyIn, openApp, pick, restartApp, result, tap, type } from "../support/driveApp";

const pickGate = (query, row) => pick(/^Format or camera/, query, row);
const headline = () => ["equivalent", "crop-factor", "angle-diagonal"].map(result);

test("a newcomer picks the Pentax 67, taps its 105 mm and reads the answer", async () => {
  await openApp();
  await tap(/^35 mm Conversion/);
  await pickGate("Pentax 67", /^Pentax 67/);
  await tap(/^105 mm/);
  expect(headline()).toEqual(["51 mm", "0.49×", "45.9°"]);
});

test("check 3: 80 mm on 6×6", async () => {
  await openApp("/conversion");
  await pickGate("6x6", /^6×6$/);
  await type("Focal length", "80");
  expect(headline()).toEqual(["44 mm", "0.55×", "52.7°"]);
});

test.each([
  ["6x6", "80", "0.55×", [44, 51, 34], [52.7, 38.6, 38.6]],
  ["4x5", "150", "0.28×", [42, 45, 38], [54.1, 43.6, 35.1]],
  ["6x17", "90", "0.24×", [22, 19, 39], [89.1, 86.1, 34.6]],
  ["8x10", "12in", "0.14×", [42, 45, 38], [54.3, 43.8, 35.3]],
])("%s with %s by all three measures", async (format, focal, crop, equivalents, angles) => {
  await openApp(`/conversion?format=${format}&focal=${focal}`);
  expect(result("crop-factor")).toBe(crop);
  expect(["equivalent", "equivalent-long", "equivalent-short"].map(result)).toEqual(
    equivalents.map((mm) => `${mm} mm`),
  );
  ["Diagonal", "Long side", "Short side"].forEach((basis, index) =>
    expect(control(basis)).toHaveTextContent(`${basis}${equivalents[index]} mm${angles[index]}°`),
  );
});

test.each([
  ["12abc", /“abc” is not a unit/],
  ["0", /between 1 and 2000 mm/],
  ["-5", /between 1 and 2000 mm/],
  ["1,000", /could mean 1 or 1000/],
])("%s gets a message and leaves no stale result", async (text, message) => {
  await openApp("/conversion?format=4x5&focal=150");
  await type("Focal length", text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(field("Focal length")).toHaveDisplayValue(text);
  expect([...headline(), result("equivalent-long"), result("equivalent-short")].filter(Boolean)).toEqual([]);
});

test("the unit switch re-reads what was typed, and converts what was tapped", async () => {
  await openApp("/conversion?format=8x10");
  await type("Focal length", "12");
  await tap("in");
  expect(result("angle-diagonal")).toBe("54.3°");
  await tap("150 mm");
  expect(field("Focal length")).toHaveDisplayValue("5.91");
  await tap("mm");
  expect(field("Focal length")).toHaveDisplayValue("150");
});

test("a zoom gives a range, and a fisheye no angle", async () => {
  await openApp("/conversion?format=6x7&camera=pentax-67");
  await tap(/^55–100 mm/);
  expect(headline()).toEqual(["27–49 mm", "0.49×", "78.0–48.0°"]);
  await tap(/Fisheye/);
  expect(headline()).toEqual(["17 mm", "0.49×", undefined]);
  expect(screen.getByText(/bends straight lines/)).toBeOnTheScreen();
  expect(screen.queryByText(/^[\d.]+°$/)).toBeNull();
});

test("the last camera and lens are there after a restart", async () => {
  const devices = await openApp("/conversion");
  await pickGate("rz 67", /^Mamiya RZ67/);
  await tap(/^100–200 mm/);
  await restartApp("/conversion", devices);
  expect(control("Format or camera: Mamiya RZ67")).toBeOnTheScreen();
  expect(result("equivalent")).toBe("48–97 mm");
});

test("an address with an unknown format gives a message, not another format's answer", async () => {
  await openApp("/conversion?format=9x99&focal=150");
  expect(screen.getByText(/format that is not on this device/)).toBeOnTheScreen();
  expect(result("equivalent")).toBeUndefined();
  await pickGate("5x4", /^4×5 in$/);
  expect(result("equivalent")).toBe("42 mm");
});

test("a screen opened by address goes back to Home, which shows the last answer", async () => {
  await openApp("/conversion?format=4x5&focal=150");
  await tap("Back");
  expect(screen.getByText("150 mm on 4×5 frames like 42 mm")).toBeOnTheScreen();
});

test.each(["f=150", "150/5.6", "15 cm", "150,0", "150 mm f/5.6", "5.9 in"])("%s can be keyed in", async (text) => {
  await openApp("/conversion?format=4x5&focal=90");
  await keyIn("Focal length", text);
  expect(result("equivalent")).toBe("42 mm");
});

describe("after 12 in on 8×10", () => {
  beforeEach(async () => {
    await openApp("/conversion?format=8x10");
    await type("Focal length", "12");
    await tap("in");
  });

  test("a metric camera's lenses are in millimetres", async () => {
    await pickGate("Pentax 67", /^Pentax 67/);
    expect(field("Focal length")).toHaveDisplayValue("304.8");
    await tap(/^105 mm/);
    expect(field("Focal length")).toHaveDisplayValue("105");
    await type("Focal length", "55");
    expect(result("equivalent")).toBe("27 mm");
  });

  test("check 3 takes no more taps", async () => {
    await pickGate("6x6", /^6×6$/);
    await type("Focal length", "80");
    expect(result("equivalent")).toBe("44 mm");
  });

  test("another sheet format keeps the inches", async () => {
    await pickGate("4x5", /^4×5 in$/);
    expect(field("Focal length")).toHaveDisplayValue("12");
    expect(result("equivalent")).toBe("86 mm");
  });
});

test("a camera with a fixed lens brings that lens", async () => {
  await openApp("/conversion?format=4x5&focal=150");
  await pickGate("yashica", /^Yashica Mat/);
  expect(field("Focal length")).toHaveDisplayValue("80");
  expect(control(/^80 mm Yashinon/)).toBeChecked();
  expect(result("equivalent")).toBe("44 mm");
});

test.each([
  [/^55–100 mm/, "55–100 mm zoom on 6×7 frames like 27–49 mm"],
  [/Fisheye/, "35 mm fisheye on 6×7 is like a fisheye of 17 mm"],
])("Home shows %s as what it is", async (lens, words) => {
  const devices = await openApp("/conversion?format=6x7&camera=pentax-67");
  await tap(lens);
  await restartApp("/", devices);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test("a zoom can be typed", async () => {
  await openApp("/conversion?format=aps-c");
  await keyIn("Focal length", "18-55");
  expect(result("equivalent")).toBe("28–84 mm");
});

test("Printed as crops both frames, and is remembered", async () => {
  const devices = await openApp("/conversion?format=4x5&focal=150&shape=3:2");
  expect(["equivalent", "equivalent-print"].map(result)).toEqual(["42 mm", "45 mm"]);
  await tap("Other shape");
  await keyIn("Print shape", "8x10");
  await tap("Crop to it");
  expect(result("equivalent-print")).toBe("38 mm");
  expect(screen.getByLabelText(/both cropped to 5:4/)).toBeOnTheScreen();
  await restartApp("/conversion?format=6x6&focal=80", devices);
  expect(result("equivalent-print")).toBe("43 mm");
  await tap("Whole frame");
  expect(["equivalent-print", "equivalent-whole"].map(result)).toEqual([undefined, "34 mm"]);
});

test("a shape that cannot be read gets a message, and no print", async () => {
  await openApp("/conversion?format=4x5&focal=150&shape=5:0");
  expect(screen.getByText(/print shape was not used/)).toBeOnTheScreen();
  expect(result("equivalent-print")).toBeUndefined();
});
