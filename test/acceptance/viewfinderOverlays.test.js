import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { watchTilt } from "#device/camera/tilt";
import { phone, resetPhone } from "../fakes/expoPhone";
import { fakeCameraKit, feed, PHONES } from "../fakes/fakeCameraKit";
import { applyColour } from "../support/applyColour";
import { control, keyIn, result, tap } from "../support/driveApp";
import {
  gesture,
  hold,
  labels,
  layOut,
  openCamera,
  pressShutter,
  setAppState,
  STAGE,
  storedSets,
  styleOf,
  turnOf,
} from "../support/driveCamera";
import { readTags } from "../support/readTags";

jest.mock("expo-sensors", () => require("../fakes/expoPhone").PACKAGES.sensors);

const stored = storedSets({ field: ["4x5", [{ focalMm: 150, circleMm: 235 }, 300, 90]] });
// A centred 4×5 frame takes 0.88 of the stage's width.
const POINTS_PER_MM = (0.88 * STAGE.width) / 120;

const open = (query = "", cameras = "dual") =>
  openCamera(`/viewfinder${query}`, { stored, kit: fakeCameraKit(PHONES[cameras]) });

async function drag(translationX, translationY, { lift = true } = {}) {
  await gesture("Pan", "onStart", {});
  await gesture("Pan", "onUpdate", { translationX: translationX / 2, translationY: translationY / 2 });
  await gesture("Pan", "onUpdate", { translationX, translationY });
  if (lift) await gesture("Pan", "onEnd", {});
}

async function photoTags(kit) {
  await pressShutter();
  return readTags(kit.saved.at(-1).jpeg);
}

async function reopen() {
  for (const name of ["Back", /^Viewfinder/]) await tap(name);
  await layOut();
}

describe("All lenses", () => {
  const widthOf = ({ left, right }) => STAGE.width - left - right;

  test("draws each frame to scale, and a tap on a label or in a frame chooses its lens", async () => {
    const { kit } = await open();
    expect(screen.queryAllByRole("radio")).toEqual([]);
    await tap("All lenses");
    const others = screen.getAllByTestId("other-frame").map(({ props }) => props.style);
    expect([...others, styleOf("frame")].map(widthOf)).toEqual(
      [90, 300, 150].map((mm) => expect.closeTo((343.2 * 90) / mm, -0.3)),
    );
    expect(control("150 mm frame")).toBeChecked();

    await tap("90 mm frame");
    expect(labels()).toEqual(["4×5 in", "90 mm"]);
    await gesture("Tap", "onEnd", { x: 195 + 80, y: 300 });
    expect(result("focal-label")).toBe("150 mm");
    await gesture("Tap", "onEnd", { x: 195, y: 5 });
    expect(result("focal-label")).toBe("150 mm");
    await gesture("Tap", "onEnd", { x: 195, y: 300 });
    expect((await photoTags(kit)).FocalLength).toBe(300);
    // 120 ÷ 300 of the ultra-wide's 1.997, in 3,000 pixels.
    expect(kit.saved[0].crop.width).toBe(601);
    await reopen();
    expect(control("300 mm frame")).toBeChecked();
  });

  test("marks a lens that the phone cannot hold, hides none behind the mask, and turns its labels", async () => {
    await open("", "single");
    for (const name of ["All lenses", "Mask: dim"]) await tap(name);
    expect(control("90 mm frame, wider than device")).toBeOnTheScreen();
    expect(screen.queryByText("Wider than device")).toBeNull();
    expect(styleOf("mask").height).toBe(screen.getAllByTestId("other-frame")[0].props.style.top);
    await act(async () => feed().onReport({ turns: 3 }));
    expect(turnOf(screen.getByText("300"))).toBe("270deg");
  });
});

