import { router } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon, IconBadge } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { RADIUS, SPACE } from "@/components/ui/theme";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { useTrackers } from "@/hooks/useTracker";
import { deviceRegion } from "@/services/device/region";
import { TEMPLATE_KEYS, TEMPLATES, type TemplateKey } from "@/services/templates/registry";
import { distinctFrom } from "@/services/trackers/distinct";
import { draftFromTemplate } from "@/services/trackers/templates";
import { createTracker } from "@/services/trackers/trackers";

interface ChoiceProps {
  icon: string;
  color?: string;
  name: string;
  about: string;
  onPress: () => void;
}

function Choice({ icon, color, name, about, onPress }: ChoiceProps) {
  return (
    <TrackerTint color={color}>
      <Touchable onPress={onPress} style={styles.choice}>
        <Card style={styles.card}>
          <IconBadge name={icon} size={52} />
          <View style={styles.text}>
            <Text variant="title">{name}</Text>
            <Text variant="small" tone="muted">
              {about}
            </Text>
          </View>
          <Icon name="chevron-right" />
        </Card>
      </Touchable>
    </TrackerTint>
  );
}

export function TemplatePicker() {
  const { t, i18n } = useTranslation(["builder", "templates"]);
  const ctx = useAppContext();
  const attempt = useAttempt();
  const others = useTrackers() ?? [];
  const isCreating = useRef(false);

  async function create(key: TemplateKey) {
    if (isCreating.current) return;
    isCreating.current = true;
    const settings = { language: i18n.language, region: deviceRegion(), newId: ctx.newId };
    const draft = distinctFrom(others, draftFromTemplate(key, settings));
    const id = await attempt(createTracker(ctx, draft));
    if (id) router.replace(`/tracker/${id}`);
    else isCreating.current = false;
  }

  return (
    <Screen title={t("newTitle")}>
      <Text tone="muted">{t("picker.intro")}</Text>
      <View style={styles.choices}>
        {TEMPLATE_KEYS.map((key) => (
          <Choice
            key={key}
            icon={TEMPLATES[key].icon}
            color={TEMPLATES[key].color}
            name={t(`templates:names.${key}`)}
            about={t(`templates:about.${key}`)}
            onPress={() => create(key)}
          />
        ))}
        <Choice
          icon="plus"
          name={t("picker.blank")}
          about={t("picker.blankAbout")}
          onPress={() => router.replace("/builder")}
        />
      </View>
      <View style={styles.links}>
        <Button
          mode="text"
          icon="account-multiple-plus-outline"
          label={t("picker.join")}
          onPress={() => router.replace("/join")}
        />
        <Button
          mode="text"
          icon="file-import-outline"
          label={t("picker.import")}
          onPress={() => router.replace("/import")}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACE.md },
  choice: { borderRadius: RADIUS.card },
  card: { flexDirection: "row", alignItems: "center", gap: SPACE.lg, paddingRight: SPACE.sm },
  text: { flex: 1, gap: 2 },
  links: { alignItems: "center" },
});
