import { screen } from "@testing-library/react-native";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { field, keyIn, openApp, restartApp, tap, type } from "../support/driveApp";

const TELE = { catalogueId: "fujinon-t-400-f8", focalMm: 400, kind: "telephoto", flangeMm: 260, circleMm: 220 };
const ANGULON = { catalogueId: "schneider-angulon-90-f6.8", focalMm: 90, flangeMm: 90, circleMm: 154, circleAtF: 16 };
const ZOOM = { focalMm: 55, zoomMaxMm: 100 };

async function edit(figures, setId = "field") {
  const lenses = [{ id: "a", setId, order: 0, label: "Mine", ...figures }];
  const devices = await openApp(`/lens-set?id=${setId}`, { stored: { storageVersion: 2, ...SAMPLE_KIT, lenses } });
  await tap(/Mine/);
  return { devices, saved: () => devices.storage.read("lenses")[0] };
}

test("a telephoto keeps its flange when its focal length is corrected, also after a restart", async () => {
  const { devices, saved } = await edit(TELE);
  await keyIn("Focal length", "390");
  await tap("Save");
  await restartApp("/lens-set?id=field", devices);
  expect(saved()).toMatchObject({ ...TELE, focalMm: 390 });
});

test("a flange that no longer suits the focal length is questioned", async () => {
  const { saved } = await edit(ANGULON);
  await type("Focal length", "210");
  await tap("Save");
  expect(saved().focalMm).toBe(90);
  await tap("Leave it unknown");
  expect([saved().focalMm, saved().flangeMm]).toEqual([210, undefined]);
});

test("a zoom stays a zoom unless the user says otherwise", async () => {
  const { saved } = await edit(ZOOM, "square");
  expect(field("Focal length")).toHaveDisplayValue("55–100");
  await keyIn("Focal length", "55-110");
  await tap("Save");
  expect(saved()).toMatchObject({ focalMm: 55, zoomMaxMm: 110 });

  for (const [answer, zoomMaxMm] of [
    ["60–110 mm zoom", 110],
    ["60 mm prime", undefined],
  ]) {
    await tap(/Mine/);
    await type("Focal length", "60");
    await tap("Save");
    await tap(answer);
    expect([saved().focalMm, saved().zoomMaxMm]).toEqual([60, zoomMaxMm]);
  }
});

test("each figure can be typed on its own keyboard, and the catalogue does not overrule it", async () => {
  const { devices, saved } = await edit({ ...ANGULON, sourced: true });
  expect(screen.getByText("Sourced, at f/16")).toBeOnTheScreen();
  await keyIn("Image circle", '6 1/2"');
  await keyIn("Aperture", "f/6,3");
  await tap(/^More details/);
  await keyIn("Flange", "8,8 cm");
  await keyIn("Pupil ratio", "1,1");
  await tap("Macro");
  await tap("Save");
  await restartApp("/lens-set?id=field", devices);
  expect(saved()).toMatchObject({ circleMm: 165.1, aperture: 6.3, flangeMm: 88, pupilRatio: 1.1, kind: "macro" });
  expect([saved().sourced, saved().circleAtF]).toEqual([undefined, undefined]);
});

test("a lens keeps its unit, and switching it does not round the length", async () => {
  const { saved } = await edit({ focalMm: 150 });
  await keyIn("Focal length", "7 1/4 in");
  await tap("Save");
  expect(saved()).toMatchObject({ focalMm: 184.15, unit: "in" });
  await tap(/Mine/);
  expect(field("Focal length")).toHaveDisplayValue("7¼");
  await tap("mm");
  expect(field("Focal length")).toHaveDisplayValue("184.2");
  await tap("Save");
  expect([saved().focalMm, saved().unit]).toEqual([184.15, undefined]);
});
