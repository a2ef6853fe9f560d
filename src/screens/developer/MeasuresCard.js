import { View } from "react-native";
import { G, Line, Text } from "react-native-svg";
import Card from "#components/Card";
import Drawing from "#components/Drawing";
import ThemedText from "#components/ThemedText";
import { usePalette } from "#hooks/usePalette";
import { splitMix } from "#photography/darkroom/dilution";
import { trimmedText } from "#utils/numbers";
import { PARTS } from "./parts";
import Vessel from "./Vessel";
import { TALLEST_VESSEL, vesselFor } from "./vessels";

const BENCH_Y = TALLEST_VESSEL;
const LABEL_HEIGHT = 22;
// Beside a vessel: its handle or foot at the left, and its scale at the right.
const MARGINS = { left: 19, right: 30 };

// While there is no mix, the measures for a usual one stand empty.
const USUAL_MIX = { totalMl: 500, partA: 2, partB: 2, water: 100 };

const measuresOf = (volumes, slim) => volumes.map((volume) => ({ ...volume, vessel: vesselFor(volume, slim) }));

const widthOf = (measures) =>
  measures.reduce((sum, { vessel }) => sum + MARGINS.left + 2 * vessel.halfWidth + MARGINS.right, 0);

const measureText = ({ part, vessel }) => `${PARTS[part].label} in a ${vessel.capacityMl} ml ${vessel.name}`;

function strengthText(measures) {
  const percent = 100 * measures.reduce((sum, { part, share }) => (part === "water" ? sum : sum + share), 0);
  return `${percent > 0 && percent < 0.01 ? "Under 0.01" : trimmedText(percent, percent < 1 ? 2 : 1)}% concentrate`;
}

/**
 * One vessel would hide the concentrate of 1+500 in a hairline. So each part stands in the measure that suits it, with
 * that measure's scale, and the bar beneath has their true proportions.
 */
export default function MeasuresCard({ totalMl, partA, partB, water }) {
  const palette = usePalette();
  const mix = totalMl ? { totalMl, partA, partB, water } : null;
  const volumes = splitMix(mix ?? USUAL_MIX).filter(({ ml }) => ml > 0);
  const measures = measuresOf(volumes);
  const colourOf = (part) => palette[mix ? PARTS[part].tone : "muted"];

  function draw(room) {
    const row = widthOf(measures) <= room ? measures : measuresOf(volumes, true);
    const gap = (room - widthOf(row)) / (row.length + 1);
    return (
      <>
        <Line x1={0} x2={room} y1={BENCH_Y + 1.5} y2={BENCH_Y + 1.5} stroke={palette.track} strokeWidth={2} />
        {row.map(({ part, ml, vessel }, index) => {
          const x = gap * (index + 1) + widthOf(row.slice(0, index)) + MARGINS.left + vessel.halfWidth;
          return (
            <G key={part} transform={`translate(${x} ${BENCH_Y})`}>
              <Vessel vessel={vessel} ml={mix ? ml : 0} colour={colourOf(part)} />
              <Text y={LABEL_HEIGHT - 3} textAnchor="middle" fontSize={13} fill={colourOf(part)}>
                {PARTS[part].label}
              </Text>
            </G>
          );
        })}
      </>
    );
  }

  return (
    <Card title="Measure it out" aside={<ThemedText variant="caption">Each on its own scale</ThemedText>}>
      <Drawing label={mix ? measures.map(measureText).join(", ") : "Empty measures"} height={BENCH_Y + LABEL_HEIGHT}>
        {draw}
      </Drawing>
      <View className="gap-1.5">
        <View className="h-3 flex-row overflow-hidden rounded-r-full bg-teal/25">
          {mix &&
            measures.map(
              ({ part, share }) =>
                part !== "water" && (
                  <View
                    key={part}
                    style={{ width: `${trimmedText(100 * share, 3)}%`, backgroundColor: colourOf(part) }}
                  />
                ),
            )}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <ThemedText variant="caption" className="font-bold text-ink">
            {mix ? strengthText(measures) : "No mix yet"}
          </ThemedText>
          <ThemedText variant="caption">True proportions</ThemedText>
        </View>
      </View>
    </Card>
  );
}
