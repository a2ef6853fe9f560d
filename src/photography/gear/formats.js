// Working image areas, not nominal film sizes. docs/data.md says where each comes from.
export const FORMATS = [
  { id: "35mm", name: "35 mm", widthMm: 36, heightMm: 24, group: "35mm" },
  { id: "half", name: "Half frame", widthMm: 24, heightMm: 18, group: "35mm" },
  { id: "24x24", name: "24×24", widthMm: 24, heightMm: 24, group: "35mm" },
  { id: "xpan", name: "XPan", widthMm: 65, heightMm: 24, group: "35mm" },
  { id: "4x4", name: "4×4 (127)", widthMm: 40, heightMm: 40, group: "medium" },
  { id: "6x4.5", name: "6×4.5", widthMm: 56, heightMm: 41.5, group: "medium" },
  { id: "6x6", name: "6×6", widthMm: 56, heightMm: 56, group: "medium" },
  { id: "6x7", name: "6×7", widthMm: 70, heightMm: 56, group: "medium" },
  { id: "6x8", name: "6×8", widthMm: 76, heightMm: 56, group: "medium" },
  { id: "6x9", name: "6×9", widthMm: 84, heightMm: 56, group: "medium" },
  { id: "6x12", name: "6×12", widthMm: 112, heightMm: 56, group: "medium" },
  { id: "6x17", name: "6×17", widthMm: 168, heightMm: 56, group: "medium" },
  { id: "6x24", name: "6×24", widthMm: 224, heightMm: 56, group: "medium" },
  { id: "quarter-plate", name: "Quarter plate", widthMm: 101, heightMm: 76, group: "large" },
  { id: "9x12", name: "9×12 cm", widthMm: 114, heightMm: 83, group: "large" },
  { id: "4x5", name: "4×5 in", widthMm: 120, heightMm: 95, group: "large" },
  { id: "half-plate", name: "Half plate", widthMm: 157, heightMm: 113, group: "large" },
  { id: "5x7", name: "5×7 in", widthMm: 170, heightMm: 120, group: "large" },
  { id: "13x18", name: "13×18 cm", widthMm: 171, heightMm: 122, group: "large" },
  { id: "whole-plate", name: "Whole plate", widthMm: 208, heightMm: 157, group: "large" },
  { id: "4x10", name: "4×10 in", widthMm: 245, heightMm: 95, group: "large" },
  { id: "18x24", name: "18×24 cm", widthMm: 231, heightMm: 171, group: "large" },
  { id: "8x10", name: "8×10 in", widthMm: 245, heightMm: 194, group: "large" },
  { id: "11x14", name: "11×14 in", widthMm: 345, heightMm: 269, group: "large" },
  { id: "7x17", name: "7×17 in", widthMm: 422, heightMm: 168, group: "large" },
  { id: "8x20", name: "8×20 in", widthMm: 498, heightMm: 193, group: "large" },
  { id: "12x20", name: "12×20 in", widthMm: 498, heightMm: 295, group: "large" },
  { id: "16x20", name: "16×20 in", widthMm: 498, heightMm: 396, group: "large" },
];

export const FORMAT_GROUPS = { medium: "Medium format", large: "Large format", "35mm": "35 mm film" };

export const FULL_FRAME = FORMATS.find(({ id }) => id === "35mm");
