import { type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { holdOverlay } from "@/stores/dialogs";

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Lays its children over the screen. Not a native modal: that would show above the app lock, and
 * iOS cannot open a picker while one is closing.
 */
export function Overlay({ label, onDismiss, children }: OverlayProps) {
  useEffect(holdOverlay, []);
  useEffect(() => Keyboard.dismiss(), []);
  useHardwareBack(onDismiss);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View
          role="dialog"
          aria-label={label}
          aria-modal
          onAccessibilityEscape={onDismiss}
          style={styles.fill}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
