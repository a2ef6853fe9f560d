import { withinTime } from "#utils/withinTime";

const FIX_LIMIT_MS = 5000;
// A browser's question can be left unanswered for ever, and photos are waiting.
const ANSWER_LIMIT_MS = 30000;
const FIX_LIFE_MS = 10000;

/** Returns locate(), which gives coordinates or null. Presses close together share one answer. */
export function createLocator(location) {
  let fix;
  let staleAt = -Infinity;

  async function find() {
    const { granted } = await withinTime(ANSWER_LIMIT_MS, location.ask());
    return granted ? withinTime(FIX_LIMIT_MS, location.find()) : null;
  }

  return () => {
    if (Date.now() > staleAt) {
      staleAt = Infinity;
      fix = find()
        .catch(() => null)
        .finally(() => (staleAt = Date.now() + FIX_LIFE_MS));
    }
    return fix;
  };
}
