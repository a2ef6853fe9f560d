import { PART_NAMES } from "#photography/darkroom/typedParts";

export const PARTS = {
  partA: { label: PART_NAMES.partA, shortLabel: "A", tone: "green", testID: "volume-a" },
  partB: { label: PART_NAMES.partB, shortLabel: "B", tone: "amber", testID: "volume-b" },
  water: { label: PART_NAMES.water, shortLabel: "Water", tone: "teal", testID: "volume-water" },
};
