import { modelName, osName } from "expo-device";

/** The model, such as "Pixel 8". The name that the owner gave a phone often holds their own. */
export const deviceName = (): string => modelName ?? osName ?? "?";
