import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { Labelled, type LabelledProps } from "@/components/ui/Labelled";
import { TextField } from "@/components/ui/TextField";
import { SPACE } from "@/components/ui/theme";

const PARTS = ["hours", "minutes", "seconds"] as const;

interface Props extends LabelledProps {
  /** Hours, minutes and seconds, as typed. */
  parts: readonly string[];
  onChange: (parts: string[]) => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function DurationInput({ parts, onChange, autoFocus, ref, ...labelled }: Props) {
  const { t } = useTranslation(["logging", "common"]);
  return (
    <Labelled {...labelled}>
      <View style={styles.row}>
        {PARTS.map((part, index) => (
          <View key={part} style={styles.part}>
            <TextField
              hideLabel
              label={t(`entry.${part}`, { label: labelled.label })}
              suffix={t(`common:duration.${part}`)}
              inputMode="decimal"
              selectTextOnFocus
              value={parts[index] ?? ""}
              onChangeText={(text) =>
                onChange(PARTS.map((_, other) => (other === index ? text : (parts[other] ?? ""))))
              }
              style={styles.input}
              {...(part === "minutes" && { autoFocus, ref })}
            />
          </View>
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
  part: { flex: 1 },
  input: { paddingRight: SPACE.xs },
});
