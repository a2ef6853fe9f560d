const { mkdirSync, renameSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { negative } = require("../film/negative");

const FOLDER = path.resolve("build/videos");

/** Writes a still for Chromium's fake camera to repeat 30 times a second. colourAt(x, y) gives [r, g, b]. */
function stillVideo(name, { width, height }, colourAt) {
  const area = width * height;
  const planes = new Float32Array(area * 1.5);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const [r, g, b] = colourAt(x, y);
      const chroma = area + (y >> 1) * (width / 2) + (x >> 1);
      planes[y * width + x] = 16 + 0.2568 * r + 0.5041 * g + 0.0979 * b;
      planes[chroma] += (128 - 0.1482 * r - 0.291 * g + 0.4392 * b) / 4;
      planes[chroma + area / 4] += (128 + 0.4392 * r - 0.3678 * g - 0.0714 * b) / 4;
    }
  }
  const file = `${FOLDER}/${name}-${width}x${height}.y4m`;
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F30:1 Ip A1:1 C420jpeg\nFRAME\n`);
  mkdirSync(FOLDER, { recursive: true });
  // Another test worker's browser may be reading the same file.
  writeFileSync(`${file}.${process.pid}`, Buffer.concat([header, Buffer.from(new Uint8ClampedArray(planes).buffer)]));
  renameSync(`${file}.${process.pid}`, file);
  return file;
}

/** The side of the chart's white square, as a share of the picture's short side. */
const CHART_SQUARE = 1 / 3;
/** Its quarters, in reading order. */
const CHART_COLOURS = [
  [170, 40, 40],
  [40, 130, 40],
  [40, 40, 170],
  [110, 110, 30],
];

/** A white square in the middle, to measure by, on four colours that show a flip or a turn. */
function chartVideo(size = { width: 1280, height: 960 }) {
  const half = (Math.min(size.width, size.height) * CHART_SQUARE) / 2;
  return stillVideo("chart", size, (x, y) => {
    const [across, down] = [x + 0.5 - size.width / 2, y + 0.5 - size.height / 2];
    if (Math.max(Math.abs(across), Math.abs(down)) < half) return [255, 255, 255];
    return CHART_COLOURS[Number(across > 0) + 2 * Number(down > 0)];
  });
}

const RIDGES = [
  [0.68, [38, 66, 52]],
  [0.6, [62, 98, 92]],
  [0.54, [98, 122, 146]],
  [0.48, [146, 156, 186]],
];

/** Hills at dusk, upright as a phone sees them. */
function hillsVideo(size = { width: 960, height: 1280 }) {
  const zigzag = (at) => Math.abs((at % 2) - 1) - 0.5;
  return stillVideo("hills", size, (x, y) => {
    const [u, v] = [x / size.height, y / size.height];
    const ridge = RIDGES.find(
      ([level], n) => v > level + 0.08 * zigzag(u * (4 + n * 1.7) + n * 1.3) + 0.014 * zigzag(u * 31 + n),
    );
    if (ridge) return ridge[1].map((value) => value * (1 - (v - ridge[0]) * 0.9));
    if (Math.hypot(u - (0.66 * size.width) / size.height, v - 0.385) < 0.03) return [255, 246, 220];
    return [96 + v * 320, 150 + v * 120, 222 - v * 110];
  });
}

/** A strip of film, as film/negative.js describes it. */
function negativeVideo(strip, size = { width: 960, height: 1280 }) {
  const name = Object.values(strip).map((value) => value.name ?? value);
  return stillVideo(["negative", ...name].join("-"), size, negative(size, strip).seenAt);
}

module.exports = { CHART_COLOURS, CHART_SQUARE, chartVideo, hillsVideo, negativeVideo };
