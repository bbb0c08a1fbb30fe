import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { Platform, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Divider, SectionTitle } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { LIST_PADDING, Screen } from "@/components/ui/Screen";
import { SPACE } from "@/components/ui/theme";
import { useCsvWords } from "@/hooks/useCsvImport";
import type { ImportResult } from "@/services/csv/runImport";
import { skipText, summaryText } from "@/services/csv/wording";
import { dismissImportResult } from "@/stores/csvImport";

export function ResultStep({ result }: { result: ImportResult }) {
  const t = useCsvWords();
  const { trackerId, imported, skipped } = result;
  const duplicates = skipped.filter(({ reason }) => reason === "duplicate").length;
  const summary = (
    <View style={styles.summary}>
      <View role="status" aria-live="polite">
        <EmptyState
          icon={imported > 0 ? "check" : "information-outline"}
          title={summaryText(t, result)}
        />
      </View>
      {duplicates > 0 && <Notice message={t("result.duplicates", { count: duplicates })} />}
      {skipped.length > 0 && <SectionTitle>{t("result.skippedRows")}</SectionTitle>}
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
        data={skipped}
        keyExtractor={({ row }) => String(row)}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={summary}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <Row label={t("row", { row: item.row })} detail={skipText(t, item)} style={styles.row} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.lg },
  row: { paddingHorizontal: 0 },
});
