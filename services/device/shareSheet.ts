import { Share } from "react-native";
import { withSystemScreen } from "@/services/device/systemScreen";

/** Hands a message to another app. Null where there is no share sheet. */
export const shareMessage: ((message: string) => Promise<unknown>) | null = (message) =>
  withSystemScreen(() => Share.share({ message }));
