import Card from "#components/Card";
import Segments from "#components/Segments";
import ThemedText from "#components/ThemedText";
import { BASES, equivalentText, lensAngleText } from "#photography/optics/conversion";
import { joinClasses } from "#utils/joinClasses";
import FramesDrawing from "./FramesDrawing";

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

export default function FramesCard({ gate, lens, basis, onBasis }) {
  const options = BASES.map(({ value, title }) => ({
    value,
    title,
    content: <BasisFigures gate={gate} lens={lens} basis={value} chosen={value === basis} />,
  }));
  return (
    <Card title="How the frames compare">
      <FramesDrawing gate={gate} lens={lens} basis={basis} />
      <Segments label="Line the frames up by" options={options} value={basis} onChange={onBasis} />
    </Card>
  );
}
