import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { onDemand } from "#utils/onDemand";
import { fakeTimerKit } from "../fakes/fakeTimerKit";
import { control, field, keyIn, openApp, restartApp, result, tap, type } from "../support/driveApp";
import { holdToEnd, lockFor } from "../support/driveTimer";

const EXPOSURE = "/timer?seconds=90&title=HP5 Plus";
const PROCESS = "/timer?kind=process&seconds=150&title=HP5 in Pyrocat&detail=N";

const clock = { now: () => Date.now(), advance: (ms) => jest.setSystemTime(Date.now() + ms) };
const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const styleOf = (element) => StyleSheet.flatten(element.props.style);
const bar = () => screen.queryByTestId("running-bar")?.props.accessibilityLabel;

let kit;
const open = (address, stored) => openApp(address, { stored, clock, timerKit: onDemand(async () => kit) });
const justHeard = () => kit.heard.splice(0).join(" ");

const tapAnywhere = () =>
  act(async () => {
    const { onStartShouldSetResponder, onResponderRelease } = screen.getByTestId("timer-screen").props;
    if (onStartShouldSetResponder()) onResponderRelease();
  });

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] });
  kit = fakeTimerKit();
});
afterEach(() => jest.useRealTimers());

describe("an exposure", () => {
  test("is loaded by its address, asks to ring before it starts, and is counted in at both ends", async () => {
    const { haptics } = await open(EXPOSURE);
    await pass(5);
    expect([result("time-left"), justHeard(), kit.awake]).toEqual(["1:30", "", false]);
    expect(kit.alarms.ask).toHaveBeenCalledTimes(1);

    await tap("Start");
    expect(screen.getByText("Open in 3 s")).toBeTruthy();
    expect(kit.booked[0]).toEqual({
      at: Date.now() + 93000,
      sound: "end",
      title: "HP5 Plus",
      body: "Close the shutter.",
    });
    await pass(3);
    expect([result("time-left"), justHeard(), kit.awake]).toEqual(["1:30", "count count count open", true]);
    await pass(89);
    expect([result("time-left"), justHeard()]).toEqual(["0:01", "warning count count count"]);
    await pass(1);
    expect([result("time-left"), justHeard(), result("time-since")]).toEqual(["0:00", "end", "Ended just now"]);
    expect([haptics.light.mock.calls.length, haptics.medium.mock.calls.length]).toEqual([6, 3]);
    await pass(65);
    expect([result("time-since"), justHeard(), kit.awake]).toEqual(["Ended 1 min 5 s ago", "", false]);
    expect(kit.alarms.ask).toHaveBeenCalledTimes(1);

    await tap("Again");
    expect(result("time-left")).toBe("1:30");
    await tap("Start");
    await pass(93);
    await tap("Done");
    expect(bar()).toBeUndefined();
  });

  test("is right after Back, a locked screen and a kill, replays nothing, and keeps its whole address", async () => {
    const devices = await open(`${EXPOSURE}&origin=sheet 3A`);
    await tap("Start");
    await pass(13);
    justHeard();
    await tap("Back");
    expect(bar()).toBe("Open the timer: HP5 Plus, 1:20");
    await lockFor(devices, 71);
    expect(bar()).toBe("Open the timer: HP5 Plus, get ready, 0:09");

    await restartApp("/", devices);
    expect(kit.booked.map(({ at }) => at - Date.now())).toEqual([9000]);
    await tap(/^Open the timer/);
    expect([result("time-left"), bar()]).toEqual(["0:09", undefined]);
    clock.advance(139000);
    await restartApp(`${EXPOSURE}&origin=sheet 3A`, devices);
    expect([result("time-since"), justHeard()]).toEqual(["Ended 2 min 10 s ago", ""]);
    expect(devices.storage.read("phone").timer.params).toEqual({
      seconds: "90",
      title: "HP5 Plus",
      origin: "sheet 3A",
    });

    const { timerKit } = await restartApp("/", { ...devices, timerKit: onDemand(async () => kit) });
    expect([bar(), timerKit.loaded]).toEqual(["Open the timer: HP5 Plus, ended 2 min 10 s ago", null]);
    await tap("Put the timer away");
    expect(bar()).toBeUndefined();
  });

  test("is not paused by a double tap or ended by a tap, and a pause is heard and can be undone", async () => {
    await open(EXPOSURE);
    await tap("Start");
    await pass(0.2);
    await tap("Pause");
    await tap("Hold to end");
    await pass(12.8);
    justHeard();
    await tap("Pause");
    await pass(20);
    expect([result("time-left"), justHeard(), kit.booked]).toEqual(["1:20", "knock knock knock", []]);
    await tap("Undo, and catch up");
    expect(result("time-left")).toBe("1:00");

    await pass(1);
    await tap("Pause");
    await pass(5);
    await tap("Start");
    await pass(4);
    expect([result("time-left"), justHeard()]).toEqual(["0:58", "knock count count count open"]);
    await holdToEnd();
    expect([result("time-left"), kit.booked, kit.awake]).toEqual(["1:30", [], false]);
  });

  test.each(["accessibilityAction", "accessibilityTap"])(
    "is ended by a screen reader's %s after a question",
    async (event) => {
      const { storage } = await open(EXPOSURE);
      await tap("Start");
      await act(async () => fireEvent(control("Hold to end"), event));
      expect(storage.read("phone").timer).not.toBeNull();
      await tap("End it");
      expect(storage.read("phone").timer).toBeNull();
    },
  );

  test("sent again by its tool is shown while it runs, and loaded afresh once it has ended", async () => {
    await open("/bellows?focal=150&extension=225&time=4");
    await tap("Start timer");
    await tap("Start");
    await tap("Back");
    await pass(5);
    await tap("Start timer");
    expect(result("time-left")).toBe("7 s");
    await tap("Back");
    await pass(10);
    await tap("Start timer");
    expect(result("time-left")).toBe("9 s");
    await tap("Start");
    expect(control("Pause")).toBeTruthy();
  });

  test("asks before it takes another's place", async () => {
    const devices = await open(EXPOSURE);
    await tap("Start");
    await pass(13);
    await restartApp("/timer?seconds=2.25", devices);
    await tap("Start");
    await tap("Keep it");
    expect([result("time-left"), bar()]).toEqual(["2.25 s", "Open the timer: HP5 Plus, 1:20"]);
    await tap("Start");
    await tap("End it and start");
    expect(kit.booked.map(({ at }) => at - Date.now())).toEqual([5250]);
  });

  test("names what is wrong with an address's time, and takes a typed one", async () => {
    await open("/timer?seconds=-4");
    expect(screen.getByText("The time must be between 0.001 s and 99:59:59.")).toBeTruthy();
    expect(result("time-left")).toBeUndefined();
    expect(control("Start")).toBeDisabled();
    for (const [text, shown] of Object.entries({ "1:49": "1:49", "2,5 MIN": "2:30", "1/2": "0.5 s", 8: "8 s" })) {
      await keyIn("Exposure time", text);
      expect(result("time-left")).toBe(shown);
    }
  });
});

