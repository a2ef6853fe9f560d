export const PARTS = {
  partA: { label: "Part A", shortLabel: "A", tone: "green", testID: "volume-a" },
  partB: { label: "Part B", shortLabel: "B", tone: "amber", testID: "volume-b" },
  water: { label: "Water", shortLabel: "Water", tone: "teal", testID: "volume-water" },
};
