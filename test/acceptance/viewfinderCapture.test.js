import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { fakeCameraKit, feed, holdUp, PHONES } from "../fakes/fakeCameraKit";
import { control, result, tap } from "../support/driveApp";
import { layOut, openCamera, pressShutter, setAppState, storedSets } from "../support/driveCamera";
import { readTags } from "../support/readTags";

const SQUARE = "/viewfinder?format=6x6&focal=80";
const GEOTAGGING = { settings: { geotag: true } };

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
  const { kit } = await openCamera(SQUARE, { stored: GEOTAGGING });
  kit.location.ask.mockResolvedValue({ granted: false });
  await pressShutter();
  expect(screen.getByText(/^Location unavailable/)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(20000));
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
  expect(kit.location.ask).not.toHaveBeenCalled();
  expect(await readTags(kit.saved[0].jpeg)).not.toHaveProperty("GPSLatitude");
  for (const name of ["Back", "Settings", "Geotagging", "Back", /^Viewfinder/]) await tap(name);
  await layOut();
  await pressShutter();
  expect(await readTags(kit.saved[1].jpeg)).toMatchObject({
    GPSLatitudeRef: "S",
    GPSLongitudeRef: "W",
    latitude: expect.closeTo(-1.4558, 6),
    longitude: expect.closeTo(-48.5039, 6),
  });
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
  expect([kit.saved.length, kit.files.size]).toEqual([0, 0]);
  await pressShutter();
  expect(kit.saved).toHaveLength(1);
});

test("a refused camera leads to the system's settings, and starts on return", async () => {
  const kit = fakeCameraKit();
  kit.cameraPermission.ask.mockResolvedValue({ granted: false, canAskAgain: false });
  await openCamera(SQUARE, { kit });
  expect(feed()).toBeUndefined();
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
