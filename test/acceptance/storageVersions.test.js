import { screen } from "@testing-library/react-native";
import VERSION_1 from "../fixtures/storageVersion1.json";
import { openApp, restartApp, result } from "../support/driveApp";

test.each([
  ["/conversion", "angle-diagonal", "45.9°"],
  ["/bellows", "corrected-time", "36 s"],
  ["/reciprocity?time=10", "corrected-time", "1:20"],
  ["/developer", "volume-b", "19.4 ml"],
  ["/time?mode=adjust", "adjusted-time", "14:00"],
])("%s carries on from format version 1", async (address, testID, text) => {
  await openApp(address, { stored: VERSION_1 });
  expect(result(testID)).toBe(text);
});

test("its sets keep their cameras, zooms and fisheyes", async () => {
  await openApp("/lens-set?id=pentax", { stored: VERSION_1 });
  ["27–49 mm", "78.0–48.0°", "Fisheye"].forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
});

test("its calibration applies on the kind of phone that made it, and on no other", async () => {
  const devices = await openApp("/settings", { stored: VERSION_1 });
  expect(screen.getByText("Measured as 24.5 mm")).toBeOnTheScreen();
  await restartApp("/settings", { ...devices, phoneKind: "next year's" });
  expect(screen.queryByText(/^Measured as/)).toBeNull();
});
