import { Fragment } from "react";
import { PixelRatio, View } from "react-native";
import { useSetting } from "#hooks/useSaved";
import { boundsOf } from "#photography/framing/frames";
import { PALETTES } from "#theme/tokens";

const SHADES = { dim: "rgba(0, 0, 0, 0.6)", hide: "black", between: "rgba(0, 0, 0, 0.3)" };
const RULES = {
  alone: { width: 1.5, colour: "rgba(255, 255, 255, 0.9)" },
  other: { width: 1, colour: "rgba(255, 255, 255, 0.8)" },
  // Under a white line, which a bright sky would swallow.
  shadow: { width: 2, colour: "rgba(0, 0, 0, 0.45)" },
  chosen: { width: 2, colour: PALETTES.dark.accent },
  uncovered: { width: 2, colour: PALETTES.dark.warning },
};

// Whole pixels, or the shades would show seams where they meet.
function insetsOf({ x, y, width, height }, stage) {
  const [across, down] = [(stage.width - width) / 2, (stage.height - height) / 2];
  const [left, top, right, bottom] = [across + x, down + y, across - x, down - y].map((inset) =>
    PixelRatio.roundToNearestPixel(inset),
  );
  return { left, top, right, bottom };
}

function Shade({ box, stage, colour, testID }) {
  const { left, top, right, bottom } = insetsOf(box, stage);
  const shade = { position: "absolute", backgroundColor: colour };
  return (
    <>
      <View testID={testID} style={{ ...shade, left: 0, right: 0, top: 0, height: top }} />
      <View style={{ ...shade, left: 0, right: 0, bottom: 0, height: bottom }} />
      <View style={{ ...shade, top, bottom, left: 0, width: left }} />
      <View style={{ ...shade, top, bottom, right: 0, width: right }} />
    </>
  );
}

// An edge is ruled only where the film really ends, not where the camera does.
function Outline({ box, stage, rule, testID }) {
  const [left, top, right, bottom] = box.cut.map((cut) => (cut ? 0 : rule.width));
  return (
    <View
      testID={testID}
      style={{
        position: "absolute",
        ...insetsOf(box, stage),
        borderColor: rule.colour,
        borderLeftWidth: left,
        borderTopWidth: top,
        borderRightWidth: right,
        borderBottomWidth: bottom,
      }}
    />
  );
}

function ImageCircle({ diameter, stage, rule }) {
  return (
    <View
      testID="image-circle"
      style={{
        position: "absolute",
        left: (stage.width - diameter) / 2,
        top: (stage.height - diameter) / 2,
        width: diameter,
        height: diameter,
        borderRadius: diameter / 2,
        borderWidth: rule.width,
        borderColor: rule.colour,
      }}
    />
  );
}

/** Rules the frames and dims or hides what lies outside them. With a `circleMm`, also draws the edge of the lens's image. */
export default function FrameMask({ stage, drawing, circleMm, uncovered }) {
  const [maskStyle] = useSetting("maskStyle");
  const { box, lines, pointsPerMm } = drawing;
  const others = lines.filter(({ chosen }) => !chosen).map((line) => line.box);
  const diameter = circleMm * pointsPerMm;
  const warning = uncovered && RULES.uncovered;
  return (
    <View className="absolute inset-0 overflow-hidden" style={{ pointerEvents: "none" }}>
      <Shade testID="mask" box={boundsOf([box, ...others])} stage={stage} colour={SHADES[maskStyle]} />
      {others.length > 0 && <Shade box={box} stage={stage} colour={SHADES.between} />}
      {others.map((other, index) => (
        <Fragment key={index}>
          <Outline box={other} stage={stage} rule={RULES.shadow} />
          <Outline testID="other-frame" box={other} stage={stage} rule={RULES.other} />
        </Fragment>
      ))}
      {diameter > 0 && diameter < Math.hypot(stage.width, stage.height) && (
        <ImageCircle diameter={diameter} stage={stage} rule={warning || RULES.other} />
      )}
      <Outline testID="frame" box={box} stage={stage} rule={warning || (lines.length ? RULES.chosen : RULES.alone)} />
    </View>
  );
}
