import { mirrored } from "#photography/framing/fields";
import { CELLS, GRID_SIDE } from "#photography/negative/sampleGrid";
import { rowsOf, UNBENT, UNCHANGED } from "#utils/colourMatrix";

const VERTEX_SHADER = `
attribute vec2 corner;
uniform vec2 centre, reach;
uniform float sideways;
varying vec2 spot;
void main() {
  spot = centre + 0.5 * mix(corner, corner.yx, sideways) * reach;
  gl_Position = vec4(corner, 0.0, 1.0);
}`;

const FRAGMENT_SHADER = `
precision highp float;
uniform highp sampler2D picture;
uniform vec4 red, green, blue;
uniform vec3 bends;
varying vec2 spot;
void main() {
  vec4 seen = vec4(texture2D(picture, spot).rgb, 1.0);
  vec3 value = clamp(vec3(dot(red, seen), dot(green, seen), dot(blue, seen)), 0.0, 1.0);
  vec2 inside = step(abs(spot - 0.5), vec2(0.5));
  gl_FragColor = vec4(value / (1.0 - bends + bends * value) * inside.x * inside.y, 1.0);
}`;

const GRID = { width: GRID_SIDE, height: GRID_SIDE };

/** Where a region of the picture on screen lies in a frame that is `turns` clockwise from it. */
const inFrame = ({ x, y, width, height }, turns) =>
  turns ? inFrame({ x: 1 - y, y: x, width: -height, height: width }, turns - 1) : { x, y, width, height };

function linkedProgram(gl) {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ]) {
    const shader = gl.createShader(type);
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) throw new Error(gl.getProgramInfoLog(program));
  return program;
}

// The view's own framebuffer cannot stand in: expo-gl leaves its format, and whether it can be read, to the platform.
function gridFramebuffer(gl) {
  const [texture, framebuffer] = [gl.createTexture(), gl.createFramebuffer()];
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, GRID_SIDE, GRID_SIDE, 0, gl.RGBA, gl.UNSIGNED_BYTE, null);
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0);
  return framebuffer;
}

/**
 * Returns paint(texture, look, pixels, screenTurns), for a texture whose first row is the top of the picture when the
 * screen is not turned (see screenTurns.js). A look has `source` (the centred share of the picture to show, black
 * beyond 1), and may have `mirror` (along the screen's "x" or "y") and `colourFor(read)`, which gives this frame's
 * colour (see colourMatrix.js). read({ x, y, width, height }) samples the camera's own pixels (see sampleGrid.js)
 * around a centre, all in shares of its picture. It waits for the GPU.
 */
export function createPainter(gl, { arrivesMirrored }) {
  const program = linkedProgram(gl);
  gl.useProgram(program);
  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, new Float32Array([-1, -1, 3, -1, -1, 3]), gl.STATIC_DRAW);
  const corner = gl.getAttribLocation(program, "corner");
  gl.enableVertexAttribArray(corner);
  gl.vertexAttribPointer(corner, 2, gl.FLOAT, false, 0, 0);
  const uniforms = ["centre", "reach", "sideways", "bends", "red", "green", "blue"];
  const [centre, reach, sideways, bends, ...channels] = uniforms.map((name) => gl.getUniformLocation(program, name));
  let grid;

  function draw({ texture, screenTurns }, shown, colour, framebuffer, pixels) {
    const region = inFrame(shown, screenTurns);
    gl.bindTexture(gl.TEXTURE_2D, texture);
    // iOS hands over a new texture with each frame, and one without these samples as black.
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
    // It also replaces the view's framebuffer whenever the view is resized.
    gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
    gl.viewport(0, 0, pixels.width, pixels.height);
    gl.uniform2f(centre, arrivesMirrored ? 1 - region.x : region.x, region.y);
    gl.uniform2f(reach, arrivesMirrored ? -region.width : region.width, region.height);
    gl.uniform1f(sideways, screenTurns % 2);
    gl.uniform3f(bends, ...(colour.bends ?? UNBENT));
    rowsOf(colour.matrix).forEach((row, channel) => gl.uniform4f(channels[channel], ...row));
    gl.drawArrays(gl.TRIANGLES, 0, 3);
  }

  function read(frame, region) {
    grid ??= gridFramebuffer(gl);
    draw(frame, region, UNCHANGED, grid, GRID);
    const sample = new Uint8Array(4 * CELLS);
    gl.readPixels(0, 0, GRID_SIDE, GRID_SIDE, gl.RGBA, gl.UNSIGNED_BYTE, sample);
    return sample;
  }

  return (texture, { source, mirror, colourFor }, pixels, screenTurns = 0) => {
    const frame = { texture, screenTurns };
    const colour = colourFor?.((region) => read(frame, region)) ?? UNCHANGED;
    const { width, height } = mirrored(source, mirror);
    // A screen shows GL's first row at the bottom.
    draw(frame, { x: 0.5, y: 0.5, width, height: -height }, colour, null, pixels);
  };
}
