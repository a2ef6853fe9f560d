import { useOnDemand } from "#hooks/useOnDemand";

/**
 * The component that an onDemand() source exports under a name. Its code loads when it is first shown, if not before.
 * React.lazy would hold it back behind a 300 ms fallback.
 */
export function deferred(source, name = "default") {
  return function Deferred(props) {
    const Loaded = useOnDemand(source)?.[name];
    return Loaded && <Loaded {...props} />;
  };
}
