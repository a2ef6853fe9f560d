// Web Audio, because Safari lets each of expo-audio's <audio> elements play only from a tap of its own.
import { Asset } from "expo-asset";
import { SOUND_FILES } from "./soundFiles";

const GESTURES = ["click", "touchend", "keydown"];
// A sound that had to wait longer than this for the browser is dropped.
const PATIENCE_MS = 300;

const watchers = new Set();
const buffers = new Map();
let context;
let loading;
let heldBack = false;

function holdBack(held) {
  heldBack = held;
  watchers.forEach((watcher) => watcher());
}

function wake({ isTrusted }) {
  if (!isTrusted || context.state === "running") return;
  context.resume();
  holdBack(false);
}

async function load([name, file]) {
  const response = await fetch(Asset.fromModule(file).uri);
  buffers.set(name, await context.decodeAudioData(await response.arrayBuffer()));
}

async function playSoon(name) {
  const asked = performance.now();
  if (context.state !== "running" || !buffers.has(name)) await Promise.all([loading, context.resume()]);
  if (performance.now() - asked > PATIENCE_MS) return;
  const source = new AudioBufferSourceNode(context, { buffer: buffers.get(name) });
  source.connect(context.destination);
  source.start();
}

export const sound = {
  open() {
    context = new AudioContext();
    context.onstatechange = () => holdBack(context.state !== "running");
    context.onstatechange();
    // Safari's way to sound with the silent switch on.
    if (navigator.audioSession) navigator.audioSession.type = "playback";
    loading = Promise.allSettled(Object.entries(SOUND_FILES).map(load));
    GESTURES.forEach((gesture) => addEventListener(gesture, wake, true));
    return () => {
      GESTURES.forEach((gesture) => removeEventListener(gesture, wake, true));
      context.onstatechange = null;
      context.close();
    };
  },

  play: (name) => void playSoon(name).catch(() => {}),

  isHeldBack: () => heldBack,

  watch(watcher) {
    watchers.add(watcher);
    return () => watchers.delete(watcher);
  },
};
