import { Share } from "react-native";
import { onErrand } from "@/services/device/errands";

/** Hands a message to another app. Null where there is no share sheet. */
export const shareMessage: ((message: string) => Promise<unknown>) | null = (message) =>
  onErrand(() => Share.share({ message }));
