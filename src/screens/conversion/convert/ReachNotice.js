import Notice from "#components/Notice";
import { useResumedField } from "#hooks/useResumed";
import { closestFocusText, reachOf } from "#photography/optics/coverage";

const VERDICTS = {
  reaches: { tone: "good", title: "The bellows reach" },
  distant: { tone: "warning", title: "The bellows reach distant subjects only" },
  infinity: { tone: "warning", title: "The bellows only just reach infinity" },
  short: { tone: "warning", title: "The bellows are too short" },
  long: { tone: "warning", title: "It may need a recessed board" },
  unknown: { tone: "info", title: "Bellows reach unknown" },
};

function drawText({ name, minDrawMm, maxDrawMm }, { verdict, lacks }) {
  if (lacks === "minimum") return `How far the ${name} closes is not known. You can type it in a lens set.`;
  if (lacks === "maximum") return `How far the ${name} draws is not known. You can type it in a lens set.`;
  if (verdict === "long") return `The ${name} closes to about ${Math.round(minDrawMm)} mm.`;
  return `The ${name} draws about ${Math.round(maxDrawMm)} mm.`;
}

export default function ReachNotice({ camera, lens }) {
  const [unit] = useResumedField("gear", "distanceUnit");
  const reach = reachOf(lens, camera);
  if (!reach) return null;
  const { verdict, neededMm, nearestMm } = reach;
  const sentences = [
    neededMm
      ? `The lens needs about ${Math.round(neededMm)} mm at infinity.`
      : "No flange distance is listed for this telephoto.",
    drawText(camera, reach),
    nearestMm && `At full draw it focuses down to about ${closestFocusText(reach, unit)}.`,
  ];
  return <Notice {...VERDICTS[verdict]}>{sentences.filter(Boolean).join(" ")}</Notice>;
}
