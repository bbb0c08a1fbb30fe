import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Divider as PaperDivider } from "react-native-paper";
import { Heading, Text, type Tone } from "@/components/ui/Text";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";

interface CardProps {
  title?: string;
  /** Sits at the end of the title's line. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function useOutline() {
  const { colors } = useAppTheme();
  return [styles.outline, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }];
}

export function Card({ title, trailing, style, children }: CardProps) {
  return (
    <View style={[useOutline(), styles.padded, style]}>
      {title !== undefined && (
        <View style={styles.line}>
          <Heading style={styles.grow}>{title}</Heading>
          {trailing}
        </View>
      )}
      {children}
    </View>
  );
}

export const Divider = () => <PaperDivider bold />;

/** An outlined card of rows, with a hairline between each two and its title above it. */
export function RowGroup({ title, children }: Pick<CardProps, "title" | "children">) {
  const outline = useOutline();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={[outline, styles.clipped]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Heading variant="label" tone="muted">
      {children}
    </Heading>
  );
}

interface Figure {
  label: string;
  value: string;
  detail?: string;
}

/** The filled card that holds a screen's one big figure. */
export function LeadCard({ label, value, detail, children }: Figure & { children?: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.lead, { backgroundColor: colors.primaryContainer }]}>
      <View accessible>
        <Text variant="label" tone="onContainer">
          {label}
        </Text>
        <Text variant="display" tone="onContainer" maxFontSizeMultiplier={1.4}>
          {value}
        </Text>
        {detail ? (
          <Text variant="small" tone="onContainer">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function FigureRow({ label, value, detail, tone }: Figure & { tone?: Tone }) {
  return (
    <View accessible style={styles.figure}>
      <Text tone="muted" style={styles.figureLabel}>
        {label}
      </Text>
      <View style={styles.figureValue}>
        <Text variant="strong" tone={tone} style={styles.end}>
          {value}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted" style={styles.end}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1, borderRadius: RADIUS.card },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  clipped: { overflow: "hidden" },
  group: { gap: SPACE.sm },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  grow: { flex: 1 },
  lead: { borderRadius: RADIUS.card, padding: 20, gap: SPACE.md },
  figure: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.lg },
  figureLabel: { flex: 1 },
  figureValue: { maxWidth: "62%" },
  end: { textAlign: "right" },
});
