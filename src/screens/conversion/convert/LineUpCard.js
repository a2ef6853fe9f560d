import { memo } from "react";
import { useWindowDimensions, View } from "react-native";
import Card from "../../../components/Card";
import ThemedText from "../../../components/ThemedText";
import Touchable from "../../../components/Touchable";
import { equivalentText } from "../../../maths/conversionText";
import { joinClasses } from "../../../utils/joinClasses";
import { spanText } from "../../../utils/lensText";

const SCREEN_WIDTH_PER_COLUMN = 94;

const apertureOf = ({ label }) => /f\/\S+/.exec(label)[0];

/** A roll-film camera's lenses, each already converted. */
function LineUpCard({ gate, lenses, chosenId, onPick }) {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.min(6, lenses.length, Math.floor(width / fontScale / SCREEN_WIDTH_PER_COLUMN)));
  return (
    <Card title="Its lenses">
      <View role="radiogroup" aria-label="Its lenses" className="-m-[3px] flex-row flex-wrap">
        {lenses.map((lens) => {
          const chosen = lens.id === chosenId;
          const onChosen = chosen && "text-on-accent";
          const equivalent = equivalentText(lens, gate);
          return (
            <View key={lens.id} className="p-[3px]" style={{ width: `${99.99 / columns}%` }}>
              <Touchable
                role="radio"
                aria-checked={chosen}
                label={`${spanText(lens)} mm ${lens.label}, like ${equivalent} mm`}
                haptic="light"
                className={joinClasses(
                  "grow items-center justify-center rounded-field py-2",
                  chosen ? "bg-accent" : "bg-well",
                )}
                onPress={() => onPick(lens)}
              >
                <ThemedText variant="heading" className={onChosen}>
                  {spanText(lens)}
                  {lens.zoomMaxMm ? "" : " mm"}
                </ThemedText>
                <ThemedText variant="caption" className={joinClasses("text-center text-2xs", onChosen)}>
                  {[apertureOf(lens), lens.kind].join(" ").trim()}
                </ThemedText>
                <ThemedText className={joinClasses("text-center text-2xs font-bold text-accent", onChosen)}>
                  like {equivalent}
                </ThemedText>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

export default memo(LineUpCard);
