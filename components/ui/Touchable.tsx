import { type ComponentProps, type KeyboardEvent, type ReactNode, type Ref, useId } from "react";
import {
  type GestureResponderEvent,
  Platform,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";
import { focusNeighbour } from "@/components/ui/choiceKeys";
import { isMisplacedDoubleTap } from "@/components/ui/doubleTap";

export interface TouchableProps
  extends Omit<ComponentProps<typeof TouchableRipple>, "style" | "children" | "ref"> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** Browser only. */
  onKeyDown?: (event: KeyboardEvent) => void;
}

/** Anything that can be tapped: a button by default, with a ripple, and dimmed when disabled. */
export function Touchable({ role = "button", style, children, ...rest }: TouchableProps) {
  const id = useId();
  // react-native-web presses only buttons with the space bar; checkboxes and radios expect it too.
  const keys = Platform.OS === "web" &&
    role !== "button" && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== " " || rest.disabled) return focusNeighbour(event);
        event.preventDefault();
        rest.onPress?.(event as unknown as GestureResponderEvent);
      },
    };
  return (
    <TouchableRipple
      borderless
      role={role}
      {...keys}
      {...rest}
      onPress={(event) => {
        if (!(event?.nativeEvent && isMisplacedDoubleTap(id, event))) rest.onPress?.(event);
      }}
      style={[style, rest.disabled && styles.disabled]}
    >
      {/* biome-ignore lint/complexity/noUselessFragments: TouchableRipple takes one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
