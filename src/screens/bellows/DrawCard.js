import Card from "#components/Card";
import LengthField from "#components/LengthField";
import ThemedText from "#components/ThemedText";
import { measuringHint, tooShortText } from "#photography/optics/closeFocus";
import BellowsDrawing from "./BellowsDrawing";
import SavedLensRow from "./SavedLensRow";

export default function DrawCard({ exposure: { lens, focal, chooseLens, extension, draw } }) {
  const tooShort = Boolean(draw) && !draw.factor;
  return (
    <Card className="py-3">
      <SavedLensRow lens={lens?.id ? lens : null} onPick={chooseLens} />
      <LengthField label="Focal length" input={focal} />
      <LengthField
        label="Bellows extension"
        input={extension}
        error={tooShort ? tooShortText(lens) : extension.error}
        hint={measuringHint(lens)}
      />
      {tooShort && (
        <ThemedText variant="caption" className="-mt-2">
          {lens.flangeMm ? "If yours needs less, retype its focal length. Then" : "For a true telephoto,"} enter its
          focal length plus how far you racked out from infinity.
        </ThemedText>
      )}
      <BellowsDrawing {...draw} extensionMm={extension.value} />
    </Card>
  );
}
