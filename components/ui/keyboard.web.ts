// A browser makes room for its keyboard and scrolls to the focused field by itself.
export { Fragment as KeyboardProvider } from "react";
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from "react-native";

export const keyboardTop = (): number => Number.POSITIVE_INFINITY;
