import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardAwareScrollView } from "@/components/ui/keyboard";
import { SPACE, useAppTheme } from "@/components/ui/theme";

/** Room under a focused field for its error and its button. */
const KEYBOARD_CLEARANCE = 120;

/** One centred thing, in place of the screens. It needs no navigator and no database. */
export function FullPage({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      role="main"
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[styles.page, { paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={[styles.column, styles.centred]}>{children}</View>
      {footer && <View style={styles.column}>{footer}</View>}
    </KeyboardAwareScrollView>
  );
}

export function Waiting() {
  const { t } = useTranslation("shell");
  const { colors } = useAppTheme();
  return (
    <FullPage>
      <ActivityIndicator aria-label={t("waiting")} size="large" color={colors.primary} />
    </FullPage>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: "center" },
  centred: { flexGrow: 1, justifyContent: "center" },
  column: { width: "100%", maxWidth: 480, padding: SPACE.lg, gap: SPACE.lg },
});
