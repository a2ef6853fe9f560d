import { screen } from "@testing-library/react-native";
import { SAMPLE_DARKROOM } from "../../dev/darkroomData";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { failing, memoryStorage } from "../fakes/memoryStorage";
import { openApp, restartApp, tap } from "../support/driveApp";
import { setAppState } from "../support/driveCamera";

const shows = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

test("a backup moves to a new phone, which shows what it holds before adding any of it", async () => {
  const old = await openApp("/settings", { stored: { ...SAMPLE_KIT, ...SAMPLE_DARKROOM } });
  await tap("Back up");
  expect(old.files.shared).toMatchObject([{ name: "swingback-backup-2027-01-07.json", mimeType: "application/json" }]);

  const { files, storage } = await restartApp("/settings", {});
  files.toPick = old.files.shared[0].text;
  await tap("Restore");
  ["2 lens sets", "5 lenses", "3 recipes", "2 development profiles", "5 new"].forEach(shows);
  expect(storage.texts.size).toBe(0);
  await tap("Restore");
  shows("Backup restored");
  expect(storage.read("recipes")).toEqual(SAMPLE_DARKROOM.recipes);

  await tap("Restore");
  expect(screen.getAllByText("Already here")).toHaveLength(4);
});

test("a cancelled picker says nothing, and a foreign file says why", async () => {
  const { files } = await openApp("/settings");
  await tap("Restore");
  expect(screen.queryByText(/^That /)).toBeNull();
  files.toPick = "<html>";
  await tap("Restore");
  shows("That file is not a Swingback backup.");
});

test("Settings shows that text has been set aside", async () => {
  await openApp("/settings", { stored: { recipes: "[{" } });
  shows("1 piece of data set aside");
});

test("sets that could not be read are not called none, and appear once they can be", async () => {
  let locked = true;
  await openApp("/lens-sets", {
    storage: failing(memoryStorage(SAMPLE_KIT), "getItem", (key) => locked && key === "lensSets"),
  });
  expect(screen.queryByText("No lens sets yet")).toBeNull();
  shows("Some saved data is out of reach");
  locked = false;
  expect(await screen.findByText("Field kit")).toBeOnTheScreen();
});

test("Home says when the data is from a newer release", async () => {
  await openApp("/", { stored: { ...SAMPLE_KIT, storageVersion: 3 } });
  shows("Your data is from a newer Swingback");
});

test("a recipe is not called saved until it is, and going to the background saves it", async () => {
  let full = true;
  const { storage } = await openApp("/developer", { storage: failing(memoryStorage(), "setItem", () => full) });
  await tap("Save as a recipe");
  await tap("Save");
  shows(/^Could not save/);
  expect(screen.queryByText("Recipe saved")).toBeNull();
  full = false;
  await setAppState("background");
  expect(storage.read("recipes")).toHaveLength(1);
  await setAppState("active");
});
