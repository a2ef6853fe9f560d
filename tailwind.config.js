const plugin = require("tailwindcss/plugin");
const { colourVariables, PALETTES, RADII, TYPE_SCALE } = require("./src/theme/tokens");

const mapEntries = (object, change) => Object.fromEntries(Object.entries(object).map(change));

module.exports = {
  content: ["./src/**/*.js"],
  presets: [require("nativewind/preset")],
  // Otherwise a browser works out fifty unused variables for every element.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: {
      transparent: "transparent",
      black: "#000000",
      white: "#FFFFFF",
      ...mapEntries(PALETTES.light, ([name]) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      // Camera screens are dark in either appearance.
      night: PALETTES.dark,
    },
    fontSize: mapEntries(TYPE_SCALE, ([name, [size, line]]) => [name, [`${size}px`, `${line}px`]]),
    extend: { borderRadius: mapEntries(RADII, ([name, radius]) => [name, `${radius}px`]) },
  },
  plugins: [
    plugin(({ addBase, addUtilities }) => {
      addBase({
        ":root": colourVariables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": colourVariables(PALETTES.dark) },
      });
      addUtilities({ ".pressed": { opacity: "0.75", transform: "scale(0.98)" } });
    }),
  ],
};
