import { act, fireEvent, screen } from "@testing-library/react-native";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { control, field, keyIn, openApp, result, tap, type } from "../support/driveApp";

const OWN = { id: "own", name: "Own", widthMm: 90, heightMm: 60, group: "medium", createdAt: "2027-01-01T00:00:00Z" };

const touch = (name, timestamp, pageY = 400) =>
  act(async () => fireEvent.press(control(name), { nativeEvent: { pageX: 200, pageY, timestamp } }));

describe("a double tap", () => {
  test.each([120, 250])("%d ms apart does not go through to the picker that its first half opened", async (gap) => {
    const lensSets = [{ ...SAMPLE_KIT.lensSets[0], formatId: "own" }];
    const { storage } = await openApp("/settings", { stored: { lensSets, customFormats: [OWN] } });
    await tap("Delete Own");
    await touch("Choose and delete", 1000);
    await touch(/^6×7/, 1000 + gap, 408);
    expect(storage.read("customFormats")).toEqual([OWN]);
    await touch(/^6×7/, 2000);
    expect(storage.read("lensSets")[0].formatId).toBe("6x7");
  });

  test("is not a quick tap somewhere else", async () => {
    const { storage } = await openApp("/settings", { stored: { customFormats: [OWN] } });
    await touch("Delete Own", 1000, 200);
    await touch("Delete", 1200, 450);
    expect(storage.read("customFormats")).toEqual([]);
  });

  test("on the keypad is two presses", async () => {
    await openApp("/time");
    await touch("5", 1000);
    await touch("5", 1080);
    expect(result("time-result")).toBe("0:55");
  });
});

test("a doubtful number offers each reading", async () => {
  await openApp("/conversion?format=35mm");
  await type("Focal length", "1,200");
  expect(result("equivalent")).toBeUndefined();
  await tap("Use 1200");
  expect(result("equivalent")).toBe("1200 mm");
});

test("asking for more keys does not select what has been typed, and the next visit has the number pad again", async () => {
  await openApp("/conversion");
  await act(async () => fireEvent(field("Focal length"), "focus"));
  await tap("More keys");
  expect(field("Focal length").props.selectTextOnFocus).toBe(false);
  await keyIn("Focal length", "150/5.6");
  expect(result("equivalent")).toBe("42 mm");
  expect(field("Focal length").props).toMatchObject({ keyboardType: "decimal-pad", selectTextOnFocus: true });
});

describe("a custom format", () => {
  async function enter(name, width, height) {
    const devices = await openApp("/settings", { stored: { customFormats: [OWN] } });
    await tap("Add a custom format");
    await type("Name", name);
    await keyIn("Width", width);
    await keyIn("Height", height);
    await tap("Save");
    return () => devices.storage.read("customFormats")[1];
  }

  test.each([
    ["6", "9", "6 × 9 cm", 90, 60],
    ["4", "5", "4 × 5 in", 127, 101.6],
    ["8", "11", "8 × 11 mm", 11, 8],
  ])("of %s by %s is asked its unit", async (width, height, answer, widthMm, heightMm) => {
    const added = await enter("Box", width, height);
    expect(added()).toBeUndefined();
    await tap(answer);
    expect(added()).toMatchObject({ widthMm, heightMm });
  });

  test.each([
    ["13 mm", "17 mm", 17],
    ["3 3/4 in", "60", 95.25],
  ])("of %s by %s is not", async (width, height, widthMm) =>
    expect((await enter("Box", width, height))()).toMatchObject({ widthMm }),
  );

  test("cannot take another's name", async () => {
    expect((await enter(" OWN ", "60", "90"))()).toBeUndefined();
    expect(screen.getByText("Another format has this name.")).toBeOnTheScreen();
  });
});

test("records that already share a name can still be edited", async () => {
  const customFormats = [OWN, { ...OWN, id: "twin" }];
  const { storage } = await openApp("/settings", { stored: { customFormats } });
  await tap("Edit Own");
  await type("Width", "95");
  await tap("Save");
  expect(storage.read("customFormats")[1]).toMatchObject({ name: "Own", widthMm: 95 });
});
