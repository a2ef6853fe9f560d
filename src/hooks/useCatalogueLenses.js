import { onDemand } from "#utils/onDemand";
import { useOnDemand } from "./useOnDemand";

const CATALOGUE = onDemand(() => import("#photography/gear/lensCatalogue"));

/** The lenses made for a gate. Null with no gate, and while the catalogue loads: it is kept out of start-up. */
export function useCatalogueLenses(gate) {
  const catalogue = useOnDemand(CATALOGUE, Boolean(gate));
  return gate && catalogue ? catalogue.lensesFor(gate) : null;
}
