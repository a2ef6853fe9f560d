import { Circle, G, Rect } from "react-native-svg";
import Drawing from "#components/Drawing";
import { useCardWidth } from "#hooks/useCardWidth";
import { usePalette } from "#hooks/usePalette";

const MAX_HEIGHT = 190;
const MARGIN = 10;

/** One way up, in points about its own centre. */
function FilmInCircle({ diameter, width, height, rise, covers }) {
  const palette = usePalette();
  const light = covers ? palette.green : palette.red;
  const film = { x: -width / 2, y: -height / 2, width, height, rx: 2, stroke: palette.accent };
  return (
    <>
      <Circle r={diameter / 2} fill={light} fillOpacity={0.1} stroke={light} strokeWidth={2} />
      {covers && <Rect {...film} y={film.y - rise} fill="none" strokeDasharray="4 4" />}
      <Rect {...film} fill={palette.accent} fillOpacity={0.16} strokeWidth={2} />
    </>
  );
}

/** The image circle round the film both ways up, with the film dashed where the rise runs out. */
export default function CircleDrawing({ gate, coverage }) {
  const { circleMm, covers, riseMm, shiftMm } = coverage;
  const size = Math.min(MAX_HEIGHT, useCardWidth() / 2);
  const scale = (size - MARGIN) / Math.max(circleMm, gate.widthMm);
  const [long, short] = [gate.widthMm * scale, gate.heightMm * scale];
  const circle = { diameter: circleMm * scale, covers };
  return (
    <Drawing
      label={`The image circle ${covers ? "surrounds" : "misses the corners of"} the ${gate.formatName} frame`}
      height={size}
    >
      {(room) => (
        <>
          <G transform={`translate(${room / 4} ${size / 2})`}>
            <FilmInCircle {...circle} width={long} height={short} rise={riseMm * scale} />
          </G>
          <G transform={`translate(${(3 * room) / 4} ${size / 2})`}>
            <FilmInCircle {...circle} width={short} height={long} rise={shiftMm * scale} />
          </G>
        </>
      )}
    </Drawing>
  );
}
