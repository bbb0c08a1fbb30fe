import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { Platform, StyleSheet, View } from "react-native";
import { UndoImport } from "@/components/csv/UndoImport";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Row";
import { LIST_PADDING, Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import { useCsvWords } from "@/hooks/useCsvImport";
import type { ImportResult } from "@/services/csv/runImport";
import { groupSkips, shorten, summaryText } from "@/services/csv/wording";
import { dismissImportResult } from "@/stores/csvImport";

const ONLY_COUNTED: unknown[] = ["duplicate", "notAnEntry", "otherSubject"];

export function ResultStep({ result }: { result: ImportResult }) {
  const t = useCsvWords();
  const { trackerId, imported, skipped } = result;
  // Rows with nothing to correct, such as duplicates, are only counted.
  const items = groupSkips(t, skipped).flatMap((group) => [
    group,
    ...group.rows.filter(({ reason }) => !ONLY_COUNTED.includes(reason)),
  ]);
  const summary = (
    <View style={styles.summary}>
      <View role="status" aria-live="polite">
        <EmptyState
          icon={imported > 0 ? "check" : "information-outline"}
          title={summaryText(t, result)}
        />
      </View>
      {imported > 0 && <UndoImport />}
    </View>
  );

  return (
    <Screen
      title={t("title")}
      scroll={false}
      footer={
        <>
          <Button
            grow
            mode="outlined"
            label={t(imported > 0 ? "pick.another" : "result.back")}
            onPress={dismissImportResult}
          />
          {trackerId && (
            <Button
              grow
              label={t("result.open")}
              onPress={() => router.dismissTo(`/tracker/${trackerId}`)}
            />
          )}
        </>
      }
    >
      <FlashList
        // Nothing in the list takes the focus, so a keyboard could not scroll it otherwise.
        tabIndex={Platform.OS === "web" ? 0 : undefined}
        data={items}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={summary}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) =>
          "rows" in item ? (
            <Row
              label={item.reason}
              detail={t("rows", { count: item.rows.length })}
              style={styles.row}
            />
          ) : (
            <Text variant="small" tone="muted" style={styles.skipped}>
              {t("row", { row: item.row }) + (item.cell ? `: ${shorten(item.cell)}` : "")}
            </Text>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.lg, paddingBottom: SPACE.lg },
  skipped: { paddingVertical: SPACE.sm },
  row: { paddingHorizontal: 0 },
});
