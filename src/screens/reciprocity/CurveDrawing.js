import { Circle, G, Path, Rect, Text } from "react-native-svg";
import Drawing from "#components/Drawing";
import { usePalette } from "#hooks/usePalette";
import { spelledTime } from "#utils/timeText";
import { meteredStepFor, PLOT, plotOf } from "./curvePlot";

const TAG = { height: 24, letterWidth: 6.2, padding: 20, gap: 9 };

function Curve({ plot, width }) {
  const { red, muted, rim, card } = usePalette();
  const ruleAt = (y) => `M${PLOT.left} ${y}H${width - PLOT.right}`;
  return (
    <>
      <Path d={plot.correctedTicks.map(({ at }) => ruleAt(at)).join("")} stroke={rim} strokeOpacity={0.22} />
      <Path
        d={ruleAt(PLOT.bottom) + plot.meteredTicks.map(({ at }) => `M${at} ${PLOT.bottom}v4`).join("")}
        stroke={rim}
      />
      <G fill={muted} fontWeight="500">
        {plot.correctedTicks.map(({ at, text }, index) => (
          <Text key={index} x={PLOT.left - 6} y={at + 4} textAnchor="end">
            {text}
          </Text>
        ))}
        {plot.meteredTicks.map(({ at, text }, index) => (
          <Text key={index} x={at} y={PLOT.bottom + 19} textAnchor="middle">
            {text}
          </Text>
        ))}
      </G>
      <Path d={plot.added} fill={red} fillOpacity={0.12} />
      <G fill="none" stroke={red} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Path d={plot.uncorrected} stroke={rim} strokeWidth={1.5} />
        <Path d={plot.published} />
        {plot.extrapolated && <Path d={plot.extrapolated} strokeDasharray="2 7" />}
        {plot.rows.map(([meteredS, correctedS]) => (
          <Circle key={meteredS} cx={plot.x(meteredS)} cy={plot.y(correctedS)} r={3} fill={card} strokeWidth={1.5} />
        ))}
      </G>
    </>
  );
}

/** The tag goes up and to the left, where a rising curve never is. */
function Mark({ x, y, text }) {
  const { red, card } = usePalette();
  const width = text.length * TAG.letterWidth + TAG.padding;
  const left = Math.max(PLOT.left, x - width - TAG.gap / 2);
  const top = Math.max(0, y - TAG.height - TAG.gap);
  return (
    <>
      <Path
        d={`M${PLOT.left} ${y}H${x}V${PLOT.bottom}`}
        fill="none"
        stroke={red}
        strokeOpacity={0.6}
        strokeDasharray="3 3"
      />
      <Circle cx={x} cy={y} r={11} fill={red} fillOpacity={0.2} />
      <Circle cx={x} cy={y} r={6} fill={red} stroke={card} strokeWidth={2} />
      <Rect x={left} y={top} width={width} height={TAG.height} rx={TAG.height / 2} fill={red} />
      <Text x={left + width / 2} y={top + 16} fill={card} textAnchor="middle">
        {text}
      </Text>
    </>
  );
}

function MarkedCurve({ film, step, exposure, width }) {
  const plot = plotOf(film, step, width);
  return (
    <>
      <Curve plot={plot} width={width} />
      {exposure && (
        <Mark x={plot.x(exposure.meteredS)} y={plot.y(exposure.exactS)} text={spelledTime(exposure.correctedS)} />
      )}
    </>
  );
}

export default function CurveDrawing({ film, exposure }) {
  const marked = exposure ? `: ${spelledTime(exposure.meteredS)} becomes ${spelledTime(exposure.correctedS)}` : "";
  const step = meteredStepFor(film, exposure?.meteredS);
  return (
    <Drawing label={`The curve of ${film.name}${marked}`} height={PLOT.height}>
      {(width) => <MarkedCurve film={film} step={step} exposure={exposure} width={width} />}
    </Drawing>
  );
}
