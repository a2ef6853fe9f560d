import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { AppState } from "react-native";
import { isAway } from "#utils/isAway";
import { SOUND_FILES } from "./soundFiles";

const players = new Map();

// A phone call takes the audio. The screen and the haptics still give the cue.
const goUnheard = () => {};

async function playFromStart(player) {
  player.muted = false;
  await player.seekTo(0, 0, 0);
  player.play();
}

export const sound = {
  /** Loads every sound, so that none is late. Returns the function that lets them go. */
  open() {
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" }).catch(goUnheard);
    for (const [name, file] of Object.entries(SOUND_FILES))
      players.set(name, createAudioPlayer(file, { keepAudioSessionActive: true }));
    // On the app's return expo-audio plays the rest of a sound that was cut off, which would be a false cue.
    const leaving = AppState.addEventListener("change", () => {
      if (isAway()) players.forEach((player) => (player.muted = true));
    });
    return () => {
      leaving.remove();
      for (const player of players.values()) {
        player.remove();
        player.release();
      }
      players.clear();
    };
  },

  /** While the app is not in front, notifications sound instead. */
  play(name) {
    if (!isAway()) playFromStart(players.get(name)).catch(goUnheard);
  },

  // Only a browser holds sound back until a tap.
  isHeldBack: () => false,
  watch: () => () => {},
};