test.each([
  ["refused", /cannot ring once you lock/, "Open settings"],
  ["late", /may ring minutes late/, "Allow alarms"],
])("where alarms are %s it says so before Start, until that is put right", async (reach, words, remedy) => {
  kit.reach = reach;
  const devices = await open(EXPOSURE);
  expect(screen.getByText(words)).toBeTruthy();
  await tap(remedy);
  expect(kit.alarms.openSettings).toHaveBeenCalledWith(reach);
  kit.reach = "rings";
  await lockFor(devices, 5);
  expect(screen.queryByText(words)).toBeNull();
});

test("the screen is dark in a light appearance, and dim red is remembered and reaches its sheets", async () => {
  const devices = await open(EXPOSURE);
  expect(styleOf(screen.getByTestId("time-left")).color).toBe("rgba(242, 242, 247, 1)");
  await tap("Dim red");
  await restartApp(EXPOSURE, devices);
  expect(styleOf(screen.getByText(/^Any screen can fog film/)).color).toBe("rgba(242, 0, 0, 1)");
  await tap("Hear the sounds");
  expect(styleOf(screen.getByText("Open the shutter")).color).toBe("rgba(242, 0, 0, 1)");
  await tap(/^Close the shutter/);
  expect(justHeard()).toBe("end");
});

test("nothing of it loads until it is needed; its bar then takes the bottom inset, and remounts no screen", async () => {
  jest.replaceProperty(initialWindowMetrics, "insets", { top: 47, right: 0, bottom: 34, left: 0 });
  const devices = await open("/");
  expect(devices.timerKit.loaded).toBeNull();
  await restartApp(EXPOSURE, devices);
  await tap("Start");
  await tap("Back");
  await lockFor(devices, 100);
  const page = () => screen.UNSAFE_getByType("RCTScrollView");
  const above = page();
  const { paddingBottom } = above.props.contentContainerStyle;
  await tap("Put the timer away");
  expect(page() === above).toBe(true);
  expect(page().props.contentContainerStyle.paddingBottom).toBe(paddingBottom + 34);
});

