import { useState } from "react";
import IconButton from "#components/IconButton";
import PageColumn from "#components/PageColumn";
import ScreenFrame from "#components/ScreenFrame";
import Segments from "#components/Segments";
import ConvertView from "./convert/ConvertView";
import { laterPart } from "./laterPart";
import { useLensChoice } from "./useLensChoice";

const CompareView = laterPart("CompareView");
const FormulasModal = laterPart("FormulasModal");
const MatchView = laterPart("MatchView");

const MODES = [
  { value: "convert", title: "Convert" },
  { value: "match", title: "Match" },
  { value: "compare", title: "Compare" },
];

export default function ConversionScreen({ route: { params } }) {
  const choice = useLensChoice(params?.mode === "match" ? undefined : params);
  // The address is for the view that it opens, and only the first time.
  const [{ mode, address }, setView] = useState({
    mode: MODES.find(({ value }) => value === params?.mode)?.value ?? "convert",
    address: params,
  });
  const [explaining, setExplaining] = useState(false);
  const setMode = (next) => setView((view) => (view.mode === next ? view : { mode: next }));

  function convert(gate, lens) {
    choice.chooseBoth(gate, lens);
    setMode("convert");
  }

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
      {mode === "convert" && <ConvertView address={address} choice={choice} />}
      {mode === "match" && <MatchView address={address} onMode={setMode} />}
      {mode === "compare" && <CompareView address={address} onMode={setMode} onConvert={convert} />}
      {explaining && (
        <FormulasModal gate={mode === "convert" ? choice.gate : null} onClose={() => setExplaining(false)} />
      )}
    </ScreenFrame>
  );
}
