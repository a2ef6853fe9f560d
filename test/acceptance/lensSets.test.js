import { screen } from "@testing-library/react-native";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { control, openApp, pick, restartApp, result, tap, type } from "../support/driveApp";

const texts = (pattern) => screen.getAllByText(pattern).map(({ props }) => props.children);
const ordered = (records, name) => [...records].sort((a, b) => a.order - b.order).map((record) => record[name]);

test("from an empty Compare to a camera's set, by number and from the catalogue", async () => {
  const devices = await openApp("/conversion?mode=compare");
  await tap("Add lenses");
  await tap("New lens set");
  await pick(/^Format or camera/, "pentax 67", /^Pentax 67/);
  await tap("Create set");
  await pick("Add lenses", "105", /^105 mm/);
  await tap("Add 1 lens");
  await tap("Add a lens");
  await type("Focal length", "20 cm");
  await tap("Save");
  await restartApp("/conversion?mode=compare", devices);
  // The bare 6×7 format would give 46.2°.
  expect(texts(/^[\d.]+( mm|°)$/)).toEqual(["105 mm", "51 mm", "45.9°", "200 mm", "97 mm", "25.1°"]);
  expect(screen.getByLabelText("Pentax 67 kit: 2 lenses, like 51 to 97 mm")).toBeOnTheScreen();
});

test("Compare converts each lens on its own set's format, by any measure", async () => {
  await openApp("/conversion?mode=compare&format=8x10", { stored: SAMPLE_KIT });
  const equivalents = () => texts(/^\d+ mm$/).filter((_, index) => index % 2);
  expect(equivalents()).toEqual(["25 mm", "42 mm", "85 mm", "27 mm", "44 mm"]);
  await tap("Long side");
  expect(equivalents()).toEqual(["27 mm", "45 mm", "90 mm", "32 mm", "51 mm"]);
});

test("a lens goes from Convert to a new set, and the next joins it", async () => {
  const { storage } = await openApp("/conversion?format=5x7&focal=210");
  await tap("Add to a lens set");
  await tap("5×7 kit");
  await tap("300 mm");
  await tap("Add to a lens set");
  await tap("5×7 kit");
  const [{ id: setId }, ...others] = storage.read("lensSets");
  expect(others).toEqual([]);
  expect(storage.read("lenses")).toMatchObject([
    { setId, focalMm: 210, order: 0 },
    { setId, focalMm: 300, order: 1 },
  ]);
});

test("sets and lenses are reordered, renamed, edited and deleted", async () => {
  const { storage } = await openApp("/lens-sets", { stored: SAMPLE_KIT });
  await tap("Reorder");
  await tap("Move Hasselblad up");
  await tap("Done");
  await tap("Field kit");
  await tap("Rename");
  await type("Name", "Hills <b>");
  await tap("Save");
  expect(ordered(storage.read("lensSets"), "name")).toEqual(["Hasselblad", "Hills <b>"]);

  await tap("Reorder");
  await tap("Move 90 mm down");
  await tap("Done");
  await tap("150 mm");
  await type("Focal length", "135");
  await tap("Save");
  await tap("300 mm");
  await tap("Delete lens");
  await tap("Delete");
  expect(
    ordered(
      storage.read("lenses").filter(({ setId }) => setId === "field"),
      "focalMm",
    ),
  ).toEqual([135, 90]);
});

test("deleting a set asks first, and takes its lenses", async () => {
  const { storage } = await openApp("/lens-set?id=field", {
    stored: { ...SAMPLE_KIT, settings: { lastLensSetId: "field" } },
  });
  await tap("Delete set");
  await tap("Cancel");
  expect(storage.read("lenses")).toHaveLength(5);
  await tap("Delete set");
  await tap("Delete");
  expect(storage.read("lensSets")).toMatchObject([{ id: "square" }]);
  expect(storage.read("lenses")).toMatchObject([{ setId: "square" }, { setId: "square" }]);
  expect(storage.read("settings").lastLensSetId).toBeNull();
});

test("a set whose format is lost keeps its lenses and converts nothing", async () => {
  await openApp("/conversion?mode=compare", {
    stored: { ...SAMPLE_KIT, lensSets: [{ ...SAMPLE_KIT.lensSets[0], formatId: "gone" }] },
  });
  expect(screen.getByText("Choose a format to convert these")).toBeOnTheScreen();
  expect(texts(/^\d+ mm$/)).toEqual(["90 mm", "150 mm", "300 mm"]);
});

test("a custom format is added with its sides in either order, edited, and deleted into another", async () => {
  const devices = await openApp("/conversion?focal=150");
  await pick(/^Format or camera/, "pinhole", "Add a custom format");
  await type("Name", "Pinhole");
  await type("Width", "9,5 cm");
  await type("Height", "120");
  await tap("Save");
  expect(control("Format or camera: Pinhole")).toBeOnTheScreen();
  expect(result("equivalent-long")).toBe("45 mm");
  await tap("Add to a lens set");
  await tap("Pinhole kit");

  await restartApp("/settings", devices);
  await tap("Edit Pinhole");
  await type("Height", "180");
  await tap("Save");
  expect(devices.storage.read("customFormats")).toMatchObject([{ widthMm: 180, heightMm: 120, group: "large" }]);
  await pick(/^Default format/, "pinhole", "Pinhole");
  await tap("Delete Pinhole");
  await pick("Choose and delete", "5x7", "5×7 in");
  expect(devices.storage.read("customFormats")).toEqual([]);
  expect(devices.storage.read("lensSets")).toMatchObject([{ name: "Pinhole kit", formatId: "5x7" }]);
  expect(devices.storage.read("lenses")).toHaveLength(1);
  await restartApp("/conversion", devices);
  expect(control("Format or camera: 5×7 in")).toBeOnTheScreen();
});
