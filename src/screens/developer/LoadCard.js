import Button from "#components/Button";
import Disclosure from "#components/Disclosure";
import Field from "#components/Field";
import Notice from "#components/Notice";
import { VOLUME_LIMITS } from "#photography/darkroom/records";
import { mlText } from "#photography/darkroom/words";
import SizeButton from "./SizeButton";
import { useMixEdits } from "./useMix";

export function LoadVerdict({ check: { developer, has, wants, leastTotalMl, slower } }) {
  const { fillTotal } = useMixEdits();
  const barely = leastTotalMl && mlText(has) === mlText(wants) ? "just under " : "";
  const amounts = `This load gets ${barely}${mlText(has)} of ${developer} and wants ${mlText(wants)}.`.replace(
    / ml/g,
    "\u00a0ml",
  );
  if (!leastTotalMl) {
    return (
      <Notice tone={slower ? "info" : "good"} title={slower ? "Enough, with 10% more time" : "Enough developer"}>
        {amounts}
      </Notice>
    );
  }
  if (leastTotalMl > VOLUME_LIMITS.max) return <Notice tone="warning">{amounts} Develop less film at a time.</Notice>;
  return (
    <>
      <Notice tone="warning">{amounts}</Notice>
      <Button
        variant="tinted"
        title={`Use ${mlText(leastTotalMl)}`}
        haptic="light"
        onPress={() => fillTotal(leastTotalMl)}
      />
    </>
  );
}

export default function LoadCard({ text, size, words, error, offers, check }) {
  const { typeLoad } = useMixEdits();
  return (
    <Disclosure
      title="Film load"
      subtitle={check?.leastTotalMl ? `${words} · too much for this mix` : (words ?? "Optional · rolls or sheets")}
      startsOpen={text !== ""}
    >
      <Field
        label="Load"
        unit={size && `${size.kind}s`}
        value={text}
        error={error}
        offers={offers}
        hint={check ? undefined : "Checked when you choose Rodinal, HC-110, D-76 or Xtol."}
        onChangeText={typeLoad}
        beside={<SizeButton size={size} />}
      />
      {check && <LoadVerdict check={check} />}
    </Disclosure>
  );
}
