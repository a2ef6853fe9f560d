import { useDeferredValue } from "react";
import ScrollPage from "#components/ScrollPage";
import { laterPart } from "#screens/conversion/laterPart";
import EquivalentResult from "./EquivalentResult";
import LensCard from "./LensCard";

const LensDetails = laterPart("LensDetails");

export default function ConvertView({ address, choice }) {
  // The answer waits for the drawing and the panels neither on opening nor at a key press.
  const detailed = useDeferredValue(choice, null);
  return (
    <ScrollPage answer={<EquivalentResult gate={choice.gate} lens={choice.lens} />}>
      <LensCard choice={choice} />
      {detailed?.gate && <LensDetails address={address} choice={detailed} />}
    </ScrollPage>
  );
}
