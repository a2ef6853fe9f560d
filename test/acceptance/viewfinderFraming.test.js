import { act, screen } from "@testing-library/react-native";
import { fakeCameraKit, feed, PHONES } from "../fakes/fakeCameraKit";
import { tap } from "../support/driveApp";
import { gesture, openCamera, pressShutter, STAGE, storedSets, styleOf, turnOf } from "../support/driveCamera";

const near = (...values) => values.map((value) => expect.closeTo(value, 2));

function liveShare() {
  const { left, top } = styleOf("frame");
  const { source } = feed().look;
  return [(1 - (2 * left) / STAGE.width) * source.width, (1 - (2 * top) / STAGE.height) * source.height];
}

async function savedShare(kit) {
  await pressShutter();
  const { crop, picture } = kit.saved.at(-1);
  return [crop.width / picture.width, crop.height / picture.height];
}

test.each([
  ["format=6x6&focal=80", false, [0.701, 0.526], false],
  ["format=4x5&focal=150", true, [0.634, 0.601], false],
  ["format=4x5&focal=150", false, [0.801, 0.476], false],
  ["format=6x17&focal=120", true, [0.467, 1], true],
])("%s (portrait: %s) shows and saves the same share of a 26 mm camera", async (query, portrait, share, tooWide) => {
  const { kit } = await openCamera(`/viewfinder?${query}`);
  if (portrait) await tap("Turn frame");
  expect(liveShare()).toEqual(near(...share));
  expect(await savedShare(kit)).toEqual(near(...share));
  expect(Boolean(screen.queryByText("Wider than device"))).toBe(tooWide);
});

test("held sideways, a landscape frame stays landscape and the labels turn with it", async () => {
  const { kit } = await openCamera("/viewfinder?format=6x17&focal=150");
  expect(screen.getByText("Hold the phone sideways to fit it")).toBeOnTheScreen();
  await act(async () => feed().onReport({ turns: 1 }));
  kit.pictureSize = { width: 4000, height: 3000 };
  expect(screen.queryByText("Wider than device")).toBeNull();
  expect(liveShare()).toEqual(near(0.374, 0.841));
  expect(await savedShare(kit)).toEqual(near(0.841, 0.374));

  for (const text of ["6×17", "150 mm", "Add lenses", "Mono"]) expect(turnOf(screen.getByText(text))).toBe("90deg");
});

test.each([
  ["upright", 0, [0.5 + 0.0668, 0.5 - 0.1001]],
  ["on its left side", 1, [0.5 + 0.1335, 0.5 + 0.0501]],
  ["on its right side", 3, [0.5 - 0.1335, 0.5 - 0.0501]],
])("held %s, 20 mm of rise and 10 of shift on 150 mm move the frame up and right", async (_, turns, centre) => {
  const { kit } = await openCamera("/viewfinder?format=6x7&focal=150&rise=20&shift=10");
  await act(async () => feed().onReport({ turns }));
  if (turns) kit.pictureSize = { width: 4000, height: 3000 };
  const { left, top, right, bottom } = styleOf("frame");
  const { source } = feed().look;
  expect([
    0.5 + ((left - right) / 2 / STAGE.width) * source.width,
    0.5 + ((top - bottom) / 2 / STAGE.height) * source.height,
  ]).toEqual(centre.map((share) => expect.closeTo(share, 2.7)));

  await pressShutter();
  const { crop, picture } = kit.saved[0];
  // A unit of the field is 5000 × 26 ÷ 43.27 pixels.
  expect([crop.x + (crop.width - picture.width) / 2, crop.y + (crop.height - picture.height) / 2]).toEqual(
    [200.3, -400.6].map((pixels) => expect.closeTo(pixels, -0.4)),
  );
});

test.each([
  ["single", ["main", "main", "main", "main"], 2],
  ["dual", ["ultraWide", "ultraWide", "main", "main"], 1],
  ["triple", ["ultraWide", "ultraWide", "main", "telephoto"], 1],
])("a %s camera phone uses the longest that holds each lens", async (phone, expected, tooWideCount) => {
  const kit = fakeCameraKit(PHONES[phone]);
  await openCamera("/viewfinder", { kit, stored: storedSets({ field: ["4x5", [47, 90, 150, 450]] }) });
  for (const [index, opticId] of expected.entries()) {
    expect(feed().opticId).toBe(opticId);
    expect(Boolean(screen.queryByText("Wider than device"))).toBe(index < tooWideCount);
    expect(await savedShare(kit)).toEqual(near(...liveShare()));
    await tap(/^Lens:/);
  }
});

test("a pinch that hovers where two cameras meet neither flips between them nor moves the frame", async () => {
  await openCamera("/viewfinder?format=4x5&focal=100", { kit: fakeCameraKit(PHONES.dual) });
  const seen = [];
  const frame = styleOf("frame");
  // The main camera holds 120 mm of film from 120.2 mm.
  for (const scale of [1.18, 1.24, 1.18, 1.35, 1.24, 1.35, 1.18]) {
    await gesture("Pinch", "onUpdate", { scale });
    seen.push(feed().opticId);
    expect(styleOf("frame")).toEqual(frame);
  }
  expect(seen.join()).toBe("ultraWide,ultraWide,ultraWide,main,main,main,ultraWide");
});