describe("a process", () => {
  test("can be followed by ear, and waits between steps for a tap anywhere", async () => {
    await open(PROCESS);
    await tap("Start");
    await pass(7);
    expect(["Develop · N", "Agitate · 6 s", "17:56 to go"].map((text) => screen.getByText(text))).toHaveLength(3);
    await tapAnywhere();
    await pass(146);
    expect(justHeard()).toBe(
      "count count count bell agitate rest agitate rest agitate rest warning count count count end",
    );
    await pass(15);
    expect([justHeard(), result("time-left"), result("time-since")]).toEqual([
      "knock knock",
      "0:30",
      "Develop ended 15 s ago",
    ]);

    await tapAnywhere();
    await pass(30);
    expect(justHeard()).toBe("bell bell agitate warning count count count end");
    await tap("Next step");
    await pass(2);
    expect(justHeard()).toBe("bell bell bell agitate");
    await tap("Back");
    expect(bar()).toBe("Open the timer: Fix, agitate now, 4:58");

    await tap(/^Open the timer/);
    await holdToEnd();
    expect([result("time-since"), kit.booked]).toEqual(["Ended just now", []]);
  });

  test("with a pre-soak and a set pause runs on behind a locked screen", async () => {
    const devices = await open(PROCESS);
    await tap("Pre-soak: 1 min");
    await tap("Between steps, wait for: 10 s");
    await tap("Start");
    const ends = kit.booked.filter(({ sound }) => /end|finish/.test(sound)).map(({ at }) => (at - Date.now()) / 1000);
    expect(ends).toEqual([63, 223, 263, 573, 1183]);
    await lockFor(devices, 300);
    expect([result("time-left"), result("time-to-go"), justHeard()]).toEqual(["4:33", "14:43 to go", "count"]);
    await lockFor(devices, 882);
    await pass(1);
    expect(justHeard()).toBe("finish");
  });

  test("of the user's own is edited, kept, remembered and deleted", async () => {
    const devices = await open(PROCESS);
    await tap("Process: Ilford");
    await tap(/^Stand/);
    await tap("Edit the steps");
    await tap("Edit step 2, Stop");
    await tap("Remove step");
    await tap("Close");
    await tap("Keep editing");

    await tap("Add a step");
    await type("Step", "=Rinse");
    await keyIn("Time", "2");
    expect(screen.getByText("Is that minutes or seconds?")).toBeTruthy();
    await tap("Use 2 min");
    await tap("Timed");
    await keyIn("At the start, for", "0,5 min");
    await keyIn("Then for", "1:00");
    await tap("Done");
    expect(screen.getByText("This must be longer than the agitation.")).toBeTruthy();
    await keyIn("Then for", "5");
    await type("In every", "");
    expect(screen.getByText("Say how often, or empty both.")).toBeTruthy();
    await keyIn("In every", "45 S");
    await tap("Done");
    await tap("Move step 4 up");
    await tap("Move step 3 up");
    await keyIn("Pre-soak", "3 min");
    await keyIn("Pause between steps", "20");
    await keyIn("Warning to drain", "15 s");
    expect(field("Name").props.value).toBe("My Stand");
    await tap("Save");

    const [saved] = devices.storage.read("processes");
    expect(saved).toMatchObject({ name: "My Stand", presoakS: 180, pauseS: 20, drainS: 15 });
    expect(saved.steps[1]).toEqual({ name: "=Rinse", seconds: 120, agitation: { firstS: 30, forS: 5, everyS: 45 } });
    await restartApp("/timer?kind=process&seconds=20", devices);
    expect(result("timer-steps")).toMatch(
      /^1Pre-soak3:002Develop.*0:203=RinseFirst 30 s, then 5 s in every 45 s2:004Fix/,
    );
    await tap("Change the time");
    await keyIn("Development time", "1 h");
    await tap("Pre-soak: None");
    expect([result("time-left"), devices.storage.read("processes")]).toEqual(["1:00:00", [saved]]);

    await tap("Edit the steps");
    await tap("Delete process");
    await tap("Delete");
    expect(devices.storage.read("processes")).toEqual([]);
    expect(control("Process: Ilford")).toBeTruthy();
  });
});
