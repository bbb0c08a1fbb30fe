import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GoalRing } from "@/components/goals/GoalRing";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/Icon";
import { Heading, Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";

const BENEFITS = [
  { key: "log", picture: <IconBadge name="gesture-tap" size={40} /> },
  { key: "goals", picture: <GoalRing icon="fire" fraction={0.7} isReached={false} /> },
  { key: "share", picture: <IconBadge name="shield-lock-outline" size={40} /> },
] as const;

/** Home before the first tracker: what the app gives, and the other ways in. */
export function Welcome() {
  const { t } = useTranslation(["logging", "goals", "backup"]);
  const otherWays = [
    [t("home.empty.join"), "/join"],
    [t("home.empty.account"), "/account"],
    [t("backup:restore.title"), "/backup/restore"],
  ] as const;
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.lead}>
          <Heading variant="title">{t("home.empty.title")}</Heading>
          <Text tone="muted">{t("home.empty.message")}</Text>
        </View>
        {BENEFITS.map(({ key, picture }) => (
          <View key={key} accessible style={styles.benefit}>
            {picture}
            <View style={styles.text}>
              <Text variant="strong">{t(`goals:welcome.${key}.title`)}</Text>
              <Text variant="small" tone="muted">
                {t(`goals:welcome.${key}.text`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
      <View>
        {otherWays.map(([label, href]) => (
          <Button key={href} mode="text" label={label} onPress={() => router.navigate(href)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: SPACE.lg },
  lead: { gap: SPACE.xs },
  benefit: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  text: { flex: 1 },
});
