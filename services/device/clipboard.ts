import { setStringAsync } from "expo-clipboard";

/** False if the system refused. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text).catch(() => false);
