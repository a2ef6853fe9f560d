import { act, screen } from "@testing-library/react-native";
import { fakeCameraKit, feed, PHONES } from "../fakes/fakeCameraKit";
import { control, field, keyIn, result, tap, type } from "../support/driveApp";
import { gesture, layOut, openCamera, pressShutter } from "../support/driveCamera";

const dragLinesTo = (x) => gesture("Pan", "onUpdate", { x });

async function openCalibration(options) {
  const devices = await openCamera("/calibration", options);
  await layOut({ width: 400, height: 300 });
  return devices;
}

test("a calibration replaces the assumed camera, and can be reset", async () => {
  const { kit, storage } = await openCamera("/viewfinder?format=6x6&focal=80", { kit: fakeCameraKit(PHONES.unknown) });
  await tap(/^Approximate/);
  await layOut({ width: 400, height: 300 });
  await type("Width", "176");
  await type("Distance", "2 m");
  await dragLinesTo(40);
  // 1.76 m fills 0.8 of the short side at 2 m, so the diagonal takes in 1.1 ÷ 0.6, and 43.27 ÷ 1.833 is 23.6.
  expect(result("calibrated-equivalent")).toBe("23.6 mm");
  expect(screen.getByText(/^The camera sees 10% wider than the 26\smm in use now/)).toBeOnTheScreen();
  await tap("Save calibration");
  expect(screen.getByText(/its frames are right/)).toBeOnTheScreen();
  await tap("Back");
  expect(screen.queryByText("Approximate")).toBeNull();
  await pressShutter();
  const [{ crop, picture }] = kit.saved;
  expect(crop.width / picture.width).toBeCloseTo(56 / 80 / 1.1, 3);

  for (const name of ["Back", "Settings", "Reset Main camera"]) await tap(name);
  expect(storage.read("phone").calibrations["test phone"]).toEqual({});
});

test("each camera has its own calibration, and a slip of the unit is refused", async () => {
  const stored = { settings: { calibrations: { main: 24 } } };
  const { storage } = await openCalibration({ kit: fakeCameraKit(PHONES.triple), stored });
  await tap("Ultra-wide");
  expect(feed().opticId).toBe("ultraWide");
  await dragLinesTo(100);
  await type("Width", "90");
  await type("Distance", "100 in");
  expect(screen.getByText(/should be near 13 mm/)).toBeOnTheScreen();
  expect(control("Save calibration")).toBeDisabled();
  await type("Distance", "100");
  await tap("Save calibration");
  expect(storage.read("phone").calibrations["test phone"]).toEqual({ main: 24, ultraWide: 14.42 });
});

test("lines count only once they have been moved on the picture that is showing", async () => {
  await openCalibration({ kit: fakeCameraKit(PHONES.dual) });
  expect(screen.getByText("2. Centre it")).toBeOnTheScreen();
  // Where the lines start, these would make a believable camera of either.
  await type("Width", "70");
  await type("Distance", "100");
  for (const changePicture of [
    () => tap("Ultra-wide"),
    () => act(async () => feed().onReport({ plain: true })),
    null,
  ]) {
    expect(result("calibrated-equivalent")).toBeUndefined();
    expect(screen.getByText("Now move the lines onto its edges.")).toBeOnTheScreen();
    expect(control("Save calibration")).toBeDisabled();
    await tap("Lines closer");
    expect(screen.queryByText("Now move the lines onto its edges.")).toBeNull();
    await changePicture?.();
  }
});

test.each([
  ["Width", "Distance"],
  ["Distance", "Width"],
])(
  "%s takes a length however it is written, key by key, and offers both meanings of a doubtful one",
  async (label, other) => {
    await openCalibration();
    await dragLinesTo(40);
    await type(other, "167.64");
    // As wide as it is far, and 0.8 of the short side: 43.27 × 0.6 × 0.8.
    for (const text of ["167.6", "167,6", "1676mm", "167.6 CM", "1,6764 m", "66in", '66"', `5' 6"`]) {
      await keyIn(label, text);
      expect([text, result("calibrated-equivalent")]).toEqual([text, "20.8 mm"]);
    }
    await keyIn(label, "1,676");
    expect(control("Save calibration")).toBeDisabled();
    await tap(/^Use 1676/);
    expect(field(label).props.value).toBe("1676");
  },
);
