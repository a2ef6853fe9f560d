// A strip of 35 mm film as a phone sees it, made from a known positive. Densities and slopes are model-recalled.
const { lighthouse, scatter } = require("./lighthouse");

// Under Jest, each look-up of a global is slow.
const { Math } = globalThis;

/** For red, green and blue: the density of clear film, and the slope of the characteristic curve. */
const STOCKS = {
  orange: { base: [0.22, 0.62, 0.86], slope: [0.56, 0.6, 0.66] },
  brown: { base: [0.38, 0.72, 1.12], slope: [0.62, 0.62, 0.7] },
  pink: { base: [0.2, 0.58, 0.66], slope: [0.54, 0.62, 0.6] },
  maskless: { base: [0.2, 0.22, 0.25], slope: [0.68, 0.7, 0.7] },
  silver: { base: [0.26, 0.28, 0.24], slope: [0.62, 0.62, 0.62], mono: true },
  stained: { base: [0.24, 0.28, 0.4], slope: [0.5, 0.56, 0.7], mono: true },
};

/** How many millimetres the picture's short side spans, the camera's exposure, and the light that a holder sends back. */
const SURROUNDS = {
  none: { spanMm: 24, exposure: 1.6 },
  sprockets: { spanMm: 35, exposure: 1.3 },
  holder: { spanMm: 58, exposure: 1.4, holder: 0.004 },
  "grey holder": { spanMm: 58, exposure: 1.2, holder: 0.02 },
  table: { spanMm: 64, exposure: 0.8 },
  "mount on a table": { spanMm: 64, exposure: 0.9, holder: 0.002, mountMm: 50 },
  "distant table": { spanMm: 110, exposure: 0.62 },
};

const SAMPLE_SIDE = 64;
const LAMP = [0.94, 1, 1.06];
const EDGE_PRINT = { colour: [240, 170, 60], mono: [200, 200, 200] };
const FLARE = 0.004;
const TOE = { logExposure: -2.15, width: 0.16 };

const linear = (value) => (value <= 10.3 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4);
const encoded = (light) => (light <= 0.0031 ? 3294.6 * light : 255 * (1.055 * light ** (1 / 2.4) - 0.055));
// The S-curve that a phone gives its pictures.
const withContrast = (value) => value - 9 * Math.sin((2 * Math.PI * Math.min(value, 255)) / 255);
const monoOf = ([red, green, blue]) => encoded(0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue));

function transmitted({ base, slope }, colour, stops) {
  return base.map((clear, channel) => {
    const logExposure = colour ? Math.log10((linear(colour[channel]) + FLARE) * 2 ** stops) : -Infinity;
    const pastToe = TOE.width * Math.log1p(Math.exp((logExposure - TOE.logExposure) / TOE.width));
    return 10 ** -(clear + slope[channel] * pastToe);
  });
}

const nearest = (mm, pitch) => mm - pitch * Math.round(mm / pitch);
const inBox = (x, y, halfWidth, halfHeight, radius) =>
  Math.hypot(Math.max(0, Math.abs(x) - halfWidth + radius), Math.max(0, Math.abs(y) - halfHeight + radius)) <= radius;

/** Five greys, on a card across the foot of the frame. */
const GREYS = [40, 85, 130, 175, 220].map((value, step) => ({ value, u: 0.18 + 0.16 * step, v: 0.72 }));

function withGreyCard(u, v) {
  const grey = GREYS.find((patch) => Math.abs(u - patch.u) <= 0.08 && Math.abs(v - patch.v) < 0.04);
  return grey ? Array(3).fill(grey.value) : lighthouse(u, v);
}

/**
 * seenAt(x, y) is the camera's pixel, and printAt(x, y) the positive there, or null outside the frames. placeOf(u, v)
 * finds a point of the middle frame, and sample(region) is what the live view would read back.
 * `stops` overexposes the film, and `shiftMm` slides the strip along.
 */
function negative({ width, height }, { stock, surround, picture = lighthouse, stops = 0, shiftMm = 0, tilt = 0 }) {
  const film = STOCKS[stock];
  const { spanMm, exposure, holder, mountMm } = SURROUNDS[surround];
  const perMm = Math.min(width, height) / spanMm;

  function onStrip(x, y) {
    const [right, down] = [(x - width / 2) / perMm, (y - height / 2) / perMm];
    return [right + tilt * down, down - tilt * right + shiftMm];
  }

  function printAt(x, y) {
    const [across, along] = onStrip(x, y);
    const down = mountMm ? along : nearest(along, 38);
    if (!inBox(across, down, 12, 18, 0.4)) return null;
    const colour = picture(across / 24 + 0.5, down / 36 + 0.5);
    return film.mono ? Array(3).fill(monoOf(colour)) : colour;
  }

  function passedAt(x, y) {
    const [across, along] = onStrip(x, y);
    if (mountMm && !printAt(x, y)) return Array(3).fill(inBox(across, along, mountMm / 2, mountMm / 2, 3) ? holder : 1);
    if (Math.abs(across) > 17.5) return Array(3).fill(holder ?? 1);
    if (inBox(Math.abs(across) - 14.4, nearest(along, 4.75), 1.4, 1, 0.5)) return [1, 1, 1];
    const barCode =
      Math.abs(across) > 16.1 && Math.abs(nearest(along, 19)) < 6.5 && scatter(Math.floor(along * 2.2), 1) > 0.45;
    return transmitted(film, barCode ? EDGE_PRINT[film.mono ? "mono" : "colour"] : printAt(x, y), stops);
  }

  function seenAt(x, y) {
    const falloff = 1 - 0.3 * ((x / width - 0.5) ** 2 + (y / height - 0.5) ** 2);
    const noise = (channel) => 2 * (scatter(x, y) + scatter(y + channel, x) - 1);
    return passedAt(x, y).map((share, channel) =>
      Math.min(255, withContrast(encoded(share * LAMP[channel] * exposure * falloff)) + noise(channel)),
    );
  }

  const placeOf = (u, v) => [width / 2 + (u - 0.5) * 24 * perMm, height / 2 + ((v - 0.5) * 36 - shiftMm) * perMm];

  function sample(region = { x: 0.5, y: 0.5, width: 1, height: 1 }) {
    const bytes = new Uint8ClampedArray(4 * SAMPLE_SIDE ** 2);
    for (let cell = 0; cell < SAMPLE_SIDE ** 2; cell++) {
      const [across, down] = [cell % SAMPLE_SIDE, Math.floor(cell / SAMPLE_SIDE)].map(
        (at) => (at + 0.5) / SAMPLE_SIDE - 0.5,
      );
      bytes.set(
        seenAt(width * (region.x + across * region.width), height * (region.y + down * region.height)),
        4 * cell,
      );
    }
    return bytes;
  }

  return { seenAt, printAt, placeOf, sample };
}

module.exports = { GREYS, negative, STOCKS, SURROUNDS, withGreyCard };
