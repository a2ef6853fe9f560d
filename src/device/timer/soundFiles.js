// dev/makeSounds.js makes these.
export const SOUND_FILES = {
  agitate: require("../../../assets/sounds/agitate.wav"),
  bell: require("../../../assets/sounds/bell.wav"),
  count: require("../../../assets/sounds/count.wav"),
  end: require("../../../assets/sounds/end.wav"),
  finish: require("../../../assets/sounds/finish.wav"),
  knock: require("../../../assets/sounds/knock.wav"),
  open: require("../../../assets/sounds/open.wav"),
  rest: require("../../../assets/sounds/rest.wav"),
  warning: require("../../../assets/sounds/warning.wav"),
};
