const { tap, type } = require("../../browser/drive");
const { pressKeys } = require("../../browser/pressKeys");
const { SAMPLE_DARKROOM, stepsOf } = require("../../darkroomData");
const { LONG_NAMES } = require("../../sampleData");

const ADJUST = "/time?base=10:00";
const PROFILES = "/development-profiles";

const using = (lastDevProfileName) => ({ ...SAMPLE_DARKROOM, settings: { lastDevProfileName } });
const stored = using("HP5 in Pyrocat");
const TIMED = {
  ...stored,
  devProfiles: stored.devProfiles.map((record) => ({ ...record, normalS: 480, normalC: 21 })),
};
const LONG = {
  devProfiles: LONG_NAMES.flatMap((name) => stepsOf(name, { "-1": 0.725, 0.5: 1.15, 2: 2.125 })),
  settings: { lastDevProfileName: LONG_NAMES[0] },
};

const keyed = (name, keys) => ({ name, address: "/time", act: (page) => pressKeys(page, keys) });

module.exports = [
  { name: "time-empty", address: "/time" },
  keyed("time-sum", "6:00 × 1.4 = 8:30 + 1:45 × 1.4 ="),
  keyed("time-long-sum", "88:00:00 + 90 × 2 − 1:45 ÷ 3 + 12:30"),
  keyed("time-below-zero", "1:00 − 2:00 ="),
  keyed("time-bad-minutes", "1:75:00"),
  { name: "time-adjust-empty", address: "/time?mode=adjust" },
  { name: "time-adjust", address: ADJUST, stored },
  { name: "time-adjust-starting-point", address: ADJUST, act: (page) => tap(page, "Add Tabular-grain film") },
  {
    name: "time-adjust-bare-number",
    address: "/time",
    stored: using("FP4 in Rodinal"),
    async act(page) {
      await pressKeys(page, "9:15");
      await tap(page, "N adjust");
      await type(page, "Base time", "10");
    },
  },
  { name: "time-adjust-temperature", address: "/time?mode=adjust&base=600&temperature=23" },
  {
    name: "time-adjust-warm",
    address: "/time?n=-1",
    stored: TIMED,
    act: (page) => tap(page, "°F").then(() => type(page, "Temperature", "75.5")),
  },
  { name: "time-adjust-missing-step", address: "/time?base=7.30&n=-2", stored: using("FP4 in Rodinal") },
  { name: "time-adjust-stand", address: "/time?base=1 h", stored },
  { name: "time-adjust-error", address: "/time?base=1:75", stored: SAMPLE_DARKROOM },
  {
    name: "time-adjust-too-long",
    address: "/time?base=60:00:00",
    stored: { ...LONG, settings: { ...LONG.settings, lastDevStep: { id: "N+2", n: 2 } } },
  },
  { name: "time-adjust-picker", address: ADJUST, stored, act: (page) => tap(page, /^Development profile:/) },
  { name: "time-profiles-empty", address: PROFILES },
  { name: "time-profiles", address: PROFILES, stored: TIMED, act: (page) => tap(page, "Add Conventional film") },
  { name: "time-profiles-long-names", address: PROFILES, stored: LONG },
  { name: "time-profiles-new", address: PROFILES, act: (page) => tap(page, "New profile") },
  {
    name: "time-profiles-edit-error",
    address: PROFILES,
    stored,
    act: (page) => tap(page, /^Edit HP5/).then(() => type(page, "N+2 factor", "+0.9")),
  },
  {
    name: "time-profiles-delete",
    address: PROFILES,
    stored,
    act: (page) => tap(page, /^Edit HP5/).then(() => tap(page, "Delete profile")),
  },
];
