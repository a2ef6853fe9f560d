// Each name is also a Tailwind colour: bg-card, text-muted, border-accent/20.
const COLOURS = {
  page: ["#F0F0F5", "#000000"],
  card: ["#FFFFFF", "#1C1C1E"],
  well: ["#F0F0F5", "#2C2C2E"],
  track: ["#E3E3E8", "#2C2C2E"],
  thumb: ["#FFFFFF", "#48484A"],
  rim: ["#8E8E93", "#7C7C80"],
  ink: ["#1C1C1E", "#F2F2F7"],
  muted: ["#636366", "#AEAEB2"],
  accent: ["#005CE6", "#6CB0FF"],
  "accent-tint": ["#EFF6FF", "#12253F"],
  "on-accent": ["#FFFFFF", "#000000"],
  indigo: ["#5856D6", "#A5A4FF"],
  "indigo-tint": ["#F3F3FF", "#1F1E45"],
  amber: ["#92400E", "#FFB454"],
  "amber-tint": ["#FFF7ED", "#33220C"],
  red: ["#C81E1E", "#FF8A80"],
  "red-tint": ["#FEF2F2", "#3A1616"],
  green: ["#2E7D32", "#7BD88F"],
  "green-tint": ["#F0FDF4", "#122B19"],
  teal: ["#0E7490", "#5FD4EC"],
  "teal-tint": ["#ECFEFF", "#0C2A32"],
  pink: ["#BE185D", "#FF8FBF"],
  "pink-tint": ["#FDF2F8", "#391426"],
  info: ["#1E40AF", "#A8CEFF"],
  "info-tint": ["#EFF6FF", "#12253F"],
  good: ["#166534", "#86EFAC"],
  "good-tint": ["#F0FDF4", "#122B19"],
  warning: ["#92400E", "#FCD34D"],
  "warning-tint": ["#FEF3C7", "#36290A"],
  error: ["#991B1B", "#FCA5A5"],
  "error-tint": ["#FEF2F2", "#3A1616"],
};

const palette = (column) => Object.fromEntries(Object.entries(COLOURS).map(([name, pair]) => [name, pair[column]]));

// For eyes used to the dark: no green or blue at all, and about the least red that gives text a contrast of 4.5.
const DIM_RED = {
  ...Object.fromEntries(Object.keys(COLOURS).map((name) => [name, name.endsWith("-tint") ? "#160000" : "#F20000"])),
  page: "#000000",
  card: "#100000",
  well: "#1A0000",
  track: "#000000",
  thumb: "#1E0000",
  rim: "#700000",
  "on-accent": "#000000",
};

export const PALETTES = { light: palette(0), dark: palette(1), dimRed: DIM_RED };

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");

/** A palette as the CSS variables that Tailwind's colours read. */
export const colourVariables = (colours) =>
  Object.fromEntries(Object.entries(colours).map(([name, hex]) => [`--${name}`, channels(hex)]));

// Size and line height.
export const TYPE_SCALE = {
  "2xs": [12, 16],
  xs: [13, 18],
  sm: [14, 20],
  base: [16, 22],
  lg: [18, 24],
  xl: [20, 26],
  "2xl": [24, 30],
  "3xl": [32, 38],
  "4xl": [40, 46],
  "5xl": [48, 54],
};

export const RADII = { thumb: 8, track: 10, field: 12, well: 14, card: 20, sheet: 24 };

export const CARD_SHADOW = { boxShadow: "0 2px 10px rgba(0, 0, 0, 0.05)" };

export const withOpacity = (hex, opacity) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");

export const PAGE_COLUMN = { width: "100%", maxWidth: 640, alignSelf: "center", paddingHorizontal: 16 };

const SERIES = ["accent", "amber", "green", "pink", "teal", "indigo"];

/** The colour of the nth lens set, the same in lists and charts. */
export const seriesTone = (index) => SERIES[index % SERIES.length];
