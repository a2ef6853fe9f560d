import { useState } from "react";
import { deferred } from "../../components/deferred";
import IconButton from "../../components/IconButton";
import ScreenFrame from "../../components/ScreenFrame";
import ConvertView from "./convert/ConvertView";
import { useLensChoice } from "./useLensChoice";

const FormulasModal = deferred(() => import("./FormulasModal"));

export default function ConversionScreen({ route: { params } }) {
  const choice = useLensChoice(params);
  const [basis, setBasis] = useState("diagonal");
  const [explaining, setExplaining] = useState(false);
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
      <ConvertView choice={choice} basis={basis} onBasis={setBasis} />
      {explaining && <FormulasModal gate={choice.gate} onClose={() => setExplaining(false)} />}
    </ScreenFrame>
  );
}