describe("rise and shift", () => {
  test("a drag reads in millimetres, marks the end of the circle, is recorded, and centres in a tap", async () => {
    const { kit, haptics } = await open();
    const centred = styleOf("frame");
    await drag(4, -20 * POINTS_PER_MM);
    expect(control("Rise 20 mm. Circle allows about 54 mm")).toBeOnTheScreen();
    expect(centred.top - styleOf("frame").top).toBeCloseTo(20 * POINTS_PER_MM, 0);
    expect(haptics.light).not.toHaveBeenCalled();
    await drag(0, -35 * POINTS_PER_MM);
    expect(control("Rise 55 mm. Circle runs out at about 54 mm")).toBeOnTheScreen();
    expect(styleOf("image-circle").borderColor).toBe(styleOf("frame").borderColor);
    expect(haptics.light).toHaveBeenCalledTimes(1);
    expect(await photoTags(kit)).toMatchObject({
      ImageDescription: "4×5 in, 150 mm, rise 55 mm",
      meta: { riseMm: 55 },
    });
    await tap("Centre");
    expect([result("movement"), styleOf("frame")]).toEqual([undefined, centred]);
  });

  test.each([
    [1, /^Rise/],
    [3, /^Fall/],
    [0, /^Shift 14 mm right$/],
  ])("held %i quarter turns round, a drag to the screen's right is %s", async (turns, reading) => {
    await open();
    await act(async () => feed().onReport({ turns }));
    await drag(40, 0);
    expect(result("movement")).toMatch(reading);
  });

  test("the first finger of a pinch moves nothing", async () => {
    await open();
    await drag(0, -30, { lift: false });
    await gesture("Pinch", "onStart", {});
    await gesture("Pan", "onUpdate", { translationX: 0, translationY: -60 });
    expect(result("movement")).toBeUndefined();
  });

  test("they carry to the next lens, but not to another format, visit or scene", async () => {
    const { clock } = await open("?rise=20");
    await tap(/^Lens:/);
    expect(control("Rise 20 mm. Image circle unknown")).toBeOnTheScreen();
    async function pocket(minutes) {
      await setAppState("background");
      clock.advance(minutes * 60000);
      await setAppState("active");
    }
    await pocket(1);
    expect(result("movement")).toBe("Rise 20 mm");
    for (const moveOn of [() => pocket(6), reopen, () => tap(/^Format:/)]) {
      await drag(0, -30);
      expect(result("movement")).toMatch(/^Rise/);
      await moveOn();
      expect(result("movement")).toBeUndefined();
    }
  });

  test("they can be typed, with no drag", async () => {
    await open();
    await hold(/^Lens:/);
    await tap("Rise and shift");
    await keyIn("Rise", "200");
    expect(screen.getByText("Rise must be between −120 and 120 mm.")).toBeOnTheScreen();
    await keyIn("Rise", "-1/2 in");
    await keyIn("Shift", "−7,5");
    await tap("Show it");
    await tap(/^Fall 12.7 mm, shift 7.5 mm left/);
    await keyIn("Rise", "");
    await tap("Show it");
    expect(result("movement")).toBe("Shift 7.5 mm left");
  });

  test.each(["rise=lots", "rise=500", "shift=1&shift=2"])("the address ?%s is refused in words", async (query) => {
    await open(`?${query}`);
    expect(screen.getByText(/^The link’s (rise|shift) was not used/)).toBeOnTheScreen();
    expect(result("movement")).toBeUndefined();
  });

  test("a frame that rises out of the main camera goes to the ultra-wide", async () => {
    await open("?rise=50");
    expect(feed().opticId).toBe("main");
    await drag(0, -30);
    expect([feed().opticId, screen.queryByText("Wider than device")]).toEqual(["ultraWide", null]);
  });

  test("with no wider camera it says so, on screen and in the photo", async () => {
    const { kit } = await open("?rise=70", "single");
    expect(screen.getByText("The frame runs past the phone’s view")).toBeOnTheScreen();
    expect(styleOf("frame")).toMatchObject({ borderTopWidth: 0, borderBottomWidth: 2 });
    // The phone sees 99.9 mm above the axis, and the film starts at 22.5.
    expect((await photoTags(kit)).ImageDescription).toMatch(
      /rise 70 mm. Shows less than this lens: 81% of its height.$/,
    );
  });

  test("a frame that is wholly out of sight cannot be shot", async () => {
    await open("?focal=90&rise=120", "single");
    expect(screen.getByText("The frame has left the phone’s view")).toBeOnTheScreen();
    expect(control("Shutter")).toBeDisabled();
    await tap("Centre");
    expect(control("Shutter")).toBeEnabled();
  });

  test("a lens that cannot cover a format says so", async () => {
    await open("?set=field&format=8x10");
    expect(screen.getByText("The circle does not cover this format")).toBeOnTheScreen();
  });
});

