import { withinTime } from "#utils/withinTime";

const PHOTO_WAIT_MS = 5000;
const FIX_LIFE_MS = 120000;
const PAUSE_MS = { afterFix: 30000, afterFailure: 1000 };
// A browser may never end a search, and the next must not wait on it for good.
const SEARCH_LIMIT_MS = 60000;

const ignore = () => null;

/** Callers that come while `work` is under way share its result. */
function shared(work) {
  let running;
  return () => (running ??= work().finally(() => (running = null)));
}

/** Knows where the phone is. It touches `location` only when called, and takes no refusal as lasting. */
export function createLocator(location, clock) {
  let allowed = false;
  let latest = null;

  // Safari goes on saying "undetermined" after it has been answered.
  function heed({ status }) {
    if (status !== "undetermined") allowed = status === "granted";
    return status;
  }

  const check = shared(() => location.check().then(heed, ignore));
  const ask = shared(() => location.ask().then(heed, ignore));

  const remember = ({ latitude, longitude, ageMs = 0 }) =>
    (latest = { place: { latitude, longitude }, at: clock.now() - ageMs });
  const search = shared(() =>
    withinTime(
      SEARCH_LIMIT_MS,
      location.find().then((found) => found && remember(found)),
    ).catch(ignore),
  );

  const placeAt = (time) => (allowed && latest && Math.abs(time - latest.at) < FIX_LIFE_MS ? latest.place : null);

  async function seek(time) {
    if ((await check()) === "undetermined" && !placeAt(time)) await ask();
    if (allowed && !placeAt(time)) await search();
  }

  return {
    ask,

    /** Keeps a fix fresh until the returned function is called. Far from a network, the first can take minutes. */
    follow() {
      let timer, stopped;
      async function renew() {
        await check();
        const found = allowed && !stopped && (await search()) && placeAt(clock.now() + PAUSE_MS.afterFix);
        if (!stopped) timer = setTimeout(renew, found ? PAUSE_MS.afterFix : PAUSE_MS.afterFailure);
      }
      renew();
      return () => {
        stopped = true;
        clearTimeout(timer);
      };
    },

    /** The place of a photo that is taken now, or null. */
    async locate() {
      const time = clock.now();
      await withinTime(PHOTO_WAIT_MS, seek(time)).catch(ignore);
      return placeAt(time);
    },
  };
}
