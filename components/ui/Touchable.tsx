import { type KeyboardEvent, type Ref, useId } from "react";
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";
import { isStrayTap } from "@/components/ui/strayTap";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** Browser only. */
  onKeyDown?: (event: KeyboardEvent) => void;
}

/** Anything that can be tapped: a button by default, dimmed while pressed or disabled. */
export function Touchable({ role = "button", style, ...rest }: TouchableProps) {
  const id = useId();
  // react-native-web presses only buttons with the space bar; checkboxes and radios expect it too.
  const keys = Platform.OS === "web" &&
    role !== "button" && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== " " || rest.disabled) return;
        event.preventDefault();
        rest.onPress?.(event as unknown as GestureResponderEvent);
      },
    };
  return (
    <Pressable
      role={role}
      {...keys}
      {...rest}
      onPress={(event) => (event?.nativeEvent && isStrayTap(id, event)) || rest.onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
