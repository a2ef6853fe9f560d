import { nearestExponent } from "./reciprocity";

// Makers' figures at second hand: most exponents through snowinsummer.co.uk, and most tables through
// sangwookhan/photography-timer (Apache-2.0). docs/tools/reciprocity.md says which rows came from graphs or stops.

const byExponent = (id, maker, name, exponent) => ({ id, maker, name, exponent, thresholdS: 1 });

const byTable = (id, maker, name, thresholdS, correctedByMetered) => ({
  id,
  maker,
  name,
  thresholdS,
  table: Object.entries(correctedByMetered).map(([meteredS, correctedS]) => [Number(meteredS), correctedS]),
});

// Saved films and addresses keep these ids, so they never change.
export const FILMS = [
  byExponent("hp5-plus", "Ilford", "HP5 Plus", 1.31),
  byExponent("fp4-plus", "Ilford", "FP4 Plus", 1.26),
  byExponent("pan-f-plus", "Ilford", "Pan F Plus", 1.33),
  byExponent("delta-100", "Ilford", "Delta 100", 1.26),
  byExponent("delta-400", "Ilford", "Delta 400", 1.41),
  byExponent("delta-3200", "Ilford", "Delta 3200", 1.33),
  byExponent("xp2-super", "Ilford", "XP2 Super", 1.31),
  byExponent("sfx-200", "Ilford", "SFX 200", 1.43),
  byExponent("ortho-plus", "Ilford", "Ortho Plus", 1.25),
  byTable("tri-x-400", "Kodak", "Tri-X 400", 0.1, {
    1: 2,
    2: 5,
    3: 10,
    5: 20,
    7: 32,
    10: 50,
    20: 120,
    30: 200,
    50: 420,
    70: 720,
    100: 1200,
  }),
  byTable("t-max-100", "Kodak", "T-MAX 100", 0.1, { 1: 1.26, 10: 15, 100: 200 }),
  byTable("t-max-400", "Kodak", "T-MAX 400", 1, { 10: 12.6, 100: 300 }),
  byTable("fomapan-100-classic", "Foma", "Fomapan 100 Classic", 0.5, { 1: 2, 10: 80, 100: 1600 }),
  byTable("fomapan-200-creative", "Foma", "Fomapan 200 Creative", 0.5, { 1: 3, 10: 90, 100: 1800 }),
  byTable("fomapan-400-action", "Foma", "Fomapan 400 Action", 0.5, { 1: 1.5, 10: 60, 100: 800 }),
  // The half stop is due at 120 s itself, and a threshold is the last time that needs nothing.
  byTable("acros-ii", "Fujifilm", "Acros II", 119, { 120: 169.7, 1000: 1414.2 }),
  byExponent("kentmere-100", "Harman", "Kentmere 100", 1.26),
  byExponent("kentmere-200", "Harman", "Kentmere 200", 1.26),
  byExponent("kentmere-400", "Harman", "Kentmere 400", 1.3),
  byExponent("phoenix-200", "Harman", "Phoenix 200", 1.31),
  byExponent("phoenix-ii", "Harman", "Phoenix II", 1.31),
  byTable("rpx-25", "Rollei", "RPX 25", 1, { 2: 3, 10: 20, 20: 50, 50: 180 }),
  byTable("rpx-100", "Rollei", "RPX 100", 1, { 2: 3, 5: 8, 10: 25, 20: 75, 30: 150 }),
  byTable("rpx-400", "Rollei", "RPX 400", 0.5, { 1: 2, 5: 10, 10: 30, 15: 55, 20: 80 }),
  byTable("ortho-25-plus", "Rollei", "ORTHO 25 plus", 1, { 5: 7.5, 10: 20, 20: 50, 30: 75, 40: 100, 50: 150 }),
  byTable("chs-100-ii", "Adox", "CHS 100 II", 1, { 2: 3, 4: 8, 8: 20, 15: 45 }),
  byTable("pancro-400", "Bergger", "Pancro 400", 0.5, { 1: 1.41, 10: 20, 60: 240 }),
];

/** The figures that a saved film holds. Every record has an exponent, even where a table overrules it. */
export const filmFigures = ({ exponent, thresholdS, table }) => ({
  exponent: exponent ?? nearestExponent(table),
  thresholdS,
  table: table ?? undefined,
});
