import { clamp } from "#utils/numbers";

// Lays lenses along one logarithmic scale of 35 mm focal lengths. Positions are in points.

// The first ones win where they would crowd.
const LANDMARKS = [50, 28, 85, 135, 21, 35, 14, 200, 300, 10, 500, 1000, 5, 2000, 2, 1, 5000, 10000];
const ALWAYS_SHOWN = [21, 135];
const EDGE = 18;
const GAP = 2;
const MAX_LANES = 3;

const labelWidth = (text) => Math.max(30, text.length * 7.5 + 10);

/** A scale that holds all these equivalents: positionOf(mm), and the ticks that fit. */
export function scaleFor(equivalents, width) {
  const logs = [...ALWAYS_SHOWN, ...equivalents].map(Math.log);
  const low = logs.reduce((a, b) => Math.min(a, b));
  const high = logs.reduce((a, b) => Math.max(a, b));
  const positionOf = (mm) => EDGE + ((Math.log(mm) - low) / (high - low)) * (width - 2 * EDGE);

  const ticks = [];
  for (const mm of LANDMARKS.filter((landmark) => Math.log(landmark) >= low && Math.log(landmark) <= high)) {
    const tick = { text: String(mm), x: positionOf(mm) };
    if (ticks.every(({ text, x }) => Math.abs(x - tick.x) >= (text.length + tick.text.length) * 4 + 8))
      ticks.push(tick);
  }
  return { width, positionOf, ticks };
}

/** Stacks marks ({ text, x }) in lanes so that no two labels touch. Those left with no room become `dots`. */
export function stackLabels(marks, room) {
  const distinct = [...new Map(marks.map((mark) => [mark.text, mark])).values()];
  const boxes = distinct.map((mark) => {
    const width = labelWidth(mark.text);
    return { ...mark, width, left: clamp(mark.x - width / 2, 0, room - width) };
  });

  const laneEnds = Array(MAX_LANES).fill(-Infinity);
  const labels = [];
  const dots = new Set();
  for (const box of boxes.sort((a, b) => a.left - b.left)) {
    const lane = laneEnds.findIndex((end) => end + GAP <= box.left);
    if (lane < 0) {
      dots.add(Math.round(box.x / 6) * 6);
    } else {
      laneEnds[lane] = box.left + box.width;
      labels.push({ ...box, lane });
    }
  }
  return { labels, dots: [...dots], laneCount: laneEnds.filter(Number.isFinite).length };
}
