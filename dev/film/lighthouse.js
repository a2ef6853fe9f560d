// A drawn picture, 2 wide by 3 high. Lengths are in picture widths.

// Under Jest, each look-up of a global is slow.
const { Math } = globalThis;

const unit = (value) => Math.min(1, Math.max(0, value));
const mix = (from, to, share) => from.map((value, channel) => value + (to[channel] - value) * unit(share));
const lit = (colour, light) => colour.map((value) => Math.min(255, value * light));

/** The same number from 0 to 1 whenever it is given the same two. */
function scatter(x, y) {
  const wave = Math.sin(x * 127.1 + y * 311.7) * 43758.5453;
  return wave - Math.floor(wave);
}

function mottle(x, y, depth = 4) {
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const [across, down] = [x - column, y - row].map((part) => part * part * (3 - 2 * part));
  const along = (at) => scatter(column, at) * (1 - across) + scatter(column + 1, at) * across;
  const coarse = along(row) * (1 - down) + along(row + 1) * down;
  return depth > 1 ? 0.55 * coarse + 0.45 * mottle(2.1 * x + 5, 2.1 * y + 9, depth - 1) : coarse;
}

const [WHITE, RED, IRON] = [
  [250, 250, 248],
  [200, 48, 40],
  [26, 27, 30],
];
const HORIZON = 0.9;

function tower(x, y) {
  const off = x - 0.6;
  const within = (half) => Math.abs(off) < half;
  if (y < 0.3 || y > 1) return null;
  if (y < 0.35) return within((y - 0.3) * 1.15) && lit(RED, 0.8 - 4 * off);
  if (y < 0.41) return within(0.042) && (Math.abs(off) % 0.019 < 0.004 ? IRON : [252, 226, 150]);
  if (y < 0.435) return within(0.07) && (within(0.042) || y < 0.414 || Math.abs(off) % 0.0135 < 0.003) && IRON;
  if (y < 0.452) return within(0.074 - (y - 0.435)) && IRON;
  const half = 0.05 + (y - 0.45) * 0.062;
  if (!within(half)) return null;
  if (Math.abs(off + 0.008) < 0.01 && (y - 0.485 + 0.21) % 0.21 < 0.036) return IRON;
  return lit((y - 0.452) % 0.21 < 0.105 ? WHITE : RED, 1 - 0.22 * (off / half + 0.45) ** 2);
}

function cottage(x, y) {
  if (x > 0.83 && x < 0.85 && y > 0.82 && y < 0.85) return lit(WHITE, 0.8);
  if (y < 0.845 || x < 0.66) return null;
  if (y < 0.895) return x < 0.87 + (y - 0.845) * 0.6 && [70, 72, 78];
  if (x > 0.885 || y > 1) return null;
  return y > 0.91 && y < 0.94 && (x - 0.66) % 0.062 > 0.04 ? IRON : lit(WHITE, y < 0.903 ? 0.6 : 0.96);
}

function headland(x, y) {
  const depth = y - 0.95 - 1.9 * Math.max(0, 0.56 - x) ** 1.8 - 0.045 * mottle(x * 11, 3);
  if (depth < 0) return null;
  if (depth < (x - 0.25) * 0.42 * (0.3 + mottle(x * 7, y * 9))) {
    return lit(mix([146, 164, 72], [58, 98, 48], depth * 5), 0.7 + 0.6 * mottle(x * 45, y * 110));
  }
  const relief = mottle(x * 9, y * 8) - mottle(x * 9 - 0.16, y * 8 - 0.12);
  return mix([9, 9, 10], [176, 156, 132], 0.48 + 3.4 * relief - 0.62 * depth);
}

function boat(x, y) {
  const [off, up] = [x - 0.2, 0.975 - y];
  if (up < 0 || up > 0.135) return null;
  if (up < 0.014) return Math.abs(off) < 0.042 + up && IRON;
  return up > 0.02 && Math.abs(off) > 0.002 && off > (up - 0.135) * 0.45 && off < (0.115 - up) * 0.45 && WHITE;
}

function sea(x, y) {
  const near = y - HORIZON;
  const swell = mottle((x - 0.5) / (0.012 + near * 0.14), 22 * Math.log(near + 0.02));
  return mix(lit(mix([58, 116, 162], [20, 92, 108], near * 3), 0.72 + 0.6 * swell), WHITE, (swell - 0.68) * 5);
}

function sky(x, y) {
  const cover = (down) => mottle(x * 2.6 + 11.3, down * 6 + 2.2, 5);
  const cloud = mix(WHITE, [176, 184, 200], 0.2 + (cover(y - 0.025) - cover(y)) * 6);
  return mix(mix([62, 124, 200], [206, 222, 234], (y / HORIZON) ** 1.5), cloud, (cover(y) - 0.53) * 8);
}

/** The colour at shares u across and v down. */
function lighthouse(u, v) {
  const [x, y] = [u, v * 1.5];
  return headland(x, y) || tower(x, y) || cottage(x, y) || boat(x, y) || (y > HORIZON ? sea(x, y) : sky(x, y));
}

module.exports = { lighthouse, scatter };
