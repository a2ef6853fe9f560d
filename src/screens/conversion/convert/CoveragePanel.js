import { View } from "react-native";
import Figure from "#components/Figure";
import Notice from "#components/Notice";
import ThemedText from "#components/ThemedText";
import { mmText } from "#photography/gear/words";
import { extentOf } from "#photography/optics/conversion";
import { coverageOf } from "#photography/optics/coverage";
import CatalogueLensRow from "./CatalogueLensRow";
import CircleDrawing from "./CircleDrawing";
import ReachNotice from "./ReachNotice";

const aboutText = (mm) => `about ${Math.round(mm)} mm`;

function Coverage({ gate, lens }) {
  if (lens.system)
    return (
      <Notice tone="good" title={`Covers ${gate.shortName}`}>
        It was made for the {lens.system}.
      </Notice>
    );
  const coverage = coverageOf(lens.circleMm, gate);
  const need = `${gate.shortName} needs ${mmText(extentOf(gate))}.`;
  if (!coverage) return <Notice title="Coverage unknown">No image circle is listed for this lens. {need}</Notice>;
  return (
    <>
      <CircleDrawing gate={gate} circleMm={lens.circleMm} coverage={coverage} />
      {coverage.covers && (
        <View className="flex-row flex-wrap justify-around gap-3">
          <Figure testID="rise" className="items-center" value={aboutText(coverage.riseMm)} caption="Rise or fall" />
          <Figure testID="shift" className="items-center" value={aboutText(coverage.shiftMm)} caption="Shift" />
        </View>
      )}
      <Notice
        tone={coverage.covers ? "good" : "warning"}
        title={`${coverage.covers ? "Covers" : "Does not cover"} ${gate.shortName}`}
      >
        Its circle is {aboutText(lens.circleMm)} at f/22 and infinity; {need}
      </Notice>
    </>
  );
}

export default function CoveragePanel({ gate, lens, onPick }) {
  return (
    <>
      <CatalogueLensRow gate={gate} lens={lens} onPick={onPick} />
      {lens?.id && <Coverage gate={gate} lens={lens} />}
      {lens && gate.camera && <ReachNotice camera={gate.camera} lens={lens} />}
      <ThemedText variant="caption">
        {lens?.id
          ? "Movements are for landscape, one at a time. "
          : "Coverage depends on the lens, not only its focal length. "}
        Circles and bellows draws are approximate: check the maker’s figures before you buy.
      </ThemedText>
    </>
  );
}
