import Card from "#components/Card";
import ThemedText from "#components/ThemedText";
import { equivalentText, lensAngleText } from "#photography/optics/conversion";
import { adviceOn, SIDES } from "#photography/optics/measures";
import { PurposeCard } from "#screens/conversion/PurposeChoice";
import SideChoice from "#screens/conversion/SideChoice";
import { useMeasure } from "#screens/conversion/useMeasure";
import { joinClasses } from "#utils/joinClasses";
import FramesDrawing from "./FramesDrawing";
import PanelAnswer from "./PanelAnswer";

const LEADS = { whole: "On 35 mm it all fits at", print: "The print frames like" };

function BasisFigures({ gate, lens, basis, chosen }) {
  const colour = chosen ? "text-ink" : "text-muted";
  return (
    <>
      <ThemedText
        tabular
        testID={lens && basis !== "diagonal" ? `equivalent-${basis}` : undefined}
        maxFontSizeMultiplier={1.4}
        className={joinClasses("text-center font-bold", lens?.zoomMaxMm ? "text-sm" : "text-xl", colour)}
      >
        {lens ? `${equivalentText(lens, gate, basis)} mm` : "–"}
      </ThemedText>
      <ThemedText tabular variant="caption" maxFontSizeMultiplier={1.4} className={joinClasses("text-center", colour)}>
        {(lens && lensAngleText(lens, gate, basis)) ?? " "}
      </ThemedText>
    </>
  );
}

export default function FramesCard({ address, gate, lens }) {
  const measure = useMeasure(address);
  const { chosen, shape, basis } = measure;
  const sides = SIDES.map(({ value, title }) => ({
    value,
    title,
    content: <BasisFigures gate={gate} lens={lens} basis={value} chosen={value === chosen} />,
  }));
  return (
    <>
      <Card title="How the frames compare">
        <FramesDrawing gate={gate} lens={lens} basis={basis} />
        <SideChoice measure={measure} sides={sides} />
      </Card>
      <PurposeCard measure={measure}>
        {LEADS[chosen] && (
          <PanelAnswer
            testID={`equivalent-${chosen}`}
            lead={LEADS[chosen]}
            value={lens && `${equivalentText(lens, gate, basis)} mm`}
            note={adviceOn(chosen, shape)}
          />
        )}
      </PurposeCard>
    </>
  );
}
