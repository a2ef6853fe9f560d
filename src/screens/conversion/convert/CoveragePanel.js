import { View } from "react-native";
import Field from "#components/Field";
import Figure from "#components/Figure";
import Notice from "#components/Notice";
import ThemedText from "#components/ThemedText";
import { circleSourceOf, mmText } from "#photography/gear/words";
import { extentOf } from "#photography/optics/conversion";
import { coverageOf } from "#photography/optics/coverage";
import { trimmedText } from "#utils/numbers";
import CatalogueLensRow from "./CatalogueLensRow";
import CircleDrawing from "./CircleDrawing";
import ExtensionField from "./ExtensionField";
import PanelAnswer from "./PanelAnswer";
import { useExtension } from "./panelInputs";
import ReachNotice from "./ReachNotice";

const aboutText = (mm) => `about ${Math.round(mm)} mm`;

const SOURCES = {
  sourced: "The figure is sourced from a published table.",
  approximate: "The figure is approximate, and has not been checked against a table.",
  yours: "The figure is your own.",
};

function verdictOf({ covers, barely }) {
  if (!covers) return { tone: "warning", words: "Does not cover" };
  return barely ? { tone: "warning", words: "Only just covers" } : { tone: "good", words: "Covers" };
}

function AtInfinity({ gate, lens }) {
  if (lens.system)
    return (
      <Notice tone="good" title={`Covers ${gate.shortName}`}>
        It was made for the {lens.system}.
      </Notice>
    );
  const coverage = coverageOf(lens.circleMm, gate);
  const need = `${gate.shortName} needs ${mmText(extentOf(gate))}.`;
  if (!coverage)
    return (
      <Notice title="Coverage unknown">
        {lens.id ? "No image circle is listed for this lens." : "Choose the lens, or type its image circle."} {need}
      </Notice>
    );
  const { tone, words } = verdictOf(coverage);
  const source = circleSourceOf(lens);
  const stop = source === "yours" ? "" : `f/${lens.circleAtF ?? 22} and `;
  return (
    <>
      <CircleDrawing gate={gate} coverage={coverage} />
      {coverage.covers && (
        <View className="flex-row flex-wrap justify-around gap-y-2">
          <Figure
            testID="rise"
            dense
            className="min-w-[50%] items-center"
            value={aboutText(coverage.riseMm)}
            caption="Rise, landscape"
          />
          <Figure
            testID="shift"
            dense
            className="min-w-[50%] items-center"
            value={aboutText(coverage.shiftMm)}
            caption="Rise, upright"
          />
        </View>
      )}
      <Notice tone={tone} title={`${words} ${gate.shortName}`}>
        Its circle is {aboutText(lens.circleMm)} at {stop}infinity; {need} {SOURCES[source]}
      </Notice>
    </>
  );
}

function closeNote(coverage, magnification, gate) {
  if (!coverage) return "It grows by 1 + magnification as the bellows draw out.";
  const size = `At ${trimmedText(magnification, 2)}× life size`;
  return coverage.covers
    ? `${size}: ${aboutText(coverage.riseMm)} of rise in landscape, and ${Math.round(coverage.shiftMm)} upright.`
    : `${size} it still does not cover ${gate.shortName}.`;
}

function CloseUp({ gate, lens, unit }) {
  const extension = useExtension(lens, unit);
  const { magnification } = extension;
  const coverage = magnification === null ? null : coverageOf(lens.circleMm, gate, magnification);
  return (
    <View className="mt-1 gap-3 border-t border-track pt-4">
      <PanelAnswer
        testID="close-circle"
        lead="Up close the circle is"
        value={coverage && `${Math.round(coverage.circleMm)} mm`}
        note={closeNote(coverage, magnification, gate)}
      />
      <ExtensionField extension={extension} camera={gate.camera} />
    </View>
  );
}

export default function CoveragePanel({ gate, lens, unit, circleField, onPick }) {
  return (
    <>
      <CatalogueLensRow saidBelow gate={gate} lens={lens} onPick={onPick} />
      {circleField && <Field {...circleField} />}
      {lens && <AtInfinity gate={gate} lens={lens} />}
      {lens && <ReachNotice camera={gate.camera} lens={lens} />}
      <ThemedText variant="caption">
        {lens?.circleMm ? "Fall equals rise, and shift equals the rise the other way up. " : ""}
        Check the maker’s figures before you buy.
      </ThemedText>
      {lens?.circleMm ? <CloseUp gate={gate} lens={lens} unit={unit} /> : null}
    </>
  );
}
