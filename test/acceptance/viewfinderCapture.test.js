import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { fakeCameraKit, feed, holdUp, PHONES } from "../fakes/fakeCameraKit";
import { memoryStorage } from "../fakes/memoryStorage";
import { control, openApp, result, tap } from "../support/driveApp";
import { layOut, openCamera, pressShutter, setAppState, storedSets } from "../support/driveCamera";
import { readTags } from "../support/readTags";

const SQUARE = "/viewfinder?format=6x6&focal=80";
const GEOTAGGING = { settings: { geotag: true } };

function answering(kit, status, canAskAgain = true) {
  for (const call of [kit.location.check, kit.location.ask]) call.mockResolvedValue({ status, canAskAgain });
  return kit;
}

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const locationCalls = (kit) => Object.values(kit.location).flatMap((call) => call.mock.calls).length;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("check 10: ten quick presses are counted, then saved as ten cropped photos", async () => {
  const { kit, haptics } = await openCamera(SQUARE);
  const release = holdUp(kit.expose);
  await pressShutter(10);
  expect(result("pending-count")).toBe("10");
  expect(kit.expose).toHaveBeenCalledTimes(1);
  await act(release);
  expect(kit.saved.map(({ crop }) => crop)).toEqual(Array(10).fill({ x: 448, y: 948, width: 2103, height: 2103 }));
  expect(new Set(kit.saved.map(({ name }) => name)).size).toBe(10);
  expect([result("pending-count"), kit.files.size]).toEqual([undefined, 0]);
  expect(haptics.medium).toHaveBeenCalledTimes(10);
});

test("check 11: with location denied, photos are saved without it and the toast shows once a launch", async () => {
  const { kit } = await openCamera(SQUARE, { kit: answering(fakeCameraKit(), "denied"), stored: GEOTAGGING });
  await pressShutter();
  expect(screen.getByText(/^Location unavailable/)).toBeOnTheScreen();
  await wait(20000);
  await tap("Back");
  await tap(/^Viewfinder/);
  await layOut();
  await pressShutter();
  expect(screen.queryByText(/^Location unavailable/)).toBeNull();
  expect(kit.saved).toHaveLength(2);
  expect(await readTags(kit.saved[0].jpeg)).not.toHaveProperty("GPSLatitude");
});

test("location is asked for, and written, only once geotagging is switched on", async () => {
  const { kit } = await openCamera(SQUARE);
  await pressShutter();
  expect(await readTags(kit.saved[0].jpeg)).not.toHaveProperty("GPSLatitude");
  for (const name of ["Back", "Settings"]) await tap(name);
  expect(locationCalls(kit)).toBe(0);
  await tap("Geotagging");
  expect(kit.location.ask).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/without a place/)).toBeNull();
  for (const name of ["Back", /^Viewfinder/]) await tap(name);
  await layOut();
  await pressShutter();
  expect(await readTags(kit.saved[1].jpeg)).toMatchObject({
    GPSLatitudeRef: "S",
    GPSLongitudeRef: "W",
    latitude: expect.closeTo(-1.4558, 6),
    longitude: expect.closeTo(-48.5039, 6),
  });
});

test("a refusal shows at the switch, which stays on, and goes once location is allowed", async () => {
  const { kit, storage } = await openCamera("/settings", { kit: answering(fakeCameraKit(), "denied") });
  await tap("Geotagging");
  expect(screen.getByText("Location access is off")).toBeOnTheScreen();
  expect(control("Geotagging")).toBeChecked();
  expect(storage.read("settings").geotag).toBe(true);

  answering(kit, "denied", false);
  for (const name of ["Ask again", "Back", "Settings", "Open settings"]) await tap(name);
  expect(kit.location.ask).toHaveBeenCalledTimes(2);
  expect(Linking.openSettings).toHaveBeenCalled();

  answering(kit, "granted").location.isSwitchedOn.mockResolvedValueOnce(false);
  await setAppState("active");
  expect(screen.getByText("This phone’s location is off")).toBeOnTheScreen();
  await setAppState("active");
  expect(screen.queryByText(/without a place/)).toBeNull();
});

test.each([SQUARE, "/negative"])(
  "%s seeks a fix from when it opens, and only while it is in front",
  async (address) => {
    const kit = fakeCameraKit();
    const releaseFix = holdUp(kit.location.find);
    await openCamera(address, { kit, stored: GEOTAGGING });
    await wait(20000);
    await act(releaseFix);
    await pressShutter();
    expect(await readTags(kit.saved[0].jpeg)).toMatchObject({ GPSLatitudeRef: "S" });
    await setAppState("background");
    await wait(100000);
    expect(kit.location.find).toHaveBeenCalledTimes(1);
    await setAppState("active");
    await tap("Back");
    await wait(100000);
    expect(kit.location.find).toHaveBeenCalledTimes(2);
    expect(kit.location.ask).toHaveBeenCalledTimes(1);
  },
);

