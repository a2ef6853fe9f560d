import { act, fireEvent, screen } from "@testing-library/react-native";
import { SAMPLE_DARKROOM } from "../../dev/darkroomData";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { manySheets, SAMPLE_SHEETS } from "../../dev/sampleSheets";
import { control, field, keyIn, openApp, pick, restartApp, result, tap, type } from "../support/driveApp";
import { holdToEnd, lockFor } from "../support/driveTimer";

const DAY_S = 24 * 3600;
const EXPOSURE = "/reciprocity?film=hp5-plus&time=10";
const NOTEBOOK = { ...SAMPLE_DARKROOM, sheets: SAMPLE_SHEETS, storageVersion: 2 };

const shows = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
const lacks = (text) => expect(screen.queryByText(text)).toBeNull();
const sheetsIn = ({ storage }) => storage.read("sheets");
const waitingIn = (devices) => sheetsIn(devices).flatMap(({ developed, holder }) => (developed ? [] : holder));
const develop = (group) => act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Develop" })[group]));

async function tapAll(...names) {
  for (const name of names) await tap(name);
}

async function startFirstGroup() {
  await develop(0);
  await type("Base time", "10:00");
  await tapAll("Mix the developer", "Start timer", "Start");
}

test("from a metered 4 s close-up to a developed sheet, across restarts, with no figure typed twice", async () => {
  const typing = jest.spyOn(fireEvent, "changeText");
  const devices = await openApp("/", { stored: SAMPLE_KIT });
  await tapAll(/^Bellows Extension/, /^Choose a lens/, /^150 mm/);
  await type("Bellows extension", "225");
  await type("Metered time", "4");
  await tapAll("Correct for reciprocity", "HP5 Plus", "Orange", "Start timer", "Start");
  // (4 × 2.25 × 4)^1.31
  expect(result("time-left")).toBe("1:49");

  devices.clock.advance(120000);
  await restartApp("/", devices);
  await tapAll(/^Open the timer/, "Note this sheet");
  await type("Holder", "3a");
  await type("Aperture", "32");
  await tapAll("N−1", "Save", "Done");

  devices.clock.advance(3 * DAY_S * 1000);
  await restartApp("/", devices);
  await tap("1 to develop");
  shows("HP5 Plus · N−1");
  shows("150 mm · f/32 · 1:49 · Orange");
  await tapAll("Develop", "Add Conventional film");
  await type("Base time", "10:00");
  await type("Temperature", "23");
  // 600 × 0.7 × exp(−0.24)
  expect(result("adjusted-time")).toBe("5:30");
  await tap("Mix the developer");
  shows("Developing 1 sheet of 4×5");
  shows(/gets 9.8.ml of Rodinal and wants 1.3.ml/);
  await tapAll("Start timer", "Start");
  expect(result("time-left")).toBe("5:30");
  for (const seconds of [333, 30, 300]) {
    await lockFor(devices, seconds);
    await tap("Next step");
  }

  devices.clock.advance(600000);
  await restartApp("/", devices);
  await tapAll(/^Open the timer/, "Mark 1 sheet developed");
  shows("Nothing to develop");
  await tap("Developed");
  shows(/Rodinal, 500 ml at 1\+50 · 5:30 · 23.°C/);
  expect(sheetsIn(devices)).toMatchObject([
    {
      holder: "3A",
      film: "HP5 Plus",
      size: "4x5",
      lens: "150 mm Apo-Sironar-S f/5.6",
      aperture: 32,
      meteredS: 4,
      filterFactor: 4,
      bellowsFactor: 2.25,
      exposedS: 109,
      n: -1,
      developed: { seconds: 330, celsius: 23, n: -1, profile: "Conventional film" },
    },
  ]);
  expect(typing.mock.calls.map(([, text]) => text)).toEqual(["225", "4", "3a", "32", "10:00", "23"]);
  typing.mockRestore();
});

