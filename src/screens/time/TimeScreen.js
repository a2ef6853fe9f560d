import { useRef, useState } from "react";
import PageColumn from "#components/PageColumn";
import ScreenFrame from "#components/ScreenFrame";
import Segments from "#components/Segments";
import { useBatch } from "#hooks/useBatch";
import { useApply, useSaved } from "#hooks/useSaved";
import { answerOf, pressFirstKey, pressKey } from "#photography/darkroom/timeKeys";
import { leave, leftIn } from "#utils/changes";
import AdjustView from "./adjust/AdjustView";
import { hasAdjustment, useAdjustment } from "./adjust/useAdjustment";
import CalculatorView from "./calculator/CalculatorView";

const MODES = [
  { value: "calculator", title: "Calculator" },
  { value: "adjust", title: "N adjust" },
];

export default function TimeScreen({ route: { params } }) {
  const [mode, setMode] = useState(params?.mode === "adjust" || hasAdjustment(params) ? "adjust" : "calculator");
  const apply = useApply();
  // Until a key is pressed, the sum on show is an earlier visit's.
  const [keyed, setKeyed] = useState(false);
  // The keys ask this, so that the first does not redraw them all.
  const nextPress = useRef(pressFirstKey);
  const adjustment = useAdjustment(params);
  const batch = useBatch(params);
  // Read only for N adjust, so that a key redraws nothing but the display.
  const answerS = useSaved((state) => (keyed && mode === "adjust" ? answerOf(leftIn(state, "calculator")) : null));

  function press(key) {
    apply(leave("calculator", (current) => nextPress.current(current, key)));
    nextPress.current = pressKey;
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
        <AdjustView {...adjustment} batch={batch} answerS={answerS} />
      ) : (
        <CalculatorView earlier={!keyed} onKey={press} />
      )}
    </ScreenFrame>
  );
}
