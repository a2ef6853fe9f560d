import { screen } from "@testing-library/react-native";
import { fullDarkroom, SAMPLE_DARKROOM } from "../../dev/darkroomData";
import { control, field, keyIn, openApp, pick, restartApp, result, results, tap, type } from "../support/driveApp";

const volumes = () => ["volume-a", "volume-b", "volume-water"].map(result);

async function enterMix(...texts) {
  for (const [index, label] of ["Total volume", "Part A", "Part B", "Water"].entries()) await type(label, texts[index]);
}

const texts = () => ["Part A", "Part B", "Water"].map((label) => field(label).props.value);

async function leaveAndReturn() {
  await tap("Back");
  await tap(/^Developer/);
}

async function saveAs(name) {
  await tap("Save as a recipe");
  await type("Name", name);
  await tap("Save");
}

test("1000 ml at 1 : 2 : 100, from Home", async () => {
  await openApp();
  await tap(/^Developer/);
  await enterMix("1000", "1", "2", "100");
  expect(volumes()).toEqual(["9.7 ml", "19.4 ml", "970.9 ml"]);
  expect(screen.queryByText("Use a syringe")).toBeNull();
});

test("a ready dilution replaces all the parts and keeps the volume", async () => {
  await openApp("/developer?volume=0,5 l&a=1&b=2&water=100");
  expect(screen.getByText("That is 500 ml.")).toBeOnTheScreen();
  await pick(/^Choose a developer/, "hc110 1:31", /^HC-110/);
  expect(volumes()).toEqual(["15.6 ml", undefined, "484.4 ml"]);
  expect(screen.queryByText("Use a syringe")).toBeNull();
  await tap("1000 ml");
  expect(result("volume-a")).toBe("31.3 ml");
  expect(screen.getByText("HC-110 · Dilution B")).toBeOnTheScreen();
  await type("Water", "30");
  expect(screen.queryByText(/HC-110/)).toBeNull();
});

test("a part under 1 ml asks for a syringe, and is drawn in one", async () => {
  await openApp("/developer?volume=500&a=1&water=500");
  expect(result("volume-a")).toBe("1.0 ml");
  expect(screen.getByText("Use a syringe")).toBeOnTheScreen();
  expect(screen.getByLabelText("Part A in a 1 ml syringe, Water in a 500 ml jug")).toBeOnTheScreen();
  await type("Total volume", "501");
  expect(screen.queryByText("Use a syringe")).toBeNull();
});

test("a mix with no concentrate says so", async () => {
  await openApp("/developer?volume=500&a=0&b=0&water=100");
  expect(volumes()).toEqual(["0.0 ml", "0.0 ml", "500.0 ml"]);
  expect(screen.getByText("No concentrate")).toBeOnTheScreen();
  expect(screen.queryByText("Use a syringe")).toBeNull();
});