describe("noting", () => {
  test("two taps save a sheet, and what is not given says so", async () => {
    const devices = await openApp("/bellows?focal=150&extension=225&time=1");
    await tapAll("Note this sheet", "Save");
    expect(sheetsIn(devices)).toEqual([
      {
        id: expect.any(String),
        notedAt: devices.clock.now(),
        size: "4x5",
        format: "4×5",
        lens: "150 mm",
        meteredS: 1,
        bellowsFactor: 2.25,
        exposedS: 2.25,
      },
    ]);
    await restartApp("/sheets", devices);
    shows("Film not given · N not given");
  });

  test("holders follow on, and an exposed side warns", async () => {
    const devices = await openApp(EXPOSURE, { stored: NOTEBOOK });
    await tapAll("Note this sheet", "Save", "Note this sheet");
    expect(field("Holder").props.value).toBe("6A");
    shows("This exposure is noted as 5B. Save adds another.");
    await keyIn("Holder", "3 b");
    shows("3B is already exposed");
    await keyIn("Holder", "1a");
    lacks(/already exposed/);
    await keyIn("Aperture", "wide");
    await tap("Save");
    shows(/not a number/);
    await keyIn("Aperture", "f/5,6");
    await tap("Save");
    expect(sheetsIn(devices).slice(5)).toMatchObject([
      { holder: "5B", film: "HP5 Plus", exposedS: 20 },
      { holder: "1A", aperture: 5.6 },
    ]);
  });

  test("a sheet noted before its timer is noted once, with the time that ran, and the next run is a new sheet", async () => {
    const devices = await openApp(EXPOSURE, { stored: NOTEBOOK });
    await tapAll("Note this sheet", "Save", "Start timer", "Change the time");
    await type("Exposure time", "25 s");
    await tap("Start");
    await lockFor(devices, 30);
    shows("This exposure is noted as 5B. Done makes its time 25 s.");
    lacks("Note this sheet");
    expect(control("Note another sheet")).toBeOnTheScreen();
    await tapAll("Done", "Start timer", "Start");
    await lockFor(devices, 30);
    await tapAll("Note this sheet", "Save");
    shows("This exposure is noted as 6A.");
    expect(sheetsIn(devices).slice(5)).toMatchObject([
      { holder: "5B", exposedS: 25 },
      { holder: "6A", exposedS: 20 },
    ]);
  });

  test("the same reading on another film is another exposure, and leaves the first sheet's time alone", async () => {
    const devices = await openApp(EXPOSURE);
    await tapAll("Note this sheet", "Save");
    await restartApp("/reciprocity?film=tri-x-320&time=10", devices);
    await tapAll("Start timer", "Start");
    await lockFor(devices, 60);
    await tapAll("Note this sheet", "Save", "Done", "Back", /^Sheets/);
    // Kodak's table: 10 s becomes 50 s, with 20% less development.
    expect(sheetsIn(devices).map(({ exposedS }) => exposedS)).toEqual([20, 50]);
    await develop(1);
    shows("Not in this time: develop 20% less");
  });

  test("from scratch, a roll takes a typed film and has no holder", async () => {
    const devices = await openApp("/sheets", { stored: NOTEBOOK });
    await tapAll("Developed", "Note a sheet");
    await pick(/^Film:/, "Svema 64", "Use “Svema 64”");
    await pick(/^Sheet or roll/, "120", "120");
    expect(screen.queryByLabelText("Holder")).toBeNull();
    await keyIn("Exposure time", "1/60");
    await tap("Save");
    shows("Birches in fog");
    expect(sheetsIn(devices).at(-1)).not.toHaveProperty("holder");
    await restartApp("/sheets", devices);
    for (const text of ["Svema 64 · N not given", "1 roll of 120", "1/60 s"]) shows(text);
  });

  test("exposures through a roll back share one roll and its N, until a new one is begun", async () => {
    const lensSets = [{ ...SAMPLE_KIT.lensSets[0], backs: ["6x12"] }];
    const devices = await openApp(EXPOSURE, {
      stored: { lensSets, "left.gear": { backsInUse: { field: "6x12" } }, storageVersion: 2 },
    });
    await tapAll("Note this sheet", "Save", "Note this sheet", "N+1", "Save");
    await tapAll("Note this sheet", "On the same roll", "N+1", "Save");
    await restartApp("/", devices);
    await tap("2 to develop");
    shows("HP5 Plus · N+1");
    shows("2 rolls of 120");
    lacks(/not given/);
  });
});

