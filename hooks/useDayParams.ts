import { useLocalSearchParams } from "expo-router";
import type { DayRange } from "@/utils/time";

const dayIn = (text = "") => (/^-?\d{1,6}$/.test(text) ? Number(text) : undefined);

/** History's date filter, as the tracker's menu passes it in the address. */
export function useDayParams(): DayRange {
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  return { from: dayIn(from), to: dayIn(to) };
}
