import { useState } from "react";
import PageColumn from "#components/PageColumn";
import ScreenFrame from "#components/ScreenFrame";
import Segments from "#components/Segments";
import { useResumed } from "#hooks/useResumed";
import { pressKey, readoutOf } from "#photography/darkroom/timeKeys";
import { paramText } from "#utils/addressParams";
import AdjustView from "./adjust/AdjustView";
import CalculatorView from "./calculator/CalculatorView";

const MODES = [
  { value: "calculator", title: "Calculator" },
  { value: "adjust", title: "N adjust" },
];

export default function TimeScreen({ route: { params } }) {
  const [calculator, edit] = useResumed("calculator");
  const press = (key) => edit((current) => pressKey(current, key));
  const typedBase = paramText(params?.base);
  useResumed("adjust", () => typedBase !== undefined && { base: typedBase });
  const [mode, setMode] = useState(params?.mode === "adjust" || typedBase !== undefined ? "adjust" : "calculator");
  const readout = readoutOf(calculator);
  return (
    <ScreenFrame title="Time Calculator">
      <PageColumn className="pb-2">
        <Segments tabs label="View" options={MODES} value={mode} onChange={setMode} />
      </PageColumn>
      {mode === "adjust" ? (
        <AdjustView calculatedS={readout.error ? undefined : readout.seconds} />
      ) : (
        <CalculatorView readout={readout} tape={calculator.tape} onKey={press} />
      )}
    </ScreenFrame>
  );
}
