import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { COLUMN, RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";

const TABS = [
  { route: "index", label: "tabs.home", icon: "home-variant" },
  { route: "calendar", label: "tabs.calendar", icon: "calendar-month" },
  { route: "settings", label: "tabs.settings", icon: "cog" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const current = state.routes[state.index]?.name;
  const frame = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="navigation" style={[styles.bar, frame]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => {
          const selected = route === current;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && { backgroundColor: colors.primaryContainer }]}>
                <Icon
                  name={selected ? icon : `${icon}-outline`}
                  tone={selected ? "onContainer" : "muted"}
                />
              </View>
              <Text
                variant="caption"
                tone={selected ? "normal" : "muted"}
                maxFontSizeMultiplier={1.4}
                style={selected && styles.selected}
              >
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...COLUMN, flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACE.sm, outlineOffset: -2 },
  pill: {
    paddingHorizontal: 20,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
  selected: { fontWeight: "600" },
});
