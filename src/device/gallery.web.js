import { download } from "./download";

// Chromium silently drops the eleventh download in a second.
const BURST = { downloads: 10, ms: 1100 };
const recentTimes = [];

async function waitForTurn() {
  const wait = recentTimes.length === BURST.downloads ? recentTimes.shift() + BURST.ms - performance.now() : 0;
  if (wait > 0) await new Promise((resolve) => setTimeout(resolve, wait));
  recentTimes.push(performance.now());
}

const fileOf = ({ blob, name }) => new File([blob], name, { type: "image/jpeg" });

/** On a computer the gallery is the downloads folder. A phone's is reached only through its share sheet. */
export const gallery = {
  needsSharing: Boolean(
    matchMedia("(pointer: coarse)").matches && navigator.canShare?.({ files: [fileOf({ blob: "", name: "a.jpg" })] }),
  ),

  ask: async () => ({ granted: true }),

  async add(jpeg, name) {
    await waitForTurn();
    download(jpeg, "image/jpeg", name);
  },

  /** Whether the user handed the photos on, and did not cancel. */
  share: (photos) =>
    navigator.share({ files: photos.map(fileOf) }).then(
      () => true,
      (error) => (error.name === "AbortError" ? false : Promise.reject(error)),
    ),
};
