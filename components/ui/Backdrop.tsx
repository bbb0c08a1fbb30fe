import { StyleSheet, View } from "react-native";

/** What is tapped to close a dialog or menu. Keyboards and screen readers have their own way. */
export function Backdrop({ color, onPress }: { color?: string; onPress: () => void }) {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: color }]}
    />
  );
}
