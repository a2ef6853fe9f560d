import { useState } from "react";
import { View } from "react-native";
import Card from "#components/Card";
import Chip from "#components/Chip";
import FormModal from "#components/FormModal";
import GlyphIcon from "#components/GlyphIcon";
import Notice from "#components/Notice";
import ThemedText from "#components/ThemedText";
import TileGrid from "#components/TileGrid";
import { useLensSetOptions } from "#hooks/useLensSetOptions";
import { focalField } from "#photography/gear/lengths";
import BackChoice from "#screens/conversion/BackChoice";
import FocalChip from "#screens/conversion/FocalChip";
import SideChoice from "#screens/conversion/SideChoice";
import GateButton from "./GateButton";

function EndBacks({ label, set, ...choice }) {
  if (!(set?.gates.length > 1)) return null;
  return (
    <View className="gap-1">
      <ThemedText variant="caption">{label}</ThemedText>
      <BackChoice label={label} set={set} {...choice} />
    </View>
  );
}

export default function QuestionCard({ question, measure }) {
  const setOptions = useLensSetOptions();
  const [typing, setTyping] = useState(false);
  const { from, fromSet, to, toSet, liked, offered, note, error, toggle } = question;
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
        <GateButton purpose="To" gate={to} setName={toSet?.name} firstOptions={setOptions} onPick={question.chooseTo} />
      </View>
      <EndBacks label="From this back" set={fromSet} formatId={from?.formatId} onChange={question.chooseFromBack} />
      <EndBacks label="To this back" set={toSet} />
      {error && <Notice tone="error">{error}</Notice>}
      {note && <Notice>{note}</Notice>}
      {from && (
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
      )}
      <SideChoice measure={measure} />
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
