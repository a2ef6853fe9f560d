import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { SAMPLE_DARKROOM, stepsOf } from "../../dev/darkroomData";
import { keyNames } from "../../dev/keyNames";
import { control, field, keyIn, openApp, pick, restartApp, result, results, tap, type } from "../support/driveApp";

const stored = { ...SAMPLE_DARKROOM, settings: { lastDevProfileName: "HP5 in Pyrocat" } };

async function press(keys) {
  for (const name of keyNames(keys)) await tap(name);
}

async function leaveAndReturn() {
  await tap("Back");
  await tap(/^Time Calculator/);
}

describe("the calculator", () => {
  test.each(["6:00 =", "6 × 2", "5:00 +", "1 − 2 ="])(
    "%s is kept on Back, and does not get in the way of 7:30 + 1:45",
    async (keys) => {
      await openApp("/time");
      await press(keys);
      const left = result("time-expression");
      await leaveAndReturn();
      expect(result("time-expression")).toBe(left);
      await press("7:30 + 1:45");
      expect(["time-expression", "time-result"].map(result)).toEqual(["7:30 + 1:45", "9:15"]);
    },
  );

  test("first keys that land before the screen redraws all count", async () => {
    await openApp("/time");
    await press("8:00");
    await leaveAndReturn();
    await act(async () => ["4", "5"].forEach((key) => fireEvent.press(control(key))));
    expect(result("time-result")).toBe("0:45");
  });

  test("an operator carries on with a kept sum, and × 1.250 is 1.25", async () => {
    await openApp("/time");
    await press("8:00");
    await leaveAndReturn();
    await press("× 1.250 =");
    expect(result("time-result")).toBe("10:00");
  });

  test("7:30 + 1:45 is 9:15 as it is typed, with a haptic for each key", async () => {
    const { haptics } = await openApp();
    await tap(/^Time Calculator/);
    await press("7:30 + 1:45");
    expect(result("time-result")).toBe("9:15");
    expect(haptics.light).toHaveBeenCalledTimes(9);
    await press("× 1.5 ⌫ 4 =");
    expect(["time-expression", "time-result"].map(result)).toEqual(["7:30 + (1:45 × 1.4) =", "9:57"]);
  });

  test("below zero is an error that keeps the previous value, until cleared", async () => {
    await openApp("/time");
    await press("1:00 − 2:00 =");
    expect(screen.getByText("A time cannot be below zero.")).toBeOnTheScreen();
    expect(result("time-result")).toBe("1:00");
    await press("C");
    expect(screen.queryByText(/below zero/)).toBeNull();
    expect(result("time-result")).toBe("0:00");
  });
});

