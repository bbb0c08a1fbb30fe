import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/ChipGrid";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";
import { hideSnackbar, type SnackbarMessage, useSnackbar } from "@/stores/snackbar";

const PLAIN_MS = 4000;
const WITH_ACTIONS_MS = 8000;
const SCREEN_READER_MS = 30_000;

function useExpiry(message: SnackbarMessage) {
  useEffect(() => {
    const hideAfter = (ms: number) =>
      setTimeout(hideSnackbar, message.shownAt + ms - performance.now());
    let timer = hideAfter(message.actions.length ? WITH_ACTIONS_MS : PLAIN_MS);
    let shown = true;
    // A browser cannot tell whether a screen reader is on, and reads the live region itself.
    if (Platform.OS !== "web") {
      AccessibilityInfo.announceForAccessibility(message.text);
      void AccessibilityInfo.isScreenReaderEnabled().then((enabled) => {
        if (!enabled || !shown) return;
        clearTimeout(timer);
        timer = hideAfter(SCREEN_READER_MS);
      });
    }
    return () => {
      shown = false;
      clearTimeout(timer);
    };
  }, [message]);
}

function Bar({ message }: { message: SnackbarMessage }) {
  const { colors } = useAppTheme();
  useExpiry(message);
  return (
    <View style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
      <Text variant="small" style={[styles.text, { color: colors.inverseOnSurface }]}>
        {message.text}
      </Text>
      <View style={styles.actions}>
        {message.actions.map(({ label, onPress }) => (
          <Touchable
            key={label}
            style={styles.action}
            onPress={() => {
              hideSnackbar();
              onPress();
            }}
          >
            <Text variant="label" style={{ color: colors.inversePrimary }}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {message.chips?.length ? (
        <View style={styles.chips}>
          {message.chips.map((chip, index) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: two labels can be alike, and none moves.
            <Chip key={index} {...chip} style={styles.chip} />
          ))}
        </View>
      ) : null}
    </View>
  );
}

/**
 * Each screen renders its own snackbar, above its footer or the tabs. Only that of the screen in
 * front shows.
 */
export function Snackbar() {
  const focused = useIsFocused();
  const message = useSnackbar((state) => (focused ? state.message : null));
  return <View role="status">{message && <Bar message={message} />}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    minHeight: TARGET,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.field,
    boxShadow: "0 2px 8px rgba(0, 0, 0, 0.22)",
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: SPACE.md },
  chips: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.xs,
    paddingRight: SPACE.md,
    paddingBottom: SPACE.md,
  },
  chip: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: SPACE.sm },
  actions: { flexDirection: "row", minWidth: SPACE.md },
  action: { minHeight: TARGET, justifyContent: "center", paddingHorizontal: SPACE.md },
});
