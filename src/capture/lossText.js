import { countText } from "#utils/numbers";

const CAUSES = {
  camera: "The camera stopped.",
  closed: "Swingback was closed too soon.",
  cleared: "The system cleared its storage.",
  refused: "Let Swingback add photos in your phone’s settings.",
  failed: "Saving failed. Is the storage full?",
};

export const lossText = (count, cause) => `${countText(count, "photo was", "photos were")} lost. ${CAUSES[cause]}`;
