import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { control, field, keyIn, openApp, restartApp, result, tap, type } from "../support/driveApp";

const MINUTE_MS = 60 * 1000;
const stored = {
  filmProfiles: [{ id: "hp5", name: "HP5 Plus", exponent: 1.31, thresholdS: 1 }],
  settings: { lastFilmProfileId: "hp5" },
};

const time = () => result("corrected-time");

async function fromHome(tool) {
  await tap("Back");
  await tap(tool);
}

async function measure(focal, extension) {
  await type("Focal length", focal);
  await type("Bellows extension", extension);
}

async function openCloseUp() {
  const devices = await openApp("/bellows?focal=150&extension=225&time=4", { stored });
  await tap("Correct for reciprocity");
  await tap("Orange");
  return devices;
}

test("Reciprocity lists each step with the time so far, and a tap removes one", async () => {
  await openCloseUp();
  expect([time(), result("added-stops")]).toEqual(["1:49", "+4.8"]);
  for (const text of ["Orange filter", "16 s", "150 mm at 225 mm · ×2.25", "36 s", "Ilford’s figure · p = 1.31"])
    expect(screen.getByText(text)).toBeOnTheScreen();
  await tap("Remove Bellows");
  expect(time()).toBe("38 s");
  await tap("Remove Orange filter");
  expect(time()).toBe("6 s");
  await tap("New");
  expect(time()).toBeUndefined();
  expect(control("Film: HP5 Plus")).toBeOnTheScreen();
});

test("the two tools share an exposure that has been handed over, whichever way one goes", async () => {
  await openCloseUp();
  await tap(/150 mm at 225 mm/);
  expect(time()).toBe("36 s");
  await type("Bellows extension", "300");
  await tap("Correct for reciprocity");
  // 64^1.31
  expect(time()).toBe("3:52");
});

test("checks 1, 5, 2 and 6 in turn: from Home, neither tool applies the other's figures", async () => {
  await openApp("/bellows", { stored });
  await measure("150", "225");
  await type("Metered time", "1");
  await fromHome(/^Reciprocity/);
  await type("Metered time", "10");
  expect(time()).toBe("20 s");
  await tap("Red");
  await fromHome(/^Bellows Extension/);
  expect(time()).toBe("2.25 s");
  await measure("210", "180");
  await fromHome(/^Reciprocity/);
  await tap("Red");
  await type("Metered time", "0.5");
  expect(time()).toBe("0.5 s");
});

test("“Bellows or a filter?” brings the last lens but not its extension, and Back keeps what was added", async () => {
  await openApp("/bellows?focal=100&extension=200&time=1&filter=8", { stored });
  await fromHome(/^Reciprocity/);
  await tap("4 s");
  await tap(/^Bellows or a filter/);
  const labels = ["Focal length", "Bellows extension", "Metered time", "Filter"];
  expect(labels.map((label) => field(label).props.value)).toEqual(["100", "", "4 s", ""]);
  await type("Bellows extension", "30");
  await tap("Back");
  expect(time()).toBeUndefined();
  await tap(/Too short to focus/);
  await type("Bellows extension", "300");
  await tap("Back");
  expect(time()).toBe("1:49");
});

test("an address brings in no remembered filter or extension", async () => {
  await restartApp("/reciprocity?time=10", await openCloseUp());
  expect(time()).toBe("20 s");
});

test("Reciprocity's fields come back as they were left, refused or not", async () => {
  const devices = await openApp("/reciprocity", { stored });
  await type("Metered time", "7:5");
  await type("Filter", "3.0");
  await restartApp("/reciprocity", devices);
  expect(field("Metered time")).toHaveDisplayValue("7:5");
  await tap("Use ×3");
  expect(field("Filter")).toHaveDisplayValue("×3");
});

describe("half an hour after the last edit", () => {
  const returnToFront = () =>
    act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
  beforeEach(() => AppState.addEventListener.mockClear());

  test("an exposure has lapsed, however often it was reopened", async () => {
    const devices = await openCloseUp();
    devices.clock.advance(20 * MINUTE_MS);
    await restartApp("/reciprocity", devices);
    expect(time()).toBe("1:49");
    devices.clock.advance(11 * MINUTE_MS);
    await fromHome(/^Reciprocity/);
    await type("Metered time", "10");
    expect(time()).toBe("20 s");
  });

  test("it is put away on a screen that stayed open, and can be brought back", async () => {
    const { clock } = await openApp("/bellows?focal=150&extension=225&time=4");
    clock.advance(20 * MINUTE_MS);
    await tap("Orange");
    clock.advance(29 * MINUTE_MS);
    await returnToFront();
    expect(time()).toBe("36 s");
    clock.advance(MINUTE_MS);
    await returnToFront();
    expect(time()).toBeUndefined();
    await tap(/^Bring back/);
    expect(time()).toBe("36 s");
  });

  test("typing does not revive it", async () => {
    const { clock } = await openCloseUp();
    clock.advance(31 * MINUTE_MS);
    await type("Metered time", "10");
    expect(time()).toBe("20 s");
  });
});

test("a filter of one's own is kept, stacks with the others, and can be edited and deleted", async () => {
  const devices = await openApp("/reciprocity?time=1/100", { stored });
  async function addFilter(name) {
    await tap("Other");
    await tap("Add my own");
    await type("Name", name);
    await keyIn("Strength", "ND 0.6");
    await tap("Save");
  }
  await addFilter("Centre");
  await tap("Other");
  await tap(/^Polariser/);
  await restartApp("/reciprocity", devices);
  expect(time()).toBe("0.1 s");
  expect(screen.getByText(/^No correction for the film/)).toBeOnTheScreen();

  await addFilter("centre");
  expect(screen.getByText("Another filter has this name.")).toBeOnTheScreen();
  await tap("Close");
  await tap("Discard");
  await tap("Edit Centre");
  await type("Strength", "8");
  await tap("Save");
  expect(devices.storage.read("filters")).toMatchObject([{ name: "Centre", factor: 8 }]);
  await tap("Edit Centre");
  await tap("Delete filter");
  await tap("Delete");
  await tap("Close");
  expect(time()).toBe("0.025 s");
});

test.each([
  ["/reciprocity?film=hp5-plus&time=36", "1:49", "HP5 Plus"],
  ["/bellows?focal=150&extension=225&time=90", "3:23", "150 mm"],
])("%s starts the timer on %s", async (address, shown, title) => {
  await openApp(address);
  expect(time()).toBe(shown);
  await tap("Start timer");
  expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
  expect(result("time-left")).toBe(shown);
});

test("a film with no figure is timed only by a button that says so", async () => {
  await openApp("/reciprocity?film=e100&time=30&filter=4");
  expect(control("Start timer")).toBeDisabled();
  await tap("Time 2 min, uncorrected");
  expect(await screen.findByTestId("time-left")).toHaveTextContent("2:00");
});
