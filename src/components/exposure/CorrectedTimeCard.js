import { fractionText } from "#photography/exposure/words";
import { clockText, exposureText, isPastTheClock, LONGEST_TIME_S, spelledTime } from "#utils/timeText";
import Figure from "#components/Figure";
import ResultCard from "#components/ResultCard";

const TOO_LONG = `Longer than ${clockText(LONGEST_TIME_S)}`;

function headlineOf(seconds, note) {
  if (!seconds) return { caption: note ?? "Corrected time" };
  if (isPastTheClock(seconds)) return { caption: TOO_LONG, sentence: TOO_LONG };
  const [value, unit] = exposureText(seconds).split(" ");
  const restated = unit ? fractionText(seconds) : spelledTime(seconds);
  return {
    value,
    unit,
    caption: restated ? `${note ?? "Corrected"} · ${restated.replace(/ /g, "\u00a0")}` : (note ?? "Corrected time"),
    sentence: `Expose for ${spelledTime(seconds)}`,
  };
}

/** A tool's answer, led by a time. `note` replaces its caption; `children` are more Figures, which `spoken` words. */
export default function CorrectedTimeCard({ tone, seconds, note, spoken, children }) {
  const { sentence, ...figure } = headlineOf(seconds, note);
  return (
    <ResultCard tone={tone} spoken={[sentence, note, spoken].filter(Boolean).join(". ")}>
      <Figure {...figure} tone={tone} testID="corrected-time" className="grow basis-36" />
      {children}
    </ResultCard>
  );
}
