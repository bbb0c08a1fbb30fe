import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChartList } from "@/components/charts/ChartList";
import { FigureRows } from "@/components/charts/FigureRows";
import { PlotChart } from "@/components/charts/PlotChart";
import { RhythmChart } from "@/components/charts/RhythmChart";
import { ShareBars } from "@/components/charts/ShareBars";
import { accentOf } from "@/components/charts/useSeriesColors";
import { FigureTile } from "@/components/insights/FigureTile";
import { SettingChoice } from "@/components/insights/SettingChoice";
import { IconButton } from "@/components/ui/Button";
import { Card, Divider } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import { useWording } from "@/hooks/useWording";
import type { Chart, Figure, Section } from "@/services/insights/model";

function Figures({ figures }: { figures: Figure[] }) {
  const isOneRow = figures.length === 3;
  return (
    <View style={styles.figures}>
      {figures.map((figure, index) => (
        <FigureTile
          key={figure.id}
          figure={figure}
          style={isOneRow ? styles.third : styles.half}
          valueLook={
            index === 0
              ? { variant: "title", tone: "accent" }
              : { variant: "strong", style: (isOneRow || index === 1) && styles.firstLine }
          }
        />
      ))}
    </View>
  );
}

interface Props {
  section: Section;
  trackerId: string;
}

function Drawing({ chart, title, asList }: { chart: Chart; title: string; asList: boolean }) {
  if (chart.type === "list") return <FigureRows rows={chart.rows} />;
  if (chart.type === "shares") return <ShareBars shares={chart} />;
  if (asList) return <ChartList chart={chart} />;
  if (chart.type === "rhythm") return <RhythmChart rhythm={chart} title={title} />;
  return <PlotChart plot={chart} title={title} />;
}

export function SectionCard({ section, trackerId }: Props) {
  const { t } = useTranslation("insights");
  const word = useWording();
  const [asList, setAsList] = useState(false);
  const { figures, chart, note } = section;
  const title = word(section.title);
  const isPicture = chart !== null && chart.type !== "list" && chart.type !== "shares";
  return (
    <Card
      title={title}
      trailing={
        isPicture && (
          <IconButton
            icon={asList ? "chart-bar" : "format-list-bulleted"}
            label={t(asList ? "chart.asChart" : "chart.asList", { title })}
            onPress={() => setAsList(!asList)}
            style={styles.toggle}
          />
        )
      }
    >
      <TrackerTint color={accentOf(section.look)}>
        {figures.length > 0 && <Figures figures={figures} />}
        {figures.length > 0 && chart && <Divider />}
        {chart && <Drawing chart={chart} title={title} asList={asList} />}
      </TrackerTint>
      {note ? (
        <Text variant={chart || figures.length > 0 ? "caption" : "small"} tone="muted">
          {word(note)}
        </Text>
      ) : null}
      {chart && section.setting && (
        <SettingChoice trackerId={trackerId} setting={section.setting} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { margin: -SPACE.md },
  figures: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.sm },
  third: { flexGrow: 1, paddingRight: SPACE.sm },
  half: { width: "50%", paddingRight: SPACE.xs },
  firstLine: { lineHeight: 26 },
});