test("a photo that is wider than the device, or through a fisheye, says that it shows less", async () => {
  const sets = storedSets({ wide: ["4x5", [90, { focalMm: 150, kind: "fisheye" }]] });
  const { kit } = await openCamera("/viewfinder", { stored: sets });
  // 89.9 mm of the film's 120 are seen, so the diagonal is 130.8 and not 153.
  const tags = await photoTags(kit);
  expect(tags.ImageDescription).toBe("4×5 in, 90 mm. Shows less than this lens: 75% of its width.");
  expect([tags.FocalLength, tags.FocalLengthIn35mmFormat]).toEqual([undefined, 30]);
  await tap(/^Lens:/);
  expect((await photoTags(kit)).ImageDescription).toBe("4×5 in, 150 mm. Shows less than this lens.");
});

test("mono goes through a filter, live and saved, and one tap still brings colour back", async () => {
  const { kit } = await open();
  const skyTone = () => applyColour(feed().look.colourFor(), [90, 140, 220])[0];
  expect(screen.queryByText("Filter")).toBeNull();
  await tap("Mono");
  const unfiltered = skyTone();
  for (const name of ["Filter", "Red"]) await tap(name);
  await reopen();
  expect(skyTone()).toBeLessThan(unfiltered - 30);
  expect(control("Red filter preview")).toBeCollapsed();
  expect((await photoTags(kit)).ImageDescription).toBe("4×5 in, 150 mm, red filter preview");
  expect(kit.saved[0].colour).toEqual(feed().look.colourFor());
  await tap("Mono");
  expect(feed().look.colourFor()).toBeNull();
  expect((await photoTags(kit)).ImageDescription).toBe("4×5 in, 150 mm");
});

test("the level shows only with a sensor, redraws nothing else, and stops behind another screen", async () => {
  const { kit } = await openCamera("/viewfinder");
  const before = feed();
  expect(screen.queryByTestId("level")).toBeNull();
  for (const [up, label] of [
    [{ x: 0.01, y: 1, z: 0.01 }, "Level"],
    [{ x: 0.035, y: 1, z: -0.052 }, "Level: 3° up, 2° left"],
    [{ x: 1, y: 0.07, z: 0 }, "Level: 4° right"],
    [{ x: 0, y: 0.1, z: 1 }, undefined],
  ]) {
    await act(async () => kit.tilt(up));
    expect(screen.queryByTestId("level")?.props["aria-label"]).toBe(label);
  }
  expect(feed()).toBe(before);
  await tap("Add lenses");
  expect(kit.tilt).toBeNull();
});

test("the accelerometer reads the same way up on either platform, and a jolt is smoothed", async () => {
  resetPhone();
  await openCamera("/viewfinder", { kit: { ...fakeCameraKit(), watchTilt } });
  // Upright, an iPhone reports a y of −1 and an Android phone +1.
  const sign = Platform.OS === "ios" ? -1 : 1;
  await act(async () => phone.tilt({ x: 0, y: sign * 0.985, z: sign * -0.174 }));
  expect(screen.getByTestId("level")).toHaveAccessibleName("Level: 10° up");
  await act(async () => phone.tilt({ x: 0, y: sign, z: 0 }, 0.06));
  expect(screen.getByTestId("level")).toHaveAccessibleName("Level: 6° up");
  await tap("Back");
  expect(phone.tiltListeners.size).toBe(0);
});
