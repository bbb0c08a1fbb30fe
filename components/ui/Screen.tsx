import type { Href } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppBar, type AppBarProps } from "@/components/ui/AppBar";
import { InFront } from "@/components/ui/InFront";
import { KeyboardAvoidingView, KeyboardStickyView } from "@/components/ui/keyboard";
import { ScrollingBody } from "@/components/ui/ScrollingBody";
import { Snackbar } from "@/components/ui/Snackbar";
import { COLUMN, SPACE, useAppTheme } from "@/components/ui/theme";
import { goBack } from "@/hooks/goBack";
import { hideSnackbar } from "@/stores/snackbar";

/** Room under the last row for a snackbar. */
const SNACKBAR_CLEARANCE = 88;

/**
 * The `contentContainerStyle` of a list inside `<Screen scroll={false}>`. The list itself is as wide
 * as the window, so that a wheel or a finger scrolls it from the margins too.
 */
export const LIST_PADDING = {
  ...COLUMN,
  paddingHorizontal: SPACE.lg,
  paddingTop: SPACE.xs,
  paddingBottom: SNACKBAR_CLEARANCE,
} as const;

interface Props extends AppBarProps {
  /** One of the bottom tabs: a larger title and no way back. */
  tab?: boolean;
  /** Where Back leads when there is no history. Home by default. */
  backTo?: Href;
  /** Replaces going back, for Android's back button too. */
  onBack?: () => void;
  /** Pass false when the child is a list that scrolls itself. */
  scroll?: boolean;
  /** A row of buttons that stays in reach, above the keyboard too. Give them `grow`. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen(props: Props) {
  const { tab, backTo, onBack, scroll = true, footer, children, ...bar } = props;
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  // An editor hides the previous screen's snackbar, whose "Saved" or Undo would seem to be about
  // the editor.
  useEffect(() => {
    if (bar.cancel) hideSnackbar();
  }, [bar.cancel]);
  const bottom = tab ? 0 : insets.bottom;
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingBottom: bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const footerColors = { backgroundColor: colors.background, borderColor: colors.outlineVariant };
  return (
    <View role="main" style={[styles.fill, frame]}>
      <InFront onBack={onBack} />
      <AppBar {...bar} onBack={tab ? undefined : (onBack ?? (() => goBack(backTo)))} />
      <View style={styles.fill}>
        {scroll ? (
          <ScrollingBody contentStyle={[styles.column, styles.content]}>{children}</ScrollingBody>
        ) : (
          <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
            {children}
          </KeyboardAvoidingView>
        )}
        <KeyboardStickyView offset={{ opened: bottom }} style={styles.floating}>
          <View style={[styles.column, styles.floatingColumn]}>
            <Snackbar />
          </View>
        </KeyboardStickyView>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }} style={[styles.footer, footerColors]}>
          <View style={[styles.column, styles.footerRow]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: COLUMN,
  content: { padding: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xl, gap: SPACE.lg },
  floating: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  floatingColumn: { padding: SPACE.lg, pointerEvents: "box-none" },
  footer: { borderTopWidth: 1 },
  footerRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
