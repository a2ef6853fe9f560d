import { Circle, G, Path, Rect, Text } from "react-native-svg";
import Drawing from "#components/Drawing";
import { usePalette } from "#hooks/usePalette";
import { trimmedText } from "#utils/numbers";
import { AXIS_Y, FILM_X, pleatsBetween, RAIL_Y, railFor } from "./cameraOutline";

const HEIGHT = 138;
const RESTING_RATIO = 1.4;
const LEGEND_HALF_WIDTH = 84;

function Standard({ half, colour }) {
  const { card } = usePalette();
  const drop = RAIL_Y - AXIS_Y;
  return (
    <G fill={colour}>
      <Rect x={-5} y={-half} width={10} height={2 * half} rx={3} />
      <Rect x={-2} width={4} height={drop} />
      <Rect x={-10} y={drop - 6} width={20} height={12} rx={4} />
      <Circle r={2} fill={card} />
      <Circle cy={drop} r={2} fill={card} />
    </G>
  );
}

function FrontStandard({ colour, glass }) {
  return (
    <G fill={colour}>
      <Standard half={27} colour={colour} />
      <Path d="M28 -14Q39 0 28 14Z" fill={glass} fillOpacity={0.4} />
      <Rect x={6.5} y={-17} width={7} height={34} rx={2} />
      <Path d="M15 -10h3l6 -5v30l-6 -5h-3Z" />
      <Rect x={23} y={-16} width={5} height={32} rx={1.5} />
    </G>
  );
}

function StopScale({ marks }) {
  const { muted, rim } = usePalette();
  const isWhole = ({ stops }) => Number.isInteger(stops);
  return (
    <>
      <Path
        d={marks.map((mark) => `M${mark.x} ${RAIL_Y + 9}v${isWhole(mark) ? 6 : 3}`).join("")}
        stroke={rim}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      {marks.filter(isWhole).map(({ x, stops }) => (
        <Text key={stops} x={x} y={HEIGHT - 2} fill={muted} fontSize={stops ? 12 : 15} textAnchor="middle">
          {stops ? `+${stops}` : "∞"}
        </Text>
      ))}
      {marks[0]?.x > 56 && (
        <Text x={2} y={HEIGHT - 2} fill={muted} fontWeight="500">
          Stops
        </Text>
      )}
    </>
  );
}

function legendOf(length, magnification) {
  const size = trimmedText(magnification, 2);
  return [length, { 0: "infinity", 1: "life size" }[size] ?? `${size}× life size`].filter(Boolean).join(" · ");
}

/** The camera racked out to a `magnification`, and grey without one. `length` is the extension in words. */
export default function BellowsDrawing({ magnification, length, pupilRatio }) {
  const palette = usePalette();
  const focused = magnification !== undefined;
  const ratio = focused ? 1 + magnification : RESTING_RATIO;
  const [leather, metal, glass] = ["amber", "ink", "accent"].map((tone) => palette[focused ? tone : "rim"]);
  const legend = focused && legendOf(length, magnification);
  return (
    <Drawing label={legend ? `Bellows drawn out to ${legend}` : "A view camera, not yet focused"} height={HEIGHT}>
      {(width) => {
        const { lensX, infinityX, marks } = railFor(width, ratio, pupilRatio ?? 1);
        const { outline, shade } = pleatsBetween(FILM_X + 5, lensX - 5);
        return (
          <>
            <Rect y={RAIL_Y - 3} width={width} height={6} rx={3} fill={palette.rim} fillOpacity={0.3} />
            <Rect x={infinityX} y={RAIL_Y - 3} width={Math.max(0, lensX - infinityX)} height={6} fill={leather} />
            <StopScale marks={marks} />
            <Path d={shade} fill={leather} fillOpacity={0.38} />
            <Path
              d={outline}
              fill={leather}
              fillOpacity={0.2}
              stroke={leather}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
            <G transform={`translate(${FILM_X} ${AXIS_Y})`}>
              <Standard half={38} colour={metal} />
            </G>
            <G transform={`translate(${lensX} ${AXIS_Y})`}>
              <FrontStandard colour={metal} glass={glass} />
            </G>
            {legend ? (
              <Text
                x={Math.max(LEGEND_HALF_WIDTH, (FILM_X + lensX) / 2)}
                y={14}
                fill={leather}
                fontSize={13}
                textAnchor="middle"
              >
                {legend}
              </Text>
            ) : null}
          </>
        );
      }}
    </Drawing>
  );
}
