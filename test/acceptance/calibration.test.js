import { screen } from "@testing-library/react-native";
import { fakeCameraKit, feed, PHONES } from "../fakes/fakeCameraKit";
import { control, result, tap, type } from "../support/driveApp";
import { gesture, layOut, openCamera, pressShutter } from "../support/driveCamera";

test("a calibration replaces the assumed camera, and can be reset", async () => {
  const { kit, storage } = await openCamera("/viewfinder?format=6x6&focal=80", { kit: fakeCameraKit(PHONES.unknown) });
  await tap(/^Approximate/);
  await layOut({ width: 400, height: 300 });
  await type("Width", "176");
  await type("Distance", "2 m");
  await gesture("Pan", "onUpdate", { x: 40 });
  // 1.76 m fills 0.8 of the short side at 2 m, so the diagonal takes in 1.1 ÷ 0.6, and 43.27 ÷ 1.833 is 23.6.
  expect(result("calibrated-equivalent")).toBe("23.6 mm");
  await tap("Save calibration");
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
  const { storage } = await openCamera("/calibration", { kit: fakeCameraKit(PHONES.triple), stored });
  await tap("Ultra-wide");
  expect(feed().opticId).toBe("ultraWide");
  await type("Width", "90");
  await type("Distance", "100 in");
  expect(screen.getByText(/should be near 13 mm/)).toBeOnTheScreen();
  expect(control("Save calibration")).toBeDisabled();
  await type("Distance", "100");
  await tap("Save calibration");
  expect(storage.read("phone").calibrations["test phone"]).toEqual({ main: 24, ultraWide: 14.42 });
});
