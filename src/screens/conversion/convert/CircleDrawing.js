import { Circle, G, Rect } from "react-native-svg";
import Drawing from "#components/Drawing";
import { usePalette } from "#hooks/usePalette";

const HEIGHT = 190;

/** The image circle round the film, with the film dashed where the rise runs out. */
export default function CircleDrawing({ gate, circleMm, coverage }) {
  const palette = usePalette();
  const light = coverage.covers ? palette.green : palette.red;
  return (
    <Drawing
      label={`The image circle ${coverage.covers ? "surrounds" : "misses the corners of"} the ${gate.formatName} frame`}
      height={HEIGHT}
    >
      {(room) => {
        const scale = Math.min(
          (HEIGHT - 4) / Math.max(circleMm, gate.heightMm),
          (room - 4) / Math.max(circleMm, gate.widthMm),
        );
        const width = gate.widthMm * scale;
        const height = gate.heightMm * scale;
        const film = { x: -width / 2, y: -height / 2, width, height, rx: 2, stroke: palette.accent };
        return (
          <G transform={`translate(${room / 2} ${HEIGHT / 2})`}>
            <Circle r={(circleMm * scale) / 2} fill={light} fillOpacity={0.1} stroke={light} strokeWidth={2} />
            {coverage.covers && (
              <Rect {...film} y={film.y - coverage.riseMm * scale} fill="none" strokeDasharray="4 4" />
            )}
            <Rect {...film} fill={palette.accent} fillOpacity={0.16} strokeWidth={2} />
          </G>
        );
      }}
    </Drawing>
  );
}
