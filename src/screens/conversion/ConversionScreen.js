import { useState } from "react";
import { deferred } from "#components/deferred";
import IconButton from "#components/IconButton";
import PageColumn from "#components/PageColumn";
import ScreenFrame from "#components/ScreenFrame";
import Segments from "#components/Segments";
import { questionInAddress } from "#photography/optics/matchQuestion";
import CompareView from "./compare/CompareView";
import ConvertView from "./convert/ConvertView";
import { useLensChoice } from "./useLensChoice";

const FormulasModal = deferred(() => import("./FormulasModal"));
const MatchView = deferred(() => import("./match/MatchView"));

const MODES = [
  { value: "convert", title: "Convert" },
  { value: "match", title: "Match" },
  { value: "compare", title: "Compare" },
];

export default function ConversionScreen({ route: { params } }) {
  const choice = useLensChoice(params);
  const [mode, setMode] = useState(MODES.find(({ value }) => value === params?.mode)?.value ?? "convert");
  const [basis, setBasis] = useState("diagonal");
  const [question, setQuestion] = useState(() => questionInAddress(params));
  const [explaining, setExplaining] = useState(false);
  const shared = { basis, onBasis: setBasis, onMode: setMode };
  return (
    <ScreenFrame
      title="35 mm Conversion"
      action={
        <IconButton
          icon="help"
          label="How this is worked out"
          className="bg-card"
          onPress={() => setExplaining(true)}
        />
      }
    >
      <PageColumn className="pb-2.5">
        <Segments tabs label="Mode" options={MODES} value={mode} onChange={setMode} />
      </PageColumn>
      {mode === "convert" && <ConvertView {...shared} choice={choice} />}
      {mode === "match" && (
        <MatchView
          {...shared}
          gate={choice.gate}
          onGate={choice.chooseGate}
          question={question}
          onQuestion={setQuestion}
        />
      )}
      {mode === "compare" && <CompareView {...shared} />}
      {explaining && <FormulasModal gate={choice.gate} onClose={() => setExplaining(false)} />}
    </ScreenFrame>
  );
}
