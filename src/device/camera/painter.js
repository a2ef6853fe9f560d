const VERTEX_SHADER = `
attribute vec2 corner;
uniform vec2 reach;
varying vec2 spot;
void main() {
  spot = 0.5 + 0.5 * corner * reach;
  gl_Position = vec4(corner, 0.0, 1.0);
}`;

const FRAGMENT_SHADER = `
precision highp float;
uniform sampler2D picture;
uniform vec4 red, green, blue;
varying vec2 spot;
void main() {
  vec4 seen = vec4(texture2D(picture, spot).rgb, 1.0);
  vec2 inside = step(abs(spot - 0.5), vec2(0.5));
  gl_FragColor = vec4(vec3(dot(red, seen), dot(green, seen), dot(blue, seen)) * inside.x * inside.y, 1.0);
}`;

const UNCHANGED = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0];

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

/**
 * Returns paint(look, pixels), which draws the bound texture, whose first row is the top of the picture. A look has
 * `source` (the centred share of the picture to show, black beyond 1), `mirror`, and `colour.current` (a 4×5 matrix).
 */
export function createPainter(gl, { arrivesMirrored }) {
  const program = linkedProgram(gl);
  gl.useProgram(program);
  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, new Float32Array([-1, -1, 3, -1, -1, 3]), gl.STATIC_DRAW);
  const corner = gl.getAttribLocation(program, "corner");
  gl.enableVertexAttribArray(corner);
  gl.vertexAttribPointer(corner, 2, gl.FLOAT, false, 0, 0);
  const [reach, ...channels] = ["reach", "red", "green", "blue"].map((name) => gl.getUniformLocation(program, name));

  return ({ source, mirror, colour }, pixels) => {
    // iOS hands over a new texture with each frame, and one without these samples as black.
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
    // It also replaces the view's framebuffer whenever the view is resized.
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    gl.viewport(0, 0, pixels.width, pixels.height);
    gl.uniform2f(reach, Boolean(mirror) === arrivesMirrored ? source.width : -source.width, -source.height);
    const matrix = colour?.current ?? UNCHANGED;
    channels.forEach((channel, row) => {
      const [red, green, blue, alpha, lift] = matrix.slice(row * 5);
      gl.uniform4f(channel, red, green, blue, alpha + lift);
    });
    gl.drawArrays(gl.TRIANGLES, 0, 3);
  };
}
