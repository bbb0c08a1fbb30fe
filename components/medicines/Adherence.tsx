import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FigureRow } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ADHERENCE_DAYS } from "@/services/medicines/adherence";
import type { Outcome } from "@/services/schedules/status";

const MARKS = {
  taken: { name: "check-circle", tone: "accent" },
  skipped: { name: "minus-circle-outline", tone: "muted" },
  missed: { name: "close-circle-outline", tone: "warning" },
} as const;
const MOST_MARKS = 56;

/** Doses taken against the schedule, as a count and as one mark for each, oldest first. */
export function Adherence({ outcomes }: { outcomes: readonly Outcome[] }) {
  const { t } = useTranslation("schedules");
  const countOf = (wanted: Outcome) => outcomes.filter((outcome) => outcome === wanted).length;
  const others = (["skipped", "missed"] as const)
    .filter((outcome) => countOf(outcome) > 0)
    .map((outcome) => t(`medicines.${outcome}`, { count: countOf(outcome) }));
  return (
    <>
      <FigureRow
        label={t("medicines.adherence", { days: ADHERENCE_DAYS })}
        value={t("medicines.taken", { taken: countOf("taken"), planned: outcomes.length })}
        detail={others.join(" · ")}
      />
      <View style={styles.marks}>
        {outcomes.slice(-MOST_MARKS).map((outcome, position) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a mark is nothing but its position.
          <Icon key={position} size={18} {...MARKS[outcome]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ marks: { flexDirection: "row", flexWrap: "wrap", gap: 2 } });
