import Notice from "#components/Notice";
import { useResumedField } from "#hooks/useResumed";
import { sceneText } from "#photography/gear/words";
import { reachOf } from "#photography/optics/coverage";

const VERDICTS = {
  reaches: { tone: "good", title: "The bellows reach" },
  infinity: { tone: "warning", title: "The bellows only just reach infinity" },
  short: { tone: "warning", title: "The bellows are too short" },
  long: { tone: "warning", title: "It may need a recessed board" },
  unknown: { tone: "info", title: "Bellows reach unknown" },
};

export default function ReachNotice({ camera, lens }) {
  const [unit] = useResumedField("gear", "distanceUnit");
  const { verdict, neededMm, nearestMm } = reachOf(lens, camera);
  const sentences = [
    neededMm
      ? `The lens needs about ${Math.round(neededMm)} mm at infinity.`
      : "No flange distance is listed for this telephoto.",
    `The ${camera.name} ${verdict === "long" ? `closes to about ${camera.minDrawMm}` : `draws about ${camera.maxDrawMm}`} mm.`,
    nearestMm && `That focuses down to about ${sceneText([nearestMm], unit)}.`,
  ];
  return <Notice {...VERDICTS[verdict]}>{sentences.filter(Boolean).join(" ")}</Notice>;
}
