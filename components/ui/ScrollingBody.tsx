import { type ComponentRef, createContext, type ReactNode, useCallback, useRef } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView, keyboardTop } from "@/components/ui/keyboard";
import { SPACE } from "@/components/ui/theme";

/** Room between the keyboard and the focused field, for the footer and the field's error. */
const KEYBOARD_CLEARANCE = 120;
/** Room above an error for the input that it is about. */
const INPUT_CLEARANCE = 96;

/** A ref for an error message: it is scrolled into sight when it appears. */
export const RevealContext = createContext<((view: View | null) => void) | undefined>(undefined);

const edgesOf = (view: View) =>
  new Promise<{ top: number; bottom: number }>((measured) =>
    view.measureInWindow((_x, top, _width, height) => measured({ top, bottom: top + height })),
  );

interface Props {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field above the keyboard, and shows the first error of a refused save. */
export function ScrollingBody({ contentStyle, children }: Props) {
  const frame = useRef<View>(null);
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const offset = useRef(0);
  const appeared = useRef<View[]>([]);

  const reveal = useCallback((view: View | null) => {
    if (!view || appeared.current.push(view) > 1) return;
    requestAnimationFrame(async () => {
      const views = appeared.current.splice(0);
      if (!frame.current) return;
      const [sight, ...errors] = await Promise.all([frame.current, ...views].map(edgesOf));
      const [first] = errors.sort((a, b) => a.top - b.top);
      if (!sight || !first) return;
      const above = Math.min(0, first.top - INPUT_CLEARANCE - sight.top);
      // The keyboard lies over the frame and does not shorten it.
      const floor = Math.min(sight.bottom - SPACE.lg, keyboardTop() - KEYBOARD_CLEARANCE);
      const by = above || Math.max(0, first.bottom - floor);
      if (by) scroller.current?.scrollTo({ y: Math.max(0, offset.current + by), animated: false });
    });
  }, []);

  return (
    <View ref={frame} collapsable={false} style={styles.fill}>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => {
          offset.current = event.nativeEvent.contentOffset.y;
        }}
        contentContainerStyle={contentStyle}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
