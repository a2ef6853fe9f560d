import { download } from "./download";

// Chromium silently drops the eleventh download in a second.
const BURST = { downloads: 10, ms: 1100 };
const recentTimes = [];

async function waitForTurn() {
  const wait = recentTimes.length === BURST.downloads ? recentTimes.shift() + BURST.ms - performance.now() : 0;
  if (wait > 0) await new Promise((resolve) => setTimeout(resolve, wait));
  recentTimes.push(performance.now());
}

/** A browser's gallery is its downloads folder. */
export const gallery = {
  ask: async () => ({ granted: true }),

  async add(jpeg, name) {
    await waitForTurn();
    download(jpeg, "image/jpeg", name);
  },
};
