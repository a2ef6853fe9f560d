// Chromium silently drops the eleventh download in a second.
const BURST = { downloads: 10, ms: 1100 };
const LINK_LIFE_MS = 10000;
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
    const href = URL.createObjectURL(new Blob([jpeg], { type: "image/jpeg" }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(URL.revokeObjectURL, LINK_LIFE_MS, href);
  },
};