test("a camera that stops in mid-burst says how many were lost, once the user is back to see it", async () => {
  const { kit, storage } = await openCamera(SQUARE);
  kit.expose.mockImplementation(async () => kit.expose.mock.calls.length > 3 && Promise.reject(new Error("Closed")));
  const release = holdUp(kit.expose);
  await pressShutter(10);
  await setAppState("background");
  await act(release);
  await wait(60000);
  const killedMeanwhile = memoryStorage(Object.fromEntries(storage.texts));
  await setAppState("active");
  expect(kit.saved).toHaveLength(3);
  expect(screen.getByText("7 photos were lost. The camera stopped.")).toBeOnTheScreen();

  screen.unmount();
  await openCamera("/", { storage: killedMeanwhile });
  expect(screen.getByText(/^7 photos were lost/)).toBeOnTheScreen();
});

test("a launch with no photo pending loads no camera", async () => {
  const { storage } = await openCamera(SQUARE);
  await pressShutter(2);
  screen.unmount();
  const { cameraKit } = await openApp("/", { storage, cameraKit: { load: jest.fn() } });
  await tap("Settings");
  expect(cameraKit.load).not.toHaveBeenCalled();
});

test("in a phone's browser, photos wait on either camera screen until a tap shares or discards them", async () => {
  const kit = fakeCameraKit();
  kit.gallery.needsSharing = true;
  await openCamera(SQUARE, { kit });
  await pressShutter(10);
  kit.gallery.share.mockResolvedValueOnce(false);
  for (const name of ["Save 10 photos", "Back", /^Negative Camera/]) await tap(name);
  await layOut();
  await pressShutter(2);
  await act(async () => feed().onReport({ failed: true }));
  for (const name of ["Save 10 of 12 photos", "Discard 2 photos", "Cancel"]) await tap(name);
  expect([kit.files.size, kit.gallery.share.mock.calls.length]).toEqual([2, 2]);
  for (const name of ["Discard 2 photos", "Discard"]) await tap(name);
  expect([kit.files.size, screen.queryByText(/^Save \d/)]).toEqual([0, null]);
});

test("each press keeps the lens, camera and colour of its moment", async () => {
  const kit = fakeCameraKit(PHONES.dual);
  await openCamera("/viewfinder", { kit, stored: storedSets({ field: ["4x5", [90, 150]] }) });
  const release = holdUp(kit.expose);
  await pressShutter(2);
  await tap(/^Lens:/);
  await tap("Mono");
  const mono = feed().look.colourFor();
  await pressShutter();
  await tap("Mono");
  await tap(/^Format:/);
  await act(release);

  expect(mono.matrix).toHaveLength(20);
  expect(kit.saved.map(({ picture, crop, colour }) => [picture.opticId, crop.width, colour])).toEqual([
    ["ultraWide", 2003, null],
    ["ultraWide", 2003, null],
    ["main", 2404, mono],
  ]);
  expect(await readTags(kit.saved[1].jpeg)).toMatchObject({ FocalLength: 90, FocalLengthIn35mmFormat: 25 });
  expect(await readTags(kit.saved[2].jpeg)).toMatchObject({ meta: { formatId: "4x5", focalMm: 150 } });
});

test.each([
  ["Back", "Field and darkroom tools for film"],
  ["Add lenses", "No lens sets yet"],
])("leaving by %s waits for the camera, but not for the saving", async (way, destination) => {
  const { kit } = await openCamera(SQUARE);
  const [releaseCamera, releaseGallery] = [kit.expose, kit.gallery.add].map(holdUp);
  await pressShutter(5);
  await tap(way);
  expect(screen.queryByText(destination)).toBeNull();
  await act(releaseCamera);
  expect(screen.getByText(destination)).toBeOnTheScreen();
  expect(feed()).toBeUndefined();
  await act(releaseGallery);
  expect(kit.saved).toHaveLength(5);
});

test("a refused gallery says so, and is asked once for a burst", async () => {
  const { kit } = await openCamera(SQUARE);
  kit.gallery.ask.mockResolvedValueOnce({ granted: false });
  await pressShutter(3);
  expect(screen.getByText("Photo not saved")).toBeOnTheScreen();
  expect(screen.getByText(/^3 photos were lost. Let Swingback add photos/)).toBeOnTheScreen();
  expect([kit.saved.length, kit.files.size]).toEqual([0, 0]);
  await pressShutter();
  expect(kit.saved).toHaveLength(1);
});

test("a refused camera leads to the system's settings, and starts on return", async () => {
  const kit = fakeCameraKit();
  kit.cameraPermission.ask.mockResolvedValue({ granted: false, canAskAgain: false });
  await openCamera(SQUARE, { kit });
  expect(feed()).toBeUndefined();
  Linking.openSettings.mockClear();
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  await setAppState("background");
  await setAppState("active");
  await layOut();
  expect(control("Shutter")).toBeEnabled();
  expect(kit.cameraPermission.ask).toHaveBeenCalledTimes(1);
});

test("the camera stops in the background, once a burst has been taken, and comes back", async () => {
  const { kit } = await openCamera(SQUARE);
  await setAppState("inactive");
  expect(feed()).toBeDefined();
  const release = holdUp(kit.expose);
  await pressShutter(3);
  await setAppState("background");
  await act(release);
  expect([feed(), kit.saved.length]).toEqual([undefined, 3]);
  await setAppState("active");
  await pressShutter();
  expect(kit.saved).toHaveLength(4);
});
