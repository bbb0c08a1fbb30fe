import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CardActions } from "@/components/sync/CardActions";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import type { Notice } from "@/db/sync/notices";
import { useNoticeActions } from "@/hooks/useNoticeActions";

/** Says why a tracker went, moved or changed, and offers back what the user would lose by it. */
export function GoneNotice({ notice }: { notice: Notice }) {
  const { t } = useTranslation(["sharing", "common"]);
  const { save, keep, dismiss } = useNoticeActions(notice);
  const { kind, trackerId, trackerName: name, people, unsentCount, offeredCount } = notice;
  const names = people.map((label) => label || t("members.unnamed"));
  const unsent =
    kind === "matchedOthers" || kind === "rejoined" ? "notices.setAside" : "notices.unsent";
  const keepable = offeredCount > unsentCount ? "notices.keepAll" : "notices.keepUnsent";
  const invite = () => router.navigate(`/tracker/${trackerId}/invite`);

  return (
    <Card title={t(`notices.${kind}.title`, { name })} style={styles.card}>
      <Text variant="small" tone="muted">
        {t(`notices.${kind}.message`, { people: names.join(", ") || t("roles.owner") })}
      </Text>
      {unsentCount > 0 && <Text variant="label">{t(unsent, { count: unsentCount })}</Text>}
      {offeredCount > 0 && (
        <Text variant="small" tone="muted">
          {t(keepable, { count: offeredCount })}
        </Text>
      )}
      {offeredCount > 0 && <Button mode="tonal" label={t("notices.keep")} onPress={keep} />}
      <CardActions>
        <Button
          mode="text"
          label={t(unsentCount > 0 ? "common:discard.confirm" : "notices.dismiss")}
          onPress={dismiss}
        />
        {unsentCount > 0 && <Button mode="text" label={t("notices.save")} onPress={save} />}
        {kind === "inviteAgain" && (
          <Button mode="tonal" label={t("notices.invite")} onPress={invite} />
        )}
      </CardActions>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm, paddingBottom: SPACE.md } });
