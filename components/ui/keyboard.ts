import { Keyboard } from "react-native";

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

/** In window coordinates. */
export const keyboardTop = (): number => Keyboard.metrics()?.screenY ?? Number.POSITIVE_INFINITY;
