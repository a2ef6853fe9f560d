import { useState } from "react";
import { deferred } from "#components/deferred";
import IconButton from "#components/IconButton";
import PageColumn from "#components/PageColumn";
import ScreenFrame from "#components/ScreenFrame";
import Segments from "#components/Segments";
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
  const choice = useLensChoice(params?.mode === "match" ? undefined : params);
  // The address is for the view that it opens, and only the first time.
  const [{ mode, address }, setView] = useState({
    mode: MODES.find(({ value }) => value === params?.mode)?.value ?? "convert",
    address: params,
  });
  const setMode = (next) => setView({ mode: next });
  const [basis, setBasis] = useState("diagonal");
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
      {mode === "match" && <MatchView {...shared} address={address} />}
      {mode === "compare" && <CompareView {...shared} />}
      {explaining && <FormulasModal gate={choice.gate} onClose={() => setExplaining(false)} />}
    </ScreenFrame>
  );
}
