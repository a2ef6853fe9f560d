const FIRST_MORNING = Date.UTC(2026, 11, 28, 10);
const HOUR_MS = 3600000;

const sheet = (hour, holder, note, fields) => ({
  id: `sheet${hour}`,
  notedAt: FIRST_MORNING + hour * HOUR_MS,
  film: "HP5 Plus",
  size: "4x5",
  format: "4×5",
  holder,
  note,
  ...fields,
});

const IN_RODINAL = {
  at: FIRST_MORNING + 9 * HOUR_MS,
  mix: "Rodinal, 500 ml at 1+50",
  seconds: 900,
  celsius: 20,
  n: 0,
  profile: "FP4 in Rodinal",
  baseS: 900,
};

const SAMPLE_SHEETS = [
  sheet(0, "1A", "Weir from the bridge", {
    film: "FP4 Plus",
    n: 0,
    lens: "90 mm",
    aperture: 22,
    exposedS: 0.125,
    developed: IN_RODINAL,
  }),
  sheet(1, "1B", "Lock gates", {
    film: "FP4 Plus",
    n: 0,
    lens: "150 mm",
    aperture: 16,
    exposedS: 0.5,
    developed: IN_RODINAL,
  }),
  sheet(48, "3A", "Mill window", {
    n: -1,
    lens: "150 mm Apo-Sironar-S f/5.6",
    aperture: 32,
    meteredS: 4,
    filters: "Orange",
    filterFactor: 4,
    bellowsFactor: 2.25,
    exposedS: 109,
  }),
  sheet(49, "3B", "Mill stairs", { n: -1, lens: "90 mm Nikkor-SW f/8", aperture: 22, meteredS: 10, exposedS: 20 }),
  sheet(72, "5A", "Birches in fog", {
    film: "FP4 Plus",
    n: 1,
    lens: "210 mm",
    aperture: 45,
    meteredS: 8,
    exposedS: 14,
  }),
];

const SUBJECTS = ["Mill", "Birches", "Harbour", "Chapel", "Quarry", "Dunes", "Viaduct", "Orchard"];
const LIGHTS = ["in fog", "at dusk", "after rain", "against the light", "in snow"];
const FILMS = ["HP5 Plus", "FP4 Plus", "Tri-X 320", "Fomapan 100", "Delta 100"];
const anyOf = (choices) => choices[Math.floor(Math.random() * choices.length)];

/** A notebook of any size, of which the older half is developed. */
const manySheets = (count) =>
  Array.from({ length: count }, (_, index) =>
    sheet(index - count, `${1 + ((index >> 1) % 12)}${"AB"[index % 2]}`, `${anyOf(SUBJECTS)} ${anyOf(LIGHTS)}`, {
      film: anyOf(FILMS),
      n: anyOf([-1, 0, 0, 1]),
      lens: `${anyOf([90, 150, 210, 300])} mm Sironar-N f/5.6`,
      aperture: anyOf([16, 22, 32, 45]),
      meteredS: 4,
      exposedS: 6 + (index % 200),
      developed:
        index < count / 2 ? { ...IN_RODINAL, at: FIRST_MORNING + ((index | 31) - count) * HOUR_MS } : undefined,
    }),
  );

module.exports = { LIGHTS, manySheets, SAMPLE_SHEETS, SUBJECTS };
