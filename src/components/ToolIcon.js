import { Path, Svg } from "react-native-svg";
import { usePalette } from "#hooks/usePalette";

const ring = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

// Line icons on a 24 grid.
const OUTLINES = {
  conversion:
    "M5 4.5h14a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-11a2 2 0 0 1 2-2zM6.2 11.5h7v5h-7zM13.2 11.5l4.6-3.8M14.8 7.5h3.2v3.2",
  viewfinder: `M3 9V6a1 1 0 0 1 1-1h3M17 5h3a1 1 0 0 1 1 1v3M21 15v3a1 1 0 0 1-1 1h-3M7 19H4a1 1 0 0 1-1-1v-3${ring(12, 12, 3)}`,
  bellows: "M3 4.5v15l4.5-3 3.5 1.7 3.5-3 3 1V7.8l-3 1-3.5-3-3.5 1.7zM7.5 7.5v9M14.5 8.8v6.4M17.5 9.8H21v4.4h-3.5",
  reciprocity: "M4 4v16h16M4 20c8-1.5 13-6 15-15",
  developer: "M9 3h6M10 3v6L5 18.5A1.7 1.7 0 0 0 6.5 21h11a1.7 1.7 0 0 0 1.5-2.5L14 9V3M7 15h10",
  time: `${ring(12, 13.5, 7.5)}M9.5 2.5h5M12 9.5v4l2.8 1.8`,
  negative: ring(12, 12, 8.5),
  lenses: ring(12, 12, 9) + ring(12, 12, 4.5),
  sheets:
    "M6 3h5.5l1.25 2L14 3l1.25 2 1.25-2H18a1.5 1.5 0 0 1 1.5 1.5v15A1.5 1.5 0 0 1 18 21H6a1.5 1.5 0 0 1-1.5-1.5v-15A1.5 1.5 0 0 1 6 3zM8 8.5h8v9H8z",
};

const SOLIDS = { negative: "M12 3.5a8.5 8.5 0 0 1 0 17z" };

export default function ToolIcon({ name, tone, size = 26 }) {
  const colour = usePalette()[tone];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={OUTLINES[name]}
        fill="none"
        stroke={colour}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {SOLIDS[name] && <Path d={SOLIDS[name]} fill={colour} />}
    </Svg>
  );
}
