/** A pixel through a colour, worked out apart from the shaders. */
export function applyColour({ matrix, bends = [0, 0, 0] }, pixel) {
  const inputs = [...pixel.map((value) => value / 255), 1, 1];
  return bends.map((bend, channel) => {
    const sum = inputs.reduce((total, input, column) => total + input * matrix[5 * channel + column], 0);
    return 255 / (bend + (1 - bend) / Math.min(1, Math.max(0, sum)));
  });
}

/** How far a colour is from neutral, of 255. */
export const castOf = (colour) => Math.max(...colour) - Math.min(...colour);

/** The average of colourAt(x, y) over a square, which takes the grain out. */
export function averageAround(colourAt, [x, y], reach = 4) {
  const steps = Array.from({ length: 2 * Math.round(reach) }, (_, step) => step + 0.5 - Math.round(reach));
  const colours = steps.flatMap((down) => steps.map((across) => colourAt(x + across, y + down)));
  return [0, 1, 2].map((channel) => colours.reduce((sum, colour) => sum + colour[channel], 0) / colours.length);
}
