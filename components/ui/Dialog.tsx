import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Backdrop } from "@/components/ui/Backdrop";
import { Button } from "@/components/ui/Button";
import { useFrontTheme } from "@/components/ui/InFront";
import { Overlay } from "@/components/ui/Overlay";
import { Heading, Text } from "@/components/ui/Text";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";
import { interceptBrowserBack } from "@/hooks/browserBack";
import { dismissQuestion, useQuestion } from "@/stores/dialogs";

interface Props {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** Buttons, the main one last. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** Open for as long as it is rendered. For a plain question, call `confirm` or `choose`. */
export function Dialog({ title, message, onDismiss, actions, children }: Props) {
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <Backdrop color={colors.backdrop} onPress={onDismiss} />
      <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
        <View style={[styles.dialog, { backgroundColor: colors.elevation.level3 }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Heading variant="title">{title}</Heading>
            {message ? <Text tone="muted">{message}</Text> : null}
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
      </View>
    </Overlay>
  );
}

/** Shows the question that `confirm` or `choose` asked, in the colour of the screen under it. */
export function QuestionDialog() {
  const { t } = useTranslation();
  const question = useQuestion();
  const ownTheme = useAppTheme();
  const theme = useFrontTheme() ?? ownTheme;
  // A browser's Back button dismisses the question. If it left the screen, the answer would act on
  // a screen that has closed.
  useEffect(() => interceptBrowserBack(dismissQuestion), []);
  if (!question) return null;
  const { title, message, choices, cancelLabel, answer } = question;
  const stacked = choices.length > 1;
  const buttons = choices.map(({ value, label, icon, destructive }) => (
    <Button
      key={value}
      mode={stacked ? "tonal" : "filled"}
      label={label}
      icon={icon}
      destructive={destructive}
      onPress={() => answer(value)}
    />
  ));
  return (
    <ThemeProvider theme={theme}>
      <Dialog
        title={title}
        message={message}
        onDismiss={() => answer(null)}
        actions={
          <>
            <Button mode="text" label={cancelLabel ?? t("cancel")} onPress={() => answer(null)} />
            {!stacked && buttons}
          </>
        }
      >
        {stacked && <View style={styles.choices}>{buttons}</View>}
      </Dialog>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.lg,
    pointerEvents: "box-none",
  },
  dialog: { width: "100%", maxWidth: 420, maxHeight: "100%", borderRadius: RADIUS.dialog },
  content: { padding: SPACE.xl, paddingBottom: SPACE.lg, gap: SPACE.md },
  choices: { gap: SPACE.sm, paddingTop: SPACE.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingTop: 0,
  },
});