describe("developing", () => {
  test("a group brings its N and its film's last profile, and the day's temperature stays", async () => {
    const devices = await openApp("/sheets", { stored: NOTEBOOK });
    await develop(0);
    await type("Base time", "10:00");
    await type("Temperature", "23");
    // 600 × 0.75 × exp(−0.24)
    expect(result("adjusted-time")).toBe("5:54");
    await tap("Back");
    await develop(1);
    expect(control("Development profile: FP4 in Rodinal")).toBeOnTheScreen();
    // 900 × 1.3 × exp(−0.24)
    expect(result("adjusted-time")).toBe("15:20");
    await tap("Back");
    await lockFor(devices, DAY_S);
    await develop(1);
    expect(result("adjusted-time")).toBe("19:30");

    await tapAll("Mix the developer", "Back", "Back", "Back", /^Developer/);
    lacks(/^Developing|Start timer/);
    shows("Optional · rolls or sheets");
  });

  test("one film's base time is never taken for another's", async () => {
    await openApp("/sheets", { stored: NOTEBOOK });
    await develop(1);
    await tap("Back");
    await develop(0);
    expect(field("Base time").props.value).toBe("");
    await type("Base time", "10:00");
    await tap("Back");
    await develop(0);
    expect(result("adjusted-time")).toBe("7:30");
  });

  test("only the sheets in the tank are marked, with the developer and the time that really ran", async () => {
    const devices = await openApp("/sheets", { stored: NOTEBOOK });
    await develop(0);
    await type("Base time", "10:00");
    await tap("Mix the developer");
    shows(/wants 2.5.ml/);
    await tapAll(/Developing 2 sheets/, /^3B/, "Develop 1 sheet of 4×5");
    shows(/wants 1.3.ml/);
    await pick(/^Rodinal(?! stand)/, "hypam", /^Hypam/);
    await tapAll("Start timer", "Change the time");
    await type("Development time", "8:00");
    await tap("Start");

    await restartApp(EXPOSURE, devices);
    await tapAll("Note this sheet", "N−1", "Save", /^Open the timer/);
    await lockFor(devices, 490);
    await holdToEnd();
    await tap("Mark 1 sheet developed");
    expect(waitingIn(devices)).toEqual(["3B", "5A", "5B"]);
    expect(sheetsIn(devices)[2].developed).toMatchObject({ mix: "Rodinal, 500 ml at 1+50", seconds: 480 });
    expect(sheetsIn(devices)[2].developed).not.toHaveProperty("celsius");
  });

  test("the offer waits in Sheets when the next group takes the timer", async () => {
    const devices = await openApp("/sheets", { stored: NOTEBOOK });
    await startFirstGroup();
    await restartApp("/sheets", devices);
    lacks(/^Mark/);
    devices.clock.advance(460000);
    await develop(1);
    await tapAll("Mix the developer", "Start timer", "Start", "End it and start");
    await restartApp("/sheets", devices);
    await tap("Mark 2 sheets developed");
    expect(waitingIn(devices)).toEqual(["5A"]);
    expect(sheetsIn(devices)[3].developed.seconds).toBe(450);
  });

  test("sheets are marked, and unmarked, by hand", async () => {
    const devices = await openApp("/sheets", { stored: NOTEBOOK });
    await tapAll(/^HP5 Plus · N−1/, "Mark 2 sheets developed", /Birches/, "Developed");
    await keyIn("Developed for", "7:30");
    await keyIn("Temperature", "68F");
    await tapAll("Save", "Developed", /Mill stairs/, "Developed", "Save");
    expect(waitingIn(devices)).toEqual(["3B"]);
    expect(sheetsIn(devices)[4].developed).toEqual({ at: devices.clock.now(), seconds: 450, celsius: 20 });
  });
});

test("sheets are searched, edited, exported and deleted", async () => {
  const devices = await openApp("/sheets", { stored: NOTEBOOK });
  await type("Search", "lock");
  lacks("Mill window");
  await tapAll("1 in Developed", /Lock gates/);
  await type("Note", "-1 stop, lock");
  await tap("Save");
  expect(sheetsIn(devices)[1]).toEqual({ ...SAMPLE_SHEETS[1], note: "-1 stop, lock" });

  await tap("Export");
  expect(devices.files.shared).toEqual([
    {
      name: "swingback-sheets-2027-01-07.csv",
      mimeType: "text/csv",
      text: expect.stringContaining(`"'-1 stop, lock"`),
    },
  ]);
  await tapAll(/-1 stop/, "Delete sheet");
  expect(sheetsIn(devices)).toHaveLength(5);
  await tap("Delete");
  expect(sheetsIn(devices).map(({ holder }) => holder)).toEqual(["1A", "3A", "3B", "5A"]);
});

test("a sheet keeps its words when its lens and its film are gone", async () => {
  const devices = await openApp("/bellows", { stored: SAMPLE_KIT });
  await tapAll(/^Choose a lens/, /^90 mm/);
  await type("Bellows extension", "90");
  await type("Metered time", "10");
  await tapAll("Correct for reciprocity", "HP5 Plus", "Note this sheet", "Save");
  for (const key of ["lenses", "lensSets", "filmProfiles"]) await devices.storage.setItem(key, "[]");
  await restartApp("/sheets", devices);
  shows("HP5 Plus · N not given");
  await tap("90 mm · 20 s");
  expect(field("Lens").props.value).toBe("90 mm Nikkor-SW f/8");
});

test("5,000 sheets draw no more rows than 50", async () => {
  const rowCounts = [];
  for (const count of [50, 5000]) {
    await openApp("/sheets", { stored: { sheets: manySheets(count), storageVersion: 2 } });
    rowCounts.push(screen.getAllByHintText("Edits it").length);
    screen.unmount();
  }
  expect(rowCounts[1]).toBe(rowCounts[0]);
});
