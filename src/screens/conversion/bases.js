export const BASES = [
  { value: "diagonal", title: "Diagonal", advice: "The usual measure: best when you use the whole frame." },
  { value: "long", title: "Long side", advice: "Takes in the same width: best for landscapes and panoramas." },
  { value: "short", title: "Short side", advice: "Takes in the same height: best when you crop to a squarer print." },
];
