import { useEffect, useState } from "react";

/** The module behind an onDemand() source, or null while it loads. A failed load reaches the error screen. */
export function useOnDemand(source, needed = true) {
  const [{ failure }, setOutcome] = useState({});
  const { loaded } = source;
  useEffect(() => {
    if (needed && !loaded)
      source.load().then(
        () => setOutcome({}),
        (error) => setOutcome({ failure: error }),
      );
  }, [source, needed, loaded]);
  if (failure) throw failure;
  return loaded;
}
