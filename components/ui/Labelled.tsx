import { type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { RevealContext } from "@/components/ui/ScrollingBody";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";

export interface LabelledProps {
  label: string;
  /** Keeps the label for screen readers only, where a title above already says it. */
  hideLabel?: boolean;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
}

/** A form control with its label above it, and its hint or error below. */
export function Labelled(props: LabelledProps & { noteId?: string; children: ReactNode }) {
  const { label, hideLabel, hint, error, noteId, children } = props;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" tone={error ? "error" : "muted"}>
          {label}
        </Text>
      )}
      {children}
      {error ? <ErrorText id={noteId}>{error}</ErrorText> : null}
      {hint && !error ? (
        <Text id={noteId} variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function ErrorText({ id, children }: { id?: string; children: string }) {
  return (
    <View ref={use(RevealContext)} collapsable={false} style={styles.error}>
      <Icon name="alert-circle-outline" size={20} tone="error" />
      <Text
        id={id}
        role="alert"
        aria-live="polite"
        variant="small"
        tone="error"
        style={styles.grow}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: "row", gap: SPACE.xs },
  grow: { flex: 1 },
});
