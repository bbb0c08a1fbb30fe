import { type GestureResponderEvent, Platform } from "react-native";

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_REACH = 24;

let last = { control: "", pageX: 0, pageY: 0, timestamp: Number.NEGATIVE_INFINITY };

/**
 * Whether this is the second tap of a double tap, and lands on a control that has just replaced the
 * one that was tapped. For example, Add entry appears where Save was.
 */
export function isMisplacedDoubleTap(
  control: string,
  { nativeEvent }: GestureResponderEvent,
): boolean {
  const before = last;
  const { pageX, pageY, timestamp } = nativeEvent;
  last = { control, pageX, pageY, timestamp };
  if (control === before.control) return false;
  // A browser counts the taps itself.
  if (Platform.OS === "web") return "detail" in nativeEvent && Number(nativeEvent.detail) > 1;
  const distance = Math.hypot(pageX - before.pageX, pageY - before.pageY);
  return timestamp - before.timestamp < DOUBLE_TAP_MS && distance < DOUBLE_TAP_REACH;
}
