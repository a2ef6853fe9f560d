import { useState } from "react";
import { View } from "react-native";
import Card from "#components/Card";
import Chip from "#components/Chip";
import FormModal from "#components/FormModal";
import GlyphIcon from "#components/GlyphIcon";
import Notice from "#components/Notice";
import TileGrid from "#components/TileGrid";
import { useLensSetOptions } from "#hooks/useLensSetOptions";
import { UNKNOWN_FORMAT } from "#photography/gear/gates";
import { focalField } from "#photography/gear/lengths";
import BasisChoice from "#screens/conversion/BasisChoice";
import FocalChip from "#screens/conversion/FocalChip";
import GateButton from "./GateButton";

export default function QuestionCard({ question, basis, onBasis }) {
  const setOptions = useLensSetOptions();
  const [typing, setTyping] = useState(false);
  const { from, fromSet, to: gate, liked, offered, error, toggle } = question;
  return (
    <Card>
      <View className="flex-row items-center gap-1.5">
        <GateButton
          purpose="From"
          gate={from}
          setName={fromSet?.name}
          firstOptions={setOptions}
          onPick={question.chooseFrom}
        />
        <GlyphIcon name="arrow-forward" tone="muted" size={18} />
        <GateButton purpose="To" gate={gate} onPick={question.chooseTo} />
      </View>
      {!gate && <Notice tone="error">{UNKNOWN_FORMAT}</Notice>}
      {error && <Notice tone="error">{error}</Notice>}
      <TileGrid role="group" label="Focal lengths that you like" tileWidth={50}>
        {offered.map((focal) => (
          <FocalChip
            key={focal}
            role="checkbox"
            focalMm={focal}
            chosen={liked.includes(focal)}
            className="px-0"
            onPick={toggle}
          />
        ))}
        <Chip role="button" title="Other" className="px-0" onPress={() => setTyping(true)} />
      </TileGrid>
      <BasisChoice basis={basis} onBasis={onBasis} />
      {typing && (
        <FormModal
          title="Another lens"
          submitTitle="Match it"
          fields={[{ ...focalField(), autoFocus: true }]}
          onSubmit={question.add}
          onClose={() => setTyping(false)}
        />
      )}
    </Card>
  );
}
