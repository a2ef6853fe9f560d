import { modelId, modelName } from "expo-device";

/** The same on phones with the same cameras. Only iOS has a model id. */
export const phoneKind = modelId ?? modelName;
