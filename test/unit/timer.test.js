import fc from "fast-check";
import { readFileSync } from "node:fs";
import * as v from "valibot";
import { alarmsFor } from "#photography/timer/alarms";
import { carriedOn, cutShort, neverPaused, paused, standingOf, started } from "#photography/timer/countdown";
import { cuesAfter } from "#photography/timer/cues";
import { addressText, readExposureTime, readStepTime } from "#photography/timer/inputs";
import { exposurePlan, processPlan, processWith, READY_PROCESSES } from "#photography/timer/processes";
import { TIMER_DATA } from "#photography/timer/records";
import { adviceOf, agoText, leftText, soundsOf } from "#photography/timer/words";

const PROCESS = { kind: "process" };
const readyPlan = (id, seconds, choices) => processPlan(PROCESS, seconds, { ...processWith(id, []), ...choices });
const allCues = (timer) => cuesAfter(timer, -1, 200).filter(({ sound }) => sound !== "knock");
const timesOf = (plan, name) =>
  allCues(started(plan, 0)).flatMap(({ sound, at }) => (sound === name ? at / 1000 - 3 : []));

const whole = (min, max) => fc.integer({ min, max });
const agitation = fc.oneof(
  fc.constantFrom(null, "continuous"),
  fc.record({ firstS: whole(1, 90) }),
  whole(5, 90).chain((everyS) =>
    fc.record({ firstS: whole(1, 90), forS: whole(1, everyS - 1), everyS: fc.constant(everyS) }),
  ),
);
const stepOf = (seconds) => fc.record({ name: fc.constant("Bath"), seconds, agitation });
const baths = fc.array(stepOf(whole(1, 120)), { maxLength: 3 });
const anyProcess = fc.record({
  steps: fc.tuple(baths, stepOf(fc.constant(null)), baths).map((steps) => steps.flat()),
  presoakS: fc.option(whole(1, 60), { freq: 2 }),
  pauseS: fc.option(whole(5, 30), { freq: 2 }),
  drainS: fc.option(whole(5, 60)),
});
const anyPlan = fc.oneof(
  whole(1, 200000).map((ms) => exposurePlan({}, ms / 1000)),
  fc.tuple(whole(1, 600), anyProcess).map((parts) => processPlan(PROCESS, ...parts)),
);

test("the ready processes keep to Ilford's and Kodak's sheets", () => {
  expect(timesOf(readyPlan("ilford", 200), "agitate")).toEqual([0.5, 60, 120, 180]);
  expect(timesOf(readyPlan("ilford", 200), "rest")).toEqual([10, 70, 130]);
  expect(timesOf(readyPlan("ilford", 200), "warning")).toEqual([190]);
  expect(timesOf(readyPlan("kodak", 125), "rest")).toEqual([5, 35, 65, 95]);
  expect(timesOf(readyPlan("stand", 3600), "rest")).toEqual([60]);
  expect(timesOf(readyPlan("continuous", 400), "rest")).toEqual([]);
  const bathsOf = (id) =>
    processWith(id, [])
      .steps.slice(1)
      .map(({ seconds }) => seconds);
  expect(["ilford", "kodak", "kodak-clearing", "kodak-t-max"].map(bathsOf)).toEqual([
    [30, 300, 600],
    [30, 240, 1800, 30],
    [30, 240, 30, 120, 300, 30],
    [30, 300, 1800],
  ]);
  expect(READY_PROCESSES.filter((process) => !v.is(TIMER_DATA.collections.processes.record, process))).toEqual([]);
});

test.each([
  [0.5, "count 0, count 1000, count 2000, open 3000, end 3500"],
  [2.25, "count 0, count 1000, count 2000, open 3000, count 4250, end 5250"],
  [20, "count 0, count 1000, count 2000, open 3000, warning 13000, count 20000, count 21000, count 22000, end 23000"],
])("an exposure of %s s is cued to the millisecond", (seconds, cues) => {
  expect(
    allCues(started(exposurePlan({}, seconds), 0))
      .map(({ sound, at }) => `${sound} ${at}`)
      .join(", "),
  ).toBe(cues);
});

