import { useWindowDimensions, View } from "react-native";
import Card from "#components/Card";
import Chip from "#components/Chip";
import ChipRow from "#components/ChipRow";
import Field from "#components/Field";
import Notice from "#components/Notice";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { useCardWidth } from "#hooks/useCardWidth";
import { plainNumberText } from "#utils/numbers";
import DilutionRow from "./DilutionRow";
import { PARTS } from "./parts";

const USUAL_VOLUMES = [250, 300, 500, 600, 1000];
// With less room than this for the text size, the three parts no longer fit side by side.
const PARTS_WIDTH = 216;

function VolumeChip({ ml, chosen, onEnter }) {
  return <Chip title={String(ml)} label={`${ml} ml`} chosen={chosen} onPress={() => onEnter("totalMl", ml)} />;
}

function PartField({ part, text, invalid, abreast, onEnter }) {
  return (
    <Field
      label={PARTS[part].label}
      placeholder={part === "partB" ? "–" : undefined}
      aria-invalid={invalid}
      className={abreast && (part === "water" ? "flex-[1.2]" : "flex-1")}
      value={text}
      onChangeText={(typed) => onEnter(part, typed)}
    />
  );
}

/** A part's field is too narrow for a sentence, so its error goes under all three, and names it. */
function PartError({ label, error }) {
  const message = error.startsWith(label) ? error : `${label}: ${error}`;
  useAnnouncement(message);
  return <Notice tone="error">{message}</Notice>;
}

export default function MixCard({ mixer }) {
  const { fields, recipe, dilution, enter, fill } = mixer;
  const abreast = useCardWidth() / useWindowDimensions().fontScale >= PARTS_WIDTH;
  const { text, value, error } = fields.totalMl;
  const parts = Object.entries(PARTS).map(([part, { label }]) => ({ part, label, field: fields[part] }));
  return (
    <Card className="pt-3">
      <DilutionRow dilution={dilution} recipeName={recipe?.name} onPick={fill} />
      <View className={abreast ? "flex-row gap-2" : "gap-2"}>
        {parts.map(({ part, field }) => (
          <PartField
            key={part}
            part={part}
            text={field.text}
            invalid={Boolean(field.error)}
            abreast={abreast}
            onEnter={enter}
          />
        ))}
      </View>
      {parts.map(({ part, label, field }) => field.error && <PartError key={part} label={label} error={field.error} />)}
      <Field
        label="Total volume"
        unit="ml"
        value={text}
        error={error}
        hint={value && text.trim() !== plainNumberText(value) ? `That is ${plainNumberText(value)} ml.` : undefined}
        onChangeText={(typed) => enter("totalMl", typed)}
      />
      <ChipRow label="Usual volumes">
        {USUAL_VOLUMES.map((ml) => (
          <VolumeChip key={ml} ml={ml} chosen={ml === value} onEnter={enter} />
        ))}
      </ChipRow>
    </Card>
  );
}