describe("N adjust", () => {
  test("a new profile N+1 with factor 1.4 turns 10:00 into 14:00", async () => {
    const { storage } = await openApp("/time");
    await tap("N adjust");
    await tap("New profile");
    await type("Name", "N+1");
    await type("N+1 factor", "1.4");
    await tap("Save");
    await type("Base time", "10:00");
    expect(["adjusted-time", "n-factor", "time-change"].map(result)).toEqual(["14:00", "×1.4", "+4:00"]);
    expect(storage.read("devProfiles")).toContainEqual({ id: expect.any(String), name: "N+1", n: 1, factor: 1.4 });
  });

  test("a starting point is one tap, shows every step, and asks to be tested", async () => {
    await openApp("/time?base=10 min");
    await tap("Add Conventional film");
    expect(results("step-time")).toEqual(["6:00", "7:00", "10:00", "14:00", "20:00"]);
    await tap(/^N−1,/);
    expect(["adjusted-time", "time-change"].map(result)).toEqual(["7:00", "−3:00"]);
    expect(screen.getByText(/starting point\. Test it/)).toBeOnTheScreen();
    await tap("Development Profiles");
    await tap(/^Edit Conventional film/);
    await type("N−1 factor", "0.75");
    await tap("Save");
    await tap("Back");
    expect(result("adjusted-time")).toBe("7:30");
    expect(screen.queryByText(/starting point\. Test it/)).toBeNull();
  });

  test("it takes the calculator's result unrounded, and never over a typed base unasked", async () => {
    await openApp("/time", { stored });
    await press("10:01 ÷ 2 =");
    await tap("N adjust");
    await tap(/^N−1,/);
    // 300.5 s × 0.75 is 225.4 s. From the rounded 5:01 it would be 3:46.
    expect(result("adjusted-time")).toBe("3:45");
    await type("Base time", "8:00");
    await tap("Calculator");
    await press("4:00");
    await tap("N adjust");
    expect(result("adjusted-time")).toBe("6:00");
    await tap("Use the result, 4:00");
    expect(result("adjusted-time")).toBe("3:00");
  });

  test("a new answer replaces an earlier visit's base, but an old answer does not", async () => {
    await openApp("/time?base=10:00", { stored });
    await leaveAndReturn();
    await press("2:00");
    await leaveAndReturn();
    await tap("N adjust");
    expect(result("adjusted-time")).toBe("14:00");
    expect(screen.queryByText(/^Use the result/)).toBeNull();
    await tap("Calculator");
    await press("5:00");
    await tap("N adjust");
    expect(result("adjusted-time")).toBe("7:00");
  });

  test("a base time is keyed in as people write it, and comes back as it was left", async () => {
    await openApp("/time?mode=adjust", { stored });
    for (const text of ["7:30", "7,5 min", "450"]) {
      await keyIn("Base time", text);
      expect(result("adjusted-time")).toBe("10:30");
    }
    for (const [text, adjusted] of [["7'30", "10:30"], [""], ["7:5"]]) {
      await keyIn("Base time", text);
      await leaveAndReturn();
      await tap("N adjust");
      expect([field("Base time").props.value, result("adjusted-time")]).toEqual([text, adjusted]);
    }
    expect(screen.getByText(/seconds with two digits/)).toBeOnTheScreen();
  });

  test.each([
    ["Use 7:30", "10:30"],
    ["Use 7.3 min", "10:13"],
  ])("a base of 7.30 has the offer “%s”", async (offer, adjusted) => {
    await openApp("/time?mode=adjust", { stored });
    await keyIn("Base time", "7.30");
    await tap(offer);
    expect(result("adjusted-time")).toBe(adjusted);
  });

  test("a bare 10 is plainly seconds, and one tap makes it minutes", async () => {
    await openApp("/time?base=10", { stored });
    expect(screen.getByText("That is 10 seconds, not minutes.")).toBeOnTheScreen();
    expect(result("adjusted-time")).toBe("0:14");
    await tap("Use 10 min");
    expect(result("adjusted-time")).toBe("14:00");
  });

  test.each([
    ["0,5", "That is 0.5 s.", "0.7 s"],
    ["1/125", "That is 0.008 s.", "0.0112 s"],
    ["90", "That is 90 seconds, not minutes.", "2:06"],
    ["1:30", "That is 1 min 30 s.", "2:06"],
    ["10 s", "That is 10 s.", "0:14"],
    ["6 MIN", "That is 6 min.", "8:24"],
    ["1:75", "Seconds must be under 60.", undefined],
    ["100:00:00", /must be between .* and 99:59:59/, undefined],
    ["80 h", "The longest time is 99:59:59.", undefined],
  ])("a base of %s: %s", async (text, message, adjusted) => {
    await openApp("/time?base=5:00", { stored });
    await type("Base time", text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(result("adjusted-time")).toBe(adjusted);
  });

  test("the profile, step and base are there after a restart", async () => {
    const devices = await openApp("/time?base=10:00", { stored });
    await pick(/^Development profile:/, "fp4", "FP4 in Rodinal");
    await tap(/^N−1,/);
    await restartApp("/time?mode=adjust", devices);
    expect(control("Development profile: FP4 in Rodinal")).toBeOnTheScreen();
    expect(result("adjusted-time")).toBe("8:00");
  });

  test("a missing step is added where it is missed", async () => {
    await openApp("/time?base=10:00", { stored: { ...stored, settings: { lastDevProfileName: "FP4 in Rodinal" } } });
    await tap("Add a factor for N+2");
    await type("N+2 factor", "1,75");
    await tap("Save");
    expect(results("step-time")).toEqual(["8:00", "10:00", "13:00", "17:30"]);
    expect(result("adjusted-time")).toBe("17:30");
  });

  test("a profile with no N−1 says so, and headlines no other step", async () => {
    const devProfiles = [...stored.devProfiles, ...stepsOf("Pushed", { 0: 1, 2: 2 })];
    await openApp("/time?base=10:00", { stored: { ...stored, devProfiles } });
    await tap(/^N−1,/);
    await pick(/^Development profile:/, "pushed", "Pushed");
    expect(screen.getByText("“Pushed” has no N−1.")).toBeOnTheScreen();
    expect(["adjusted-time", "n-factor"].map(result)).toEqual([undefined, undefined]);
    await pick(/^Development profile:/, "fp4", "FP4 in Rodinal");
    expect(result("adjusted-time")).toBe("8:00");
  });

  test("a new profile N+1 is applied at once, whatever step an earlier visit left", async () => {
    await openApp("/time?base=10:00", { stored });
    await tap(/^N−1,/);
    await leaveAndReturn();
    await tap("N adjust");
    await tap(/^Development profile:/);
    await tap("New profile");
    await type("N+1 factor", "1.4");
    await tap("Save");
    expect(control("Development profile: My profile")).toBeOnTheScreen();
    expect(result("adjusted-time")).toBe("14:00");
  });
});

describe("a step in an address", () => {
  test("is selected, and outlasts the making of a first profile", async () => {
    await openApp("/time?mode=adjust&n=-1&base=600&temperature=20");
    expect(screen.getByText("N−1 needs a development profile.")).toBeOnTheScreen();
    expect(control("Start timer")).toBeDisabled();
    await tap("Add Conventional film");
    expect(result("adjusted-time")).toBe("7:00");
  });

  test.each([["0", "10:00"], ["+2", "19:00"], ["N-1", "7:30"], ["0.5"], ["3"]].map(([n, time]) => [n, time]))(
    "n=%s gives %s",
    async (n, adjusted) => {
      await openApp(`/time?mode=adjust&base=600&n=${n}`, { stored });
      expect(result("adjusted-time")).toBe(adjusted);
    },
  );
});

describe("temperature", () => {
  const DAY_MS = 24 * 3600 * 1000;

  test("10:00 is an estimated 7:52 at 23 °C and 7:20 at 75 °F, with no profile", async () => {
    await openApp("/time?mode=adjust&base=600&temperature=23");
    expect(result("adjusted-time")).toBe("7:52");
    expect(screen.getByText("Estimate for N")).toBeOnTheScreen();
    expect(result("temperature-factor")).toBe("×0.79");
    expect(screen.getByText(/for black-and-white film/)).toBeOnTheScreen();
    await keyIn("Temperature", "75");
    expect(result("adjusted-time")).toBeUndefined();
    await tap("°F");
    expect(result("adjusted-time")).toBe("7:20");
    await tap("°C");
    expect([field("Temperature").props.value, result("adjusted-time")]).toEqual(["23.89", "7:20"]);
    await keyIn("Temperature", "68F");
    expect(result("adjusted-time")).toBe("10:00");
  });

  test("outside 14–30 °C there is no figure, and under five minutes there is a note", async () => {
    await openApp("/time?base=600&n=0&temperature=28", { stored });
    expect(screen.queryByText(/Under five minutes/)).toBeNull();
    await keyIn("Temperature", "30");
    expect(result("adjusted-time")).toBe("4:30");
    expect(screen.getByText(/Under five minutes/)).toBeOnTheScreen();
    await keyIn("Temperature", "30,5");
    expect([...results("adjusted-time"), ...results("step-time")]).toEqual([]);
    expect(screen.getByText("Temperature must be between 14 and 30 °C.")).toBeOnTheScreen();
    expect(control("Start timer")).toBeDisabled();
  });

  test("it is kept for the day, but not for the next, nor for an address", async () => {
    const devices = await openApp("/time?base=600&n=0&temperature=23", { stored });
    await restartApp("/time?mode=adjust", devices);
    expect(result("adjusted-time")).toBe("7:52");
    devices.clock.advance(DAY_MS);
    await restartApp("/time?mode=adjust", devices);
    expect([field("Temperature").props.value, result("adjusted-time")]).toEqual(["", "10:00"]);
    await tap("°F");
    await keyIn("Temperature", "75");
    await restartApp("/time?base=600", devices);
    expect(result("adjusted-time")).toBe("10:00");
    await restartApp("/time?temperature=23", devices);
    expect(result("adjusted-time")).toBe("7:52");
  });

  test("it is dropped from a screen that stays open overnight", async () => {
    const { clock } = await openApp("/time?base=600&n=0&temperature=23", { stored });
    clock.advance(DAY_MS);
    await waitFor(() => expect(result("adjusted-time")).toBe("10:00"), { timeout: 10000 });
    expect(screen.getByText(/from another day/)).toBeOnTheScreen();
  });

  test("a profile keeps its normal time and temperature, and lends them to no other", async () => {
    const devices = await openApp("/time?base=5:00&n=0", { stored });
    await restartApp("/development-profiles", devices);
    await tap(/^Edit FP4/);
    await keyIn("Normal time", "10");
    await tap("Save");
    await tap("Use 10 min");
    await keyIn("Timed at", "75.2 F");
    await tap("Save");
    await restartApp("/time?temperature=27", devices);
    await pick(/^Development profile:/, "fp4", "FP4 in Rodinal");
    expect([field("Base time").props.value, result("adjusted-time")]).toEqual(["10:00", "7:52"]);
    await pick(/^Development profile:/, "hp5", "HP5 in Pyrocat");
    expect(field("Base time")).toHaveDisplayValue("");
    await type("Base time", "20:00");
    await pick(/^Development profile:/, "fp4", "FP4 in Rodinal");
    expect(result("adjusted-time")).toBe("15:44");
    await tap("Use the normal time, 10:00");
    expect(result("adjusted-time")).toBe("7:52");
  });
});

describe("Start timer", () => {
  test("takes the adjusted time as it is shown, under the profile's name", async () => {
    await openApp("/time?base=600&n=0&temperature=23", { stored });
    await tap("Start timer");
    expect(result("time-left")).toBe("7:52");
    expect(screen.getByRole("heading", { name: "HP5 in Pyrocat" })).toBeOnTheScreen();
  });

  test("takes the calculator's answer, but not half a number", async () => {
    await openApp("/time");
    await press("7:30 + 1:4");
    expect(control("Start timer")).toBeDisabled();
    await press("5");
    await tap("Start timer");
    expect(result("time-left")).toBe("9:15");
  });
});

describe("Development Profiles", () => {
  test("a profile made here leaves the profile and step in use", async () => {
    await openApp("/time?base=10:00", { stored });
    await tap(/^N−1,/);
    await tap("Development Profiles");
    await tap("Add Conventional film");
    await tap("New profile");
    await type("N+2 factor", "2");
    await tap("Save");
    await tap("Back");
    expect(control("Development profile: HP5 in Pyrocat")).toBeOnTheScreen();
    expect(result("adjusted-time")).toBe("7:30");
  });

  test.each([
    ["N+1", "140%", [], 1.4],
    ["N+1", "+40%", [], 1.4],
    ["N−1", "-30%", [], 0.7],
    ["N+1", "+0.4", ["Use ×1.4", "Save"], 1.4],
    ["N+1", "0.4", ["Use ×1.4"], 1.4],
    ["N−1", "1.25", ["Use ×0.8"], 0.8],
    ["N−1", "1.25", ["Save as typed"], 1.25],
  ])("%s of %s, after %j, is stored as %d", async (step, text, answers, factor) => {
    const { storage } = await openApp("/development-profiles", { stored: { devProfiles: [] } });
    await tap("New profile");
    await keyIn(`${step} factor`, text);
    await tap("Save");
    for (const answer of answers) {
      expect(storage.read("devProfiles")).toEqual([]);
      await tap(answer);
    }
    expect(storage.read("devProfiles").find(({ n }) => n).factor).toBe(factor);
  });

  test("renaming the profile in use keeps it chosen, and deleting it empties the picker", async () => {
    const { storage } = await openApp("/time?base=10:00", { stored });
    await tap("Development Profiles");
    await tap(/^Edit HP5/);
    await type("Name", "HP5 in PMK");
    await type("N−2 factor", "");
    await tap("Save");
    await tap("Back");
    expect(control("Development profile: HP5 in PMK")).toBeOnTheScreen();
    expect(results("step-time")).toEqual(["7:30", "10:00", "14:00", "19:00"]);

    await tap("Development Profiles");
    await tap(/^Edit HP5/);
    await tap("Delete profile");
    await tap("Delete");
    await tap("Back");
    expect(control("Development profile: none")).toBeOnTheScreen();
    expect(result("adjusted-time")).toBeUndefined();
    expect(storage.read("left.adjust").profileId).toBeNull();
    expect(storage.read("devProfiles").map(({ name }) => name)).toEqual(["FP4 in Rodinal", "FP4 in Rodinal"]);
  });

  test.each([
    ["N+1 factor", "3.1", /between 0.3 and 3/],
    ["N−2 factor", "0.29", /between 0.3 and 3/],
    ["N factor", "", /N factor is needed/],
    ["Name", " hp5 in pyrocat", /Another profile has this name/],
    ["Name", "x".repeat(61), /60 characters/],
  ])("%s of “%s” is refused, and stays to be corrected", async (label, text, message) => {
    const { storage } = await openApp("/development-profiles", { stored });
    await tap("New profile");
    await type(label, text);
    await tap("Save");
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(field(label).props.value).toBe(text);
    expect(storage.read("devProfiles")).toEqual(stored.devProfiles);
  });

  test("factors on the limits survive a restart", async () => {
    const devices = await openApp("/development-profiles");
    await tap("New profile");
    await type("N−2 factor", "0.3");
    await type("N+2 factor", "3");
    await tap("Save");
    await restartApp("/time?base=10:00", devices);
    expect(results("step-time")).toEqual(["3:00", "10:00", "30:00"]);
  });

  test("stored half steps and repeated steps are all shown, and survive an edit", async () => {
    const devProfiles = [
      { id: "half", name: "Tests", n: 0.5, factor: 1.2 },
      { id: "first", name: "Tests", n: 1, factor: 1.4 },
      { id: "second", name: "Tests", n: 1, factor: 1.5 },
    ];
    const { storage } = await openApp("/time?base=10:00", { stored: { devProfiles } });
    await pick("Development profile: none", "tests", "Tests");
    await tap(/^N\+1, ×1.5/);
    expect(result("adjusted-time")).toBe("15:00");
    await tap("Add a factor for N−1");
    await type("N−1 factor", "0.8");
    await tap("Save");
    expect(results("step-time")).toEqual(["8:00", "10:00", "12:00", "14:00", "15:00"]);
    expect(storage.read("devProfiles")).toEqual(expect.arrayContaining(devProfiles));
  });
});