test("however it is paused, each step runs for exactly its time", () =>
  fc.assert(
    fc.property(whole(1, 60), fc.option(anyProcess), fc.uniqueArray(whole(0, 200)), (seconds, process, pausesAt) => {
      const plan = process ? processPlan(PROCESS, seconds, process) : exposurePlan({}, seconds);
      const counted = plan.steps.map(() => 0);
      let timer = started(plan, 0);
      for (let now = 0; standingOf(timer, now).phase !== "ended"; now += 1000) {
        if (pausesAt.includes(now / 1000)) timer = paused(timer, now);
        else if (now % 7000 === 0) timer = carriedOn(timer, now);
        const { phase, index } = standingOf(timer, now);
        if (phase === "running") counted[index]++;
      }
      expect(counted).toEqual(plan.steps.map((step) => step.seconds));
    }),
  ));

test("after any moves it can be stored, reads the same when loaded, and says something sensible", () =>
  fc.assert(
    fc.property(
      anyPlan,
      fc.array(fc.tuple(whole(0, 90000), fc.constantFrom(paused, carriedOn, carriedOn, neverPaused, cutShort))),
      (plan, moves) => {
        let now = 0;
        let timer = started(plan, now);
        for (const [wait, move] of moves) {
          timer = move(timer, (now += wait)) ?? timer;
          const loaded = v.parse(TIMER_DATA.phone.timer, JSON.parse(JSON.stringify(timer)));
          const standing = standingOf(loaded, now);
          expect(standing).toEqual(standingOf(timer, now));
          expect([leftText(loaded, standing), ...Object.values(adviceOf(loaded, standing, now))].join()).not.toMatch(
            /NaN|undefined|-\d/,
          );
        }
      },
    ),
  ));

test("undoing a pause leaves it as if it had run on", () =>
  fc.assert(
    fc.property(anyPlan, whole(0, 300000), whole(0, 300000), (plan, at, wait) => {
      const timer = started(plan, 0);
      expect(standingOf(neverPaused(paused(timer, at), at + wait), at + wait)).toEqual(standingOf(timer, at + wait));
    }),
  ));

test("taken one at a time, no cue is lost, repeated or sounded with another, and each can be heard beforehand", () =>
  fc.assert(
    fc.property(anyPlan, (plan) => {
      const timer = started(plan, 0);
      const cues = allCues(timer);
      expect(cues.map((_, index) => cuesAfter(timer, cues[index - 1]?.at ?? -1, 1)[0])).toEqual(cues);
      expect(soundsOf(plan).map(({ sound }) => sound)).toEqual(expect.arrayContaining(cues.map(({ sound }) => sound)));
    }),
  ));

test("no two cues share a sound", () => {
  const names = new Set([{}, PROCESS].flatMap((params) => soundsOf({ params }).map(({ sound }) => sound)));
  expect(new Set([...names].map((name) => readFileSync(`assets/sounds/${name}.wav`, "base64"))).size).toBe(9);
});

test("when a phone cannot hold every notification, each end is kept and the last of the rest says so", () => {
  const timer = started(readyPlan("kodak", 359999, { pauseS: 10 }), 0);
  const alarms = alarmsFor(timer, 10000, 64);
  expect(alarms).toHaveLength(64);
  expect(alarms.slice(0, 6).map(({ body }) => body)).toEqual([
    "Develop has ended. Next: Stop, 0:30.",
    "Stop has ended. Next: Fix, 4:00.",
    "Fix has ended. Next: Wash, 30:00.",
    "Wash has ended. Next: Photo-Flo, 0:30.",
    "Photo-Flo has ended. That was the last step.",
    "Develop: agitate now.",
  ]);
  expect(alarms.at(-1)).toMatchObject({ at: 3000 + 59 * 30000, body: expect.stringContaining("Open Swingback") });
  expect(alarmsFor(paused(timer, 10000), 10000, 64)).toEqual([]);
});

test("a time that a tool hands over is read back unchanged", () =>
  fc.assert(
    fc.property(fc.oneof(whole(1, 99999), whole(1, 359999000)), (ms) => {
      expect(readExposureTime(addressText(String(ms / 1000)))).toEqual({ value: ms / 1000 });
      const seconds = Math.ceil(ms / 1000);
      expect(readStepTime(addressText(String(seconds)))).toEqual({ value: seconds });
    }),
  ));

test("a small bare number for a bath is asked about", () => {
  expect(readStepTime("7,5").offers.map(({ text }) => readStepTime(text).value)).toEqual([450, 8]);
  expect(["30", "10 s", "0:10"].map((text) => readStepTime(text).value)).toEqual([30, 10, 10]);
});

test("how long ago is to the second for an hour", () => {
  expect([999, 59999, 3599000, 3725000, 180000000].map(agoText)).toEqual([
    "just now",
    "59 s ago",
    "59 min 59 s ago",
    "1 h 2 min ago",
    "2 days ago",
  ]);
});
