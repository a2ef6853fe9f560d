import { Path, Text } from "react-native-svg";
import { usePalette } from "#hooks/usePalette";
import { SCALE_MARKS } from "./vessels";

const markText = (ml) => (ml >= 1000 ? `${ml / 1000} L` : String(ml));

function Glass({ vessel }) {
  const { muted, ink, track } = usePalette();
  const { capacityMl, numberedMarks, halfWidth, emptyY, fullY, glass, fittings } = vessel;
  const yOf = (mark) => emptyY + ((fullY - emptyY) * mark) / SCALE_MARKS;
  const ticks = Array.from({ length: SCALE_MARKS }, (_, index) => {
    const length = Math.min(halfWidth, 16) * (numberedMarks.includes(index + 1) ? 1 : 0.55);
    return `M${halfWidth} ${yOf(index + 1)}h${-length}`;
  });
  const outline = { stroke: muted, strokeWidth: 1.5, strokeLinejoin: "round" };
  return (
    <>
      <Path d={ticks.join("")} stroke={ink} strokeOpacity={0.5} />
      <Path d={fittings} fill={track} {...outline} />
      <Path d={glass} fill="none" {...outline} />
      {numberedMarks.map((mark) => (
        <Text key={mark} x={halfWidth + 4} y={yOf(mark) + 4} fill={muted} fontWeight="500">
          {markText((capacityMl * mark) / SCALE_MARKS)}
        </Text>
      ))}
    </>
  );
}

/** A measure, filled to `ml` on its own scale. */
export default function Vessel({ vessel, ml, colour }) {
  const { rim } = usePalette();
  const { capacityMl, halfWidth: x, emptyY, fullY, plunger } = vessel;
  const depth = ((emptyY - fullY) * ml) / capacityMl;
  const level = emptyY - depth;
  const corner = Math.min(vessel.corner, depth);
  const liquid = `M${-x} ${level}V${emptyY - corner}q0 ${corner} ${corner} ${corner}H${x - corner}q${corner} 0 ${corner} ${-corner}V${level}z`;
  return (
    <>
      <Path d={liquid} fill={colour} fillOpacity={0.35} />
      {depth > 24 && (
        <Path
          d={`M${-x * 0.75 + 2} ${level + 8}V${emptyY - 10}`}
          stroke="white"
          strokeOpacity={0.45}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      )}
      {plunger && <Path d={plunger} transform={`translate(0 ${level})`} fill={rim} />}
      {ml > 0 && <Path d={`M${-x} ${level}H${x}`} stroke={colour} strokeWidth={2.5} />}
      <Glass vessel={vessel} />
    </>
  );
}
