import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { SectionTitle } from "@/components/ui/Card";
import { Dialog } from "@/components/ui/Dialog";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { SPACE, TARGET } from "@/components/ui/theme";
import { useTrackers } from "@/hooks/useTracker";
import { useWording } from "@/hooks/useWording";
import type { DailyFigure } from "@/services/compare/dailyFigures";
import { groupBy } from "@/services/insights/series";

/** Names a figure's tracker, unless it is the one that is open, and its field. */
export function useFigureOrigin(openTrackerId: string) {
  const trackers = useTrackers();
  const word = useWording();
  return ({ trackerId, fieldLabel = "" }: DailyFigure) => {
    const other = trackers?.find(({ id }) => id === trackerId && id !== openTrackerId);
    return word([other?.name ?? "", fieldLabel]);
  };
}

interface Props {
  label: string;
  trackerId: string;
  figures: DailyFigure[];
  value: DailyFigure;
  onChange: (id: string) => void;
}

/** A row that shows the chosen figure, and opens the list of all of them by tracker. */
export function FigurePicker({ label, trackerId, figures, value, onChange }: Props) {
  const { t } = useTranslation(["compare", "common"]);
  const word = useWording();
  const originOf = useFigureOrigin(trackerId);
  const trackers = useTrackers();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Row
        label={word(value.label)}
        detail={word([label, originOf(value)])}
        aria-label={`${label}: ${word(value.label)}`}
        trailing={<Icon name="menu-down" />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t("choose")}
          onDismiss={close}
          actions={<Button mode="text" label={t("common:cancel")} onPress={close} />}
        >
          {[...groupBy(figures, (figure) => figure.trackerId)].map(([id, own]) => {
            const name = trackers?.find((tracker) => tracker.id === id)?.name ?? "";
            return (
              <View key={id}>
                <SectionTitle>{name}</SectionTitle>
                <View role="radiogroup" aria-label={name}>
                  {own.map((figure) => (
                    <Row
                      key={figure.id}
                      role="radio"
                      aria-checked={figure === value}
                      icon={figure === value ? "radiobox-marked" : "radiobox-blank"}
                      label={word(figure.label)}
                      detail={figure.fieldLabel}
                      trailing={null}
                      style={styles.choice}
                      onPress={() => {
                        onChange(figure.id);
                        close();
                      }}
                    />
                  ))}
                </View>
              </View>
            );
          })}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: TARGET, paddingHorizontal: 0, paddingVertical: SPACE.xs },
});
