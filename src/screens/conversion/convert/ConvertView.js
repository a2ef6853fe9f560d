import { deferred } from "#components/deferred";
import ScrollPage from "#components/ScrollPage";
import EquivalentResult from "./EquivalentResult";
import LensCard from "./LensCard";

// The answer does not wait for the drawing and the panels.
const LensDetails = deferred(() => import("./LensDetails"));

export default function ConvertView({ choice, basis, onBasis }) {
  return (
    <ScrollPage answer={<EquivalentResult gate={choice.gate} lens={choice.lens} />}>
      <LensCard choice={choice} />
      {choice.gate && <LensDetails choice={choice} basis={basis} onBasis={onBasis} />}
    </ScrollPage>
  );
}
