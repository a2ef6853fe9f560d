import { useOnDemand } from "#hooks/useOnDemand";
import { onDemand } from "#utils/onDemand";

/** A component whose code loads when it is first shown. React.lazy would hold it back behind a 300 ms fallback. */
export function deferred(importComponent) {
  const source = onDemand(importComponent);
  return function Deferred(props) {
    const loaded = useOnDemand(source);
    return loaded && <loaded.default {...props} />;
  };
}
