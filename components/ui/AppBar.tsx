import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Backdrop } from "@/components/ui/Backdrop";
import { IconButton } from "@/components/ui/Button";
import { Overlay } from "@/components/ui/Overlay";
import { Row } from "@/components/ui/Row";
import { Heading, Text } from "@/components/ui/Text";
import { COLUMN, RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";

interface Action {
  icon: string;
  label: string;
  onPress: () => void;
}

interface MenuItem extends Action {
  destructive?: boolean;
}

export interface AppBarProps {
  title: string;
  subtitle?: string;
  /** An editor shows a cross named Cancel where other screens show Back. */
  cancel?: boolean;
  actions?: Action[];
  /** The overflow menu. Items that are `false` are left out. */
  menu?: (MenuItem | false)[];
}

const BACK_ICON = Platform.OS === "ios" ? "chevron-left" : "arrow-left";

export function AppBar(props: AppBarProps & { onBack?: () => void }) {
  const { title, subtitle, cancel, actions = [], menu = [], onBack } = props;
  const { t } = useTranslation();
  const items = menu.filter((item) => item !== false);
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon={cancel ? "close" : BACK_ICON}
          label={t(cancel ? "cancel" : "back")}
          tone="normal"
          onPress={onBack}
        />
      )}
      <View style={[styles.titles, !onBack && styles.firstInLine]}>
        {title ? (
          <Heading
            aria-level={1}
            variant={onBack ? "title" : "headline"}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Heading>
        ) : null}
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      {items.length > 0 && <OverflowMenu items={items} />}
    </View>
  );
}

function OverflowMenu({ items }: { items: MenuItem[] }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const sheet = { backgroundColor: colors.elevation.level3, borderColor: colors.outlineVariant };
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t("more")}
        aria-expanded={open}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Overlay label={t("more")} onDismiss={close}>
          <Backdrop onPress={close} />
          <View style={[styles.menuColumn, { paddingTop: top + TARGET + SPACE.xs }]}>
            <ScrollView role="menu" style={[styles.menu, sheet]}>
              {items.map(({ onPress, ...item }) => (
                <Row
                  key={item.label}
                  {...item}
                  role="menuitem"
                  trailing={null}
                  style={styles.item}
                  onPress={() => {
                    close();
                    onPress();
                  }}
                />
              ))}
            </ScrollView>
          </View>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, flexDirection: "row", alignItems: "center", minHeight: 60, padding: SPACE.xs },
  titles: { flex: 1, padding: SPACE.xs },
  firstInLine: { paddingLeft: SPACE.md },
  menuColumn: {
    ...COLUMN,
    flex: 1,
    alignItems: "flex-end",
    padding: SPACE.sm,
    pointerEvents: "box-none",
  },
  menu: {
    flexGrow: 0,
    width: 260,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.2)",
  },
  item: { minHeight: TARGET + SPACE.xs },
});
