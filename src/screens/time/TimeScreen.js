import { useState } from "react";
import PageColumn from "#components/PageColumn";
import ScreenFrame from "#components/ScreenFrame";
import Segments from "#components/Segments";
import { useBatch } from "#hooks/useBatch";
import { useResumed } from "#hooks/useResumed";
import { answerOf, pressFirstKey, pressKey } from "#photography/darkroom/timeKeys";
import AdjustView from "./adjust/AdjustView";
import { hasAdjustment, useAdjustment } from "./adjust/useAdjustment";
import CalculatorView from "./calculator/CalculatorView";

const MODES = [
  { value: "calculator", title: "Calculator" },
  { value: "adjust", title: "N adjust" },
];

export default function TimeScreen({ route: { params } }) {
  const [mode, setMode] = useState(params?.mode === "adjust" || hasAdjustment(params) ? "adjust" : "calculator");
  const [calculator, edit] = useResumed("calculator");
  // Until a key is pressed, the sum on show is an earlier visit's.
  const [keyed, setKeyed] = useState(false);
  const adjustment = useAdjustment(params);
  const batch = useBatch(params);
  const answerS = answerOf(calculator);

  function press(key) {
    edit((current) => (keyed ? pressKey : pressFirstKey)(current, key));
    setKeyed(true);
  }

  function show(next) {
    if (next === "adjust" && mode !== next) adjustment.choices.receiveAnswer(keyed);
    setMode(next);
  }

  return (
    <ScreenFrame title="Time Calculator">
      <PageColumn className="pb-2">
        <Segments tabs label="View" options={MODES} value={mode} onChange={show} />
      </PageColumn>
      {mode === "adjust" ? (
        <AdjustView {...adjustment} batch={batch} answerS={keyed ? answerS : null} />
      ) : (
        <CalculatorView calculator={calculator} earlier={!keyed} onKey={press} />
      )}
    </ScreenFrame>
  );
}
