// node dev/drawIcons.js redraws the icons: a view camera from the side, with its back swung.
const { chromium } = require("@playwright/test");
const { launchOptions } = require("./browser/chromium");

const BLUE = "#005CE6";
const BACK = { top: [20, 24], bottom: [29, 76] };
const FRONT = { top: [68, 38], bottom: [68, 62] };
const PLEATS = [0.24, 0.43, 0.62, 0.81];

const between = (from, to, share) => from.map((value, axis) => value + (to[axis] - value) * share);
const upright = (share, width, opacity) =>
  `<path d="M${between(BACK.top, FRONT.top, share)}L${between(BACK.bottom, FRONT.bottom, share)}" stroke-width="${width}" opacity="${opacity}"/>`;

const mark = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" stroke="white" stroke-linecap="round" stroke-linejoin="round">
    ${upright(0, 8, 1)}${PLEATS.map((share) => upright(share, 4.4, 0.72)).join("")}${upright(1, 6, 1)}
    <path d="M70 45.5h7l5-3v15l-5-3h-7z" fill="white" stroke-width="3"/>
  </g>`;
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;

const IMAGES = [
  { file: "assets/icon.png", size: 1024, art: ground(0) + mark(1), opaque: true },
  { file: "assets/adaptive-icon.png", size: 1024, art: mark(0.66) },
  { file: "assets/splash.png", size: 512, art: ground(23) + mark(1) },
  { file: "assets/favicon.png", size: 96, art: ground(23) + mark(1.1) },
  { file: "public/install/icon-180.png", size: 180, art: ground(0) + mark(1), opaque: true },
  { file: "public/install/icon-192.png", size: 192, art: ground(23) + mark(1) },
  { file: "public/install/icon-512.png", size: 512, art: ground(23) + mark(1) },
  { file: "public/install/icon-maskable.png", size: 512, art: ground(0) + mark(0.85), opaque: true },
];

async function main() {
  const browser = await chromium.launch(launchOptions());
  for (const { file, size, art, opaque } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${art}</svg>`);
    await page.screenshot({ path: file, omitBackground: !opaque });
  }
  await browser.close();
}

main();
