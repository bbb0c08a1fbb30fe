import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import type { Fraction } from "@/services/sync";

export function Progress({ label, done, total }: Fraction & { label: string }) {
  const { t } = useTranslation("account");
  return (
    <View style={styles.progress}>
      <Text variant="small">{t("status.progress", { label, done, total })}</Text>
      <ProgressBar label={label} fraction={done / Math.max(1, total)} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACE.xs } });
