import { useWindowDimensions, View } from "react-native";
import Card from "#components/Card";
import Field from "#components/Field";
import Notice from "#components/Notice";
import Offers from "#components/Offers";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { useCardWidth } from "#hooks/useCardWidth";
import DilutionRow from "./DilutionRow";
import { PARTS } from "./parts";
import TotalField from "./TotalField";
import { useMixEdits } from "./useMix";

// With less room than this for the text size, the three parts no longer fit side by side.
const PARTS_WIDTH = 216;

// A whole dilution needs more room than one part.
const shareOf = (part, text) => (/[+:]/.test(text) ? "flex-[2.4]" : part === "water" ? "flex-[1.2]" : "flex-1");

function PartField({ part, text, invalid, abreast }) {
  const { typePart, leavePart } = useMixEdits();
  return (
    <Field
      label={PARTS[part].label}
      placeholder={part === "partB" ? "–" : undefined}
      aria-invalid={invalid}
      narrow={abreast}
      className={abreast && `min-w-[68px] ${shareOf(part, text)}`}
      value={text}
      onChangeText={(typed) => typePart(part, typed)}
      onBlur={leavePart}
    />
  );
}

/** A part's field is too narrow for a sentence, so its error goes under all three, and names it. */
function PartError({ part, error, offers }) {
  const { typePart } = useMixEdits();
  const named = Object.values(PARTS).some(({ label }) => error.startsWith(label));
  const message = named ? error : `${PARTS[part].label}: ${error}`;
  useAnnouncement(message);
  return (
    <>
      <Notice tone="error">{message}</Notice>
      {offers && <Offers offers={offers} onTake={({ text }) => typePart(part, text)} />}
    </>
  );
}

export default function MixCard({ mixer: { parts, total, recipe, dilution } }) {
  const abreast = useCardWidth() / useWindowDimensions().fontScale >= PARTS_WIDTH;
  const fields = Object.entries(parts);
  return (
    <Card className="pt-3">
      <DilutionRow dilution={dilution} recipeName={recipe?.name} />
      <View className={abreast ? "flex-row gap-2" : "gap-2"}>
        {fields.map(([part, { text, error }]) => (
          <PartField key={part} part={part} text={text} invalid={Boolean(error)} abreast={abreast} />
        ))}
      </View>
      {fields.map(
        ([part, { error, offers }]) => error && <PartError key={part} part={part} error={error} offers={offers} />,
      )}
      <TotalField {...total} />
    </Card>
  );
}
