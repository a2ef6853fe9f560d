import { AppState } from "react-native";

/** An iPhone behind a system question is "inactive", and still in front. */
export const isAway = () => AppState.currentState === "background";
