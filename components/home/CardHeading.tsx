import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, TARGET } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { openTracker } from "@/hooks/navigation";
import { canLog } from "@/services/trackers/access";

interface Props {
  tracker: StoredTracker;
  badge: ReactNode;
  /** The line under the name. It keeps its height while it is empty. */
  caption: string | undefined;
  /** A smaller name, and more lines for the caption. */
  isCompact?: boolean;
  afterName?: ReactNode;
}

/** The part of a Home card that opens the tracker. */
export function CardHeading({ tracker, badge, caption, isCompact, afterName }: Props) {
  const { t } = useTranslation("logging");
  return (
    <Touchable onPress={() => openTracker(tracker.id)} style={styles.open}>
      {badge}
      <View style={styles.titles}>
        <View style={styles.name}>
          <Text variant={isCompact ? "strong" : "title"} numberOfLines={1} style={styles.shrink}>
            {tracker.name}
          </Text>
          {tracker.shared && (
            <View role="img" aria-label={t(canLog(tracker) ? "home.shared" : "home.viewOnly")}>
              <Icon name="account-multiple-outline" size={20} tone="accent" />
            </View>
          )}
          {afterName}
        </View>
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={isCompact ? 3 : 1}
          style={styles.caption}
        >
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  open: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: TARGET,
    borderRadius: RADIUS.field,
  },
  titles: { flex: 1 },
  name: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  shrink: { flexShrink: 1 },
  caption: { minHeight: 16 },
});
