import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PhotoField } from "@/components/photos/PhotoField";
import type { Line } from "@/components/replaced/useDifferences";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE, themeFor, useAppTheme } from "@/components/ui/theme";

function Value({ label, text, icon, color }: Line) {
  const { t } = useTranslation("trash");
  const { dark } = useAppTheme();
  return (
    <View accessible>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View style={styles.line}>
        {icon && <Icon name={icon} size={20} tone="accent" />}
        {color && <Icon name="circle" size={20} color={themeFor(color, dark).colors.mark} />}
        <Text tone={text ? "normal" : "muted"} style={styles.text}>
          {text || t("replaced.none")}
        </Text>
      </View>
    </View>
  );
}

interface Props {
  trackerId: string;
  icon: string;
  title: string;
  /** Under the title: who saved it, or when. */
  detail?: string;
  lines: Line[];
}

/** The lines of one version, under a heading. */
export function VersionPanel({ trackerId, icon, title, detail, lines }: Props) {
  const { colors } = useAppTheme();
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={styles.line}>
        <Icon name={icon} size={20} tone="accent" />
        <View style={styles.text}>
          <Text variant="strong" tone="accent">
            {title}
          </Text>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {lines.map((line) =>
        line.photos ? (
          <PhotoField
            key={line.id}
            readOnly
            trackerId={trackerId}
            value={line.photos}
            onChange={() => {}}
          />
        ) : (
          <Value key={line.id} {...line} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.field },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  text: { flex: 1 },
});
