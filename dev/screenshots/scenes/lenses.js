const { inTurn, control, pick, tap } = require("../../browser/drive");
const { manyLenses, SAMPLE_KIT, WORDY_KIT } = require("../../sampleData");
const { SAMPLE_OUTFIT } = require("../../sampleOutfit");

const MATCH = "/conversion?mode=match&format=4x5&like=24,35,50,85";
const COMPARE = "/conversion?mode=compare";

module.exports = [
  { name: "match", address: MATCH },
  { name: "match-nothing-close", address: "/conversion?mode=match&format=6x7&camera=mamiya-7&like=200" },
  {
    name: "match-from-set",
    address: MATCH,
    stored: SAMPLE_KIT,
    act: (page) => pick(page, /^From/, "hasselblad 2", /2 lenses/),
  },
  { name: "match-all-near", address: MATCH, act: inTurn(/near 177 mm/) },
  { name: "match-other", address: MATCH, act: inTurn("Other", "Match it") },
  { name: "match-error", address: "/conversion?mode=match&format=4x5&like=24,wide" },
  {
    name: "match-long-names",
    address: "/conversion?mode=match&format=own&like=20,24,28,35,50,85,135",
    stored: WORDY_KIT,
  },
  {
    name: "match-to-set",
    address: MATCH,
    stored: SAMPLE_OUTFIT,
    act: (page) => pick(page, /^To/, "field kit", /^Field kit/),
  },
  { name: "match-one-camera", address: "/conversion?mode=match&format=6x7&like=24,35,50,85" },
  { name: "match-sensor", address: "/conversion?mode=match&from=4x5&format=aps-c&like=90,150,210" },
  { name: "match-print", address: `${MATCH}&shape=5:4` },
  {
    name: "compare-backs",
    address: COMPARE,
    stored: SAMPLE_OUTFIT,
    act: (page) => tap(page, "6×12").then(() => control(page, /^Field kit/).evaluate((row) => row.scrollIntoView())),
  },
  { name: "compare-print", address: `${COMPARE}&shape=5:4`, stored: SAMPLE_KIT },
  { name: "compare", address: COMPARE, stored: SAMPLE_KIT },
  { name: "compare-empty", address: COMPARE },
  { name: "compare-crowded", address: COMPARE, stored: manyLenses(50, 2) },
  { name: "compare-long-names", address: COMPARE, stored: WORDY_KIT },
  { name: "convert-long-names", address: "/conversion?format=own", stored: WORDY_KIT },
  {
    name: "convert-add-to-set",
    address: "/conversion?format=4x5&focal=210",
    stored: SAMPLE_KIT,
    act: inTurn("Add to a lens set"),
  },
];
