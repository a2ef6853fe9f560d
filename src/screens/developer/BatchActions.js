import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ActionBar from "#components/ActionBar";
import Button from "#components/Button";
import ThemedText from "#components/ThemedText";
import { mixText } from "#photography/darkroom/words";
import { factsAsParams } from "#photography/sheets/facts";

const wordsOf = ({ mix, recipe, dilution }) =>
  mix && [recipe?.name ?? dilution?.developer, mixText(mix.totalMl, mix)].filter(Boolean).join(", ");

/** Hands all that N adjust sent in `params` on to the timer, with the mix. */
export default function BatchActions({ mixer, params }) {
  const navigation = useNavigation();
  // The stop bath and the fixer may be mixed here next, and the sheets must not be noted as developed in those.
  const [mix, setMix] = useState(null);
  const shown = mixer.isLaterBath ? mix : wordsOf(mixer);
  if (shown !== mix) setMix(shown);
  return (
    <ActionBar>
      {mixer.isLaterBath && (
        <ThemedText variant="caption" maxFontSizeMultiplier={1.4} className="-my-1 w-full text-center font-bold">
          {mix ? `Developer: ${mix}` : "This is not a developer, so no mix will be noted."}
        </ThemedText>
      )}
      <Button
        icon="timer-outline"
        title="Start timer"
        className="grow"
        disabled={!mixer.mix}
        onPress={() => navigation.navigate("Timer", factsAsParams({ ...params, kind: "process", mix }))}
      />
    </ActionBar>
  );
}