test.each([
  ["Total volume", "10001", /between 1 and 10,000 ml/],
  ["Total volume", "16 oz", /US or imperial/],
  ["Total volume", "", /Fill in Total volume/],
  ["Part A", "-1", /^Part A must be between 0/],
  ["Part B", "two", /^Part B: That is not a number/],
  ["Water", "0", /Water must be more than 0/],
])("%s of “%s” gets a message, no volumes and no saving", async (label, text, message) => {
  await openApp("/developer");
  await type(label, text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(field(label)).toHaveDisplayValue(text);
  expect(volumes().filter(Boolean)).toEqual([]);
  expect(control("Save as a recipe")).toBeDisabled();
});

test("the last mix is there after a restart, but lends no part to an address", async () => {
  const devices = await openApp("/developer");
  await enterMix("760", "1", "1", "150");
  await restartApp("/developer", devices);
  expect(volumes()).toEqual(["5.0 ml", "5.0 ml", "750.0 ml"]);
  await restartApp("/developer?a=1&water=19", devices);
  expect(volumes()).toEqual(["38.0 ml", undefined, "722.0 ml"]);
});

test("a recipe is saved, renamed and deleted", async () => {
  const { storage } = await openApp("/developer?volume=500&a=1&water=31");
  await saveAs(" ");
  expect(screen.getByText("Name is needed.")).toBeOnTheScreen();
  await type("Name", "Small tank");
  await tap("Save");
  expect(storage.read("recipes")).toEqual([
    { id: expect.any(String), name: "Small tank", partA: 1, partB: null, water: 31, lastVolumeMl: 500 },
  ]);
  await tap("Edit Small tank");
  await type("Name", "Steel tank");
  await tap("Rename");
  expect(screen.getByText("500 ml at 1+31 · Steel tank")).toBeOnTheScreen();
  await tap("Edit Steel tank");
  await tap("Delete recipe");
  await tap("Delete");
  expect(storage.read("recipes")).toEqual([]);
  expect(screen.queryByText(/Steel tank/)).toBeNull();
  expect(result("volume-a")).toBe("15.6 ml");
});

test("a changed mix offers to update its recipe by name, with the volume and the parts", async () => {
  const devices = await openApp("/developer", { stored: SAMPLE_DARKROOM });
  await tap("Tri-X in HC-110 B");
  expect(control("Save as a recipe")).toBeEnabled();
  expect(screen.queryByText("Update recipe")).toBeNull();
  await keyIn("Total volume", "640");
  await keyIn("Water", "63");
  expect(control("Update recipe")).toHaveTextContent(/Tri-X in HC-110 B/);
  await tap("Update recipe");
  expect(screen.getByText("Updated “Tri-X in HC-110 B”")).toBeOnTheScreen();
  expect(screen.queryByText("Update recipe")).toBeNull();
  await tap("PMK for 8×10 trays");
  expect(field("Total volume")).toHaveDisplayValue("1500");
  await restartApp("/developer", devices);
  await tap("Tri-X in HC-110 B");
  expect(volumes()).toEqual(["10.0 ml", undefined, "630.0 ml"]);
});

test("no typing, choice or address changes a recipe, and the volume comes back as it was left", async () => {
  const devices = await openApp("/developer", { stored: SAMPLE_DARKROOM });
  await tap("Rodinal stand");
  for (const text of ["", "1 gal"]) {
    await keyIn("Total volume", text);
    await leaveAndReturn();
    expect(field("Total volume")).toHaveDisplayValue(text);
  }
  await restartApp("/developer?volume=2000", devices);
  await tap("300 ml");
  await pick(/^Choose a developer/, "pmk", /^PMK/);
  expect(screen.queryByText("Update recipe")).toBeNull();
  await leaveAndReturn();
  expect(devices.storage.read("recipes")).toEqual(SAMPLE_DARKROOM.recipes);
});

test("a recipe's name is numbered when suggested twice, and refused when typed twice", async () => {
  const { storage } = await openApp("/developer", { stored: SAMPLE_DARKROOM });
  await saveAs("Rodinal 1+50");
  await tap("Save as a recipe");
  expect(field("Name")).toHaveDisplayValue("Rodinal 1+50 2");
  await type("Name", " rodinal  STAND");
  await tap("Save");
  expect(screen.getByText("Another recipe has this name.")).toBeOnTheScreen();
  expect(storage.read("recipes")).toHaveLength(4);
});

test.each(["Part A", "Part B", "Water"])("a dilution in %s fills the parts, keyed in or pasted", async (label) => {
  await openApp("/developer?volume=1000&a=3&b=4&water=70");
  for (const enter of [keyIn, type]) {
    await enter(label, "1+50");
    expect([texts(), volumes()]).toEqual([
      ["1", "", "50"],
      ["19.6 ml", undefined, "980.4 ml"],
    ]);
    await enter(label, "1+2+100");
    expect([texts(), volumes()]).toEqual([
      ["1", "2", "100"],
      ["9.7 ml", "19.4 ml", "970.9 ml"],
    ]);
    await enter(label, "1:50");
    expect(texts()).toEqual(["1", "", "50"]);
  }
});

test("a dilution that is still in its field comes back whole after Back, and half of one as it was", async () => {
  await openApp("/developer?volume=500&a=3&b=4&water=70");
  for (const text of ["1", "1+"]) await type("Water", text);
  await leaveAndReturn();
  expect([texts(), result("volume-a")]).toEqual([["3", "4", "1+"], undefined]);
  for (const text of ["1+5", "1+50"]) await type("Water", text);
  await leaveAndReturn();
  expect([texts(), volumes()]).toEqual([
    ["1", "", "50"],
    ["9.8 ml", undefined, "490.2 ml"],
  ]);
});

test("water of 1/50 gives no volumes, and offers 1+50", async () => {
  await openApp("/developer?volume=500&a=1&water=25");
  await keyIn("Water", "1/50");
  expect(volumes().filter(Boolean)).toEqual([]);
  await tap("Use 1+50");
  expect([texts(), volumes()]).toEqual([
    ["1", "", "50"],
    ["9.8 ml", undefined, "490.2 ml"],
  ]);
});

test("fractions of parts and metric volumes can be keyed in, and 3.785 is a question", async () => {
  await openApp("/developer?a=1&water=98");
  await keyIn("Part A", "1,5");
  await keyIn("Part B", "1/2");
  for (const text of ["5 dl", "0,5 l", "50 cl", "500 cc"]) {
    await keyIn("Total volume", text);
    expect(volumes()).toEqual(["7.5 ml", "2.5 ml", "490.0 ml"]);
  }
  await keyIn("Total volume", "3.785");
  expect(result("volume-a")).toBeUndefined();
  await tap("Use 3785");
  expect(result("volume-water")).toBe("3709.3 ml");
});

test("working out another mix, or saving a copy, leaves a recipe as it was", async () => {
  const { storage } = await openApp("/developer", { stored: SAMPLE_DARKROOM });
  await tap("Tri-X in HC-110 B");
  await enterMix("900", "1", "", "63");
  await tap("Rodinal stand");
  await type("Total volume", "1200");
  await saveAs("Large tank");
  expect(storage.read("recipes")).toEqual([
    ...SAMPLE_DARKROOM.recipes,
    expect.objectContaining({ name: "Large tank", water: 100, lastVolumeMl: 1200 }),
  ]);
});

test("one recipe among 500 is found by search", async () => {
  await openApp("/developer", { stored: fullDarkroom(500) });
  await pick("Find a recipe", "recipe 30 280", "Recipe 30");
  expect(volumes()).toEqual(["5.5 ml", undefined, "274.5 ml"]);
});

describe("US and imperial measures", () => {
  test("1 US gal at 1+4 is in ml, with ounces beside it, typed or by the control", async () => {
    await openApp("/developer?a=1&water=4");
    expect(results("ounces")).toEqual([]);
    await keyIn("Total volume", "1 US gal");
    expect(volumes()).toEqual(["757.1 ml", undefined, "3028.3 ml"]);
    expect(results("ounces")).toEqual(["25.6 fl oz", "102.4 fl oz"]);
    await keyIn("Total volume", "16 US fl oz");
    expect(result("volume-a")).toBe("94.6 ml");
    await keyIn("Total volume", "1 imperial pint");
    expect(result("volume-a")).toBe("113.7 ml");
    await keyIn("Total volume", "1");
    await pick(/^Volume unit/, "gal", "Imperial gallons");
    expect(volumes()).toEqual(["909.2 ml", undefined, "3636.9 ml"]);
    expect(results("ounces")).toEqual(["32 fl oz", "128 fl oz"]);
  });

  test("a bare gal asks which, and a bare oz then does not", async () => {
    const devices = await openApp("/developer?a=1&water=4");
    await keyIn("Total volume", "1 gal");
    expect(result("volume-a")).toBeUndefined();
    await tap("Use 1 imperial gal");
    expect(result("volume-a")).toBe("909.2 ml");
    await restartApp("/developer", devices);
    await keyIn("Total volume", "10 oz");
    expect(result("volume-a")).toBe("56.8 ml");
  });

  test("a recipe and an address keep their millilitres in a field of ounces", async () => {
    const devices = await openApp("/developer", { stored: SAMPLE_DARKROOM });
    await pick(/^Volume unit/, "oz", "US fluid ounces");
    await tap("16 US fl oz");
    expect(result("volume-water")).toBe("463.9 ml");
    await tap("Tri-X in HC-110 B");
    expect([field("Total volume").props.value, result("volume-water")]).toEqual(["16.91", "484.4 ml"]);
    expect(screen.queryByText("Update recipe")).toBeNull();
    await restartApp("/developer?volume=320", devices);
    expect([result("volume-a"), result("ounces")]).toEqual(["10.0 ml", "0.34 fl oz"]);
  });
});

test("six 4×5 sheets in 475 ml of HC-110 H are offered 576 ml, also as a recipe", async () => {
  await openApp("/developer?volume=475&load=6&size=4x5");
  await pick(/^Choose a developer/, "hc110 1+63", /^HC-110/);
  expect(screen.getByText("This load gets 7.4 ml of HC-110 and wants 9 ml.")).toBeOnTheScreen();
  await saveAs("Small tank");
  expect(screen.getByText("Too little developer")).toBeOnTheScreen();
  await tap("Use 576 ml");
  expect(volumes()).toEqual(["9.0 ml", undefined, "567.0 ml"]);
  expect(screen.getByText("Enough developer")).toBeOnTheScreen();
});

test("a load of rolls is checked, and nothing is said where no minimum is known", async () => {
  await openApp("/developer");
  await tap(/^Film load/);
  await keyIn("Load", "6 sheets");
  expect(screen.getByText(/and wants 7.5 ml/)).toBeOnTheScreen();
  await keyIn("Load", "2");
  await pick(/^Film size/, "120", "120");
  expect(control("Use 510 ml")).toBeOnTheScreen();
  await pick(/^Choose a developer/, "pmk", /^PMK/);
  expect(screen.queryByText(/This load|Too little|Enough|too much/)).toBeNull();
});

test("stop bath, fixer and wetting agent are ready dilutions", async () => {
  await openApp("/developer?volume=1000");
  for (const [query, row, concentrate] of [
    ["stop bath", "Ilfostop", "50.0 ml"],
    ["fixer", "Hypam", "200.0 ml"],
    ["wetting", "Ilfotol", "5.0 ml"],
  ]) {
    await pick(/^Choose a developer/, query, row);
    expect(result("volume-a")).toBe(concentrate);
  }
});
