const { existsSync } = require("node:fs");
const path = require("node:path");

const onPath = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

/** How tests, benchmarks and screenshots start Chromium. `video` is a y4m or mjpeg file for its fake camera. */
const launchOptions = ({ video, args = [] } = {}) => ({
  executablePath: process.env.CHROMIUM_PATH ?? onPath("chromium"),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-quic",
    "--disable-sync",
    "--enable-unsafe-swiftshader",
    "--use-fake-device-for-media-stream",
    ...(video ? [`--use-file-for-fake-video-capture=${video}`] : []),
    ...args,
  ],
});

module.exports = { launchOptions };
