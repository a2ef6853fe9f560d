import { screen } from "@testing-library/react-native";
import { openSavedStore } from "#state/savedStore";
import { memoryStorage } from "../fakes/memoryStorage";
import VERSION_1 from "../fixtures/storageVersion1.json";
import { openApp, result } from "../support/driveApp";

// The fixtures are what released versions wrote. Never edit a fixture: add one for the next format.

test("format version 1 loads whole", async () => {
  const { storageVersion, ...records } = VERSION_1;
  const notify = jest.fn();
  const store = await openSavedStore(memoryStorage(VERSION_1), notify);
  expect(store.getState()).toMatchObject(records);
  expect(notify).not.toHaveBeenCalled();
});

test.each([
  ["/conversion", "angle-diagonal", "45.9°"],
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
