import { PALETTES } from "#theme/tokens";

// WCAG 2 relative luminance.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(["light", "dark"])("text colours reach 4.5:1 on their grounds in %s", (scheme) => {
  const palette = PALETTES[scheme];
  const tones = Object.keys(palette).filter((name) => palette[`${name}-tint`]);
  const pairs = [
    ["on-accent", "accent"],
    ["ink", "thumb"],
    ...["page", "card", "well", "track"].map((ground) => ["muted", ground]),
    ...tones.flatMap((tone) => [
      [tone, "card"],
      [tone, "well"],
      [tone, `${tone}-tint`],
      ["muted", `${tone}-tint`],
    ]),
  ];
  expect(pairs.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual([]);
});
