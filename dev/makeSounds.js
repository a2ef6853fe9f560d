// node dev/makeSounds.js remakes the timer's sounds. They differ in rhythm and length as well as pitch, to be told
// apart over running water, and stay above 400 Hz, below which a phone's speaker is weak.
const { writeFileSync } = require("node:fs");

const RATE = 22050;
const EDGE_S = 0.004;

// Each partial is a multiple of the pitch, and its strength.
const PURE = [
  [1, 1],
  [2, 0.15],
];
const BUZZ = [1, 2, 3, 4, 5, 7].map((multiple) => [multiple, 1 / multiple]);
const BELL = [
  [1, 1],
  [2.4, 0.5],
  [3.9, 0.25],
];
const WOOD = [
  [1, 1],
  [1.6, 0.7],
  [2.7, 0.4],
];

const note = (hz, seconds, more) => ({ hz, toHz: hz, seconds, partials: PURE, decay: 0, ...more });

const SOUNDS = {
  count: [note(880, 0.08)],
  open: [note(1760, 0.25)],
  bell: [note(1320, 0.4, { partials: BELL, decay: 9 })],
  agitate: Array.from({ length: 8 }, (_, beat) => note(beat % 2 ? 1568 : 1175, 0.06)),
  rest: [note(523, 0.35, { decay: 5 })],
  warning: [note(1800, 0.9, { toHz: 500 })],
  end: [note(660, 1.1, { partials: BUZZ })],
  knock: Array(2).fill(note(480, 0.14, { partials: WOOD, decay: 35 })),
  finish: [...[784, 988, 1175].map((hz) => note(hz, 0.18, { partials: BUZZ })), note(1568, 0.9, { decay: 3 })],
};

function samplesOf({ hz, toHz, seconds, partials, decay }) {
  return Array.from({ length: Math.round(seconds * RATE) }, (_, index) => {
    const time = index / RATE;
    const angle = 2 * Math.PI * time * (hz + ((toHz - hz) * time) / (2 * seconds));
    // A note that starts or stops dead clicks.
    const level = Math.min(1, time / EDGE_S, (seconds - time) / EDGE_S) * Math.exp(-decay * time);
    return level * partials.reduce((sum, [multiple, strength]) => sum + strength * Math.sin(multiple * angle), 0);
  });
}

/** 16-bit mono PCM, which both systems also take as a notification's sound. */
function wavOf(samples) {
  const peak = Math.max(...samples.map(Math.abs));
  const bytes = (typed) => Buffer.from(typed.buffer);
  const chunk = (name, ...parts) => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(name), bytes(Uint32Array.of(body.length)), body]);
  };
  return chunk(
    "RIFF",
    Buffer.from("WAVE"),
    chunk("fmt ", bytes(Uint16Array.of(1, 1)), bytes(Uint32Array.of(RATE, RATE * 2)), bytes(Uint16Array.of(2, 16))),
    chunk("data", bytes(Int16Array.from(samples, (sample) => (sample / peak) * 30000))),
  );
}

for (const [name, notes] of Object.entries(SOUNDS))
  writeFileSync(`assets/sounds/${name}.wav`, wavOf(notes.flatMap(samplesOf)));
