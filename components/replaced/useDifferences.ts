import { dequal } from "dequal";
import { useTranslation } from "react-i18next";
import type { TrackerVersion, Versions } from "@/components/replaced/comparisons";
import { useScheduleWords } from "@/components/schedules/useScheduleWords";
import type { Field } from "@/constants/model";
import type { Schedule } from "@/constants/schedule";
import { TRACKER_COLORS } from "@/constants/themes";
import { TRACKER_ICONS } from "@/constants/trackerIcons";
import type { StoredTracker } from "@/db/trackers";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useWording } from "@/hooks/useWording";
import { inputOf, knownGoals } from "@/services/goals/rules";
import { goalName, ruleText } from "@/services/goals/wording";
import { valueText } from "@/services/logging/describe";
import type { PhotoDraft } from "@/services/logging/entries";
import { isKnown, scheduleName } from "@/services/schedules/match";
import { detailLines } from "@/services/trackers/details";
import { optionLabel } from "@/services/trackers/fields";
import { lookOf } from "@/services/trackers/looks";
import type { EntryWithPhotos } from "@/services/versions/history";

export interface Line {
  id: string;
  label: string;
  /** Empty where the version has no value. */
  text: string;
  icon?: string;
  color?: string;
  photos?: PhotoDraft[];
}

const nameIn = <Name extends string>(table: Record<Name, string>, value: string) =>
  (Object.keys(table) as Name[]).find((name) => table[name] === value);

/** The lines in which two versions differ, in the same order for each. */
export function useDifferences(
  tracker: StoredTracker,
  comparison: Versions,
): Record<"replaced" | "current", Line[]> {
  const { fields } = tracker;
  const { t, i18n } = useTranslation([
    "trash",
    "builder",
    "logging",
    "photos",
    "schedules",
    "goals",
  ]);
  const wording = useEntryWording();
  const scheduleWords = useScheduleWords(fields);
  const word = useWording();
  const { format } = wording;
  const line = (label: string, text: string, more?: Partial<Line>): Line => ({
    id: label,
    label,
    text,
    ...more,
  });
  const yesOrNo = (value: boolean) => t(value ? "logging:value.yes" : "logging:value.no");

  function entryLines(entry: EntryWithPhotos): Line[] {
    const { values, endedAt, photos } = entry;
    const end = endedAt === null ? "" : format.dateTime({ ...entry, occurredAt: endedAt });
    return [
      line(t("logging:entry.time"), format.dateTime(entry)),
      line(t("logging:entry.end"), end),
      line(t("logging:entry.skipped"), entry.skipped ? yesOrNo(true) : ""),
      ...fields.map((field) => {
        const value = values[field.id];
        const text = value === undefined ? "" : valueText(wording, field, value);
        return line(field.label, text, { id: field.id });
      }),
      line(t("logging:entry.note"), entry.note),
      line(t("photos:title"), "", photos.length > 0 ? { photos } : undefined),
    ];
  }

  function fieldLines(field: Field): Line[] {
    const bound = (value: number | null) =>
      value === null ? "" : valueText(wording, field, value);
    const listed = (of: Field | undefined, options: string[] = []) =>
      of ? options.map((option) => optionLabel(of, option)).join(", ") : "";
    const controller = fields.find(({ id }) => id === field.showWhen?.fieldId);
    const shownFor = listed(controller, field.showWhen?.options);
    const versions = comparison.kind === "field" ? [comparison.replaced, comparison.current] : [];
    const styled = new Set(versions.flatMap((one) => Object.keys(one?.optionLooks ?? {})));
    const { defaultValue = null } = field;
    const isNumber = field.type === "number";
    return [
      line(t("builder:label"), field.label),
      line(t("builder:number.unit"), field.unit ?? ""),
      line(t("builder:options.title"), listed(field, field.options)),
      ...[...styled].map((option) =>
        line(optionLabel(field, option), t("builder:looks"), {
          id: `look.${option}`,
          ...lookOf(field, option),
        }),
      ),
      line(
        t("builder:default.title"),
        defaultValue === null ? "" : valueText(wording, field, defaultValue),
      ),
      line(t("builder:number.min"), bound(field.min)),
      line(t("builder:number.max"), bound(field.max)),
      line(t("builder:number.aggregate"), isNumber ? t(`builder:number.${field.aggregate}`) : ""),
      line(t("builder:rating.faces"), field.type === "rating" ? yesOrNo(field.faces) : ""),
      line(t("builder:required"), yesOrNo(field.required)),
      line(
        t("builder:tie.title"),
        shownFor ? t("builder:tie.onlyFor", { options: shownFor }) : t("builder:tie.always"),
      ),
      line(t("builder:tie.optionalFor"), listed(controller, field.showWhen?.optionalFor)),
      line(t("replaced.position"), format.number(field.sortIndex + 1)),
      line(t("replaced.archived"), yesOrNo(field.archived)),
    ];
  }

  function scheduleText(schedule: Schedule): string {
    const subject = scheduleName(tracker, { ...schedule, label: "" });
    const parts = [
      schedule.label,
      scheduleWords.withDose(subject, schedule.values),
      isKnown(schedule) && scheduleWords.rule(schedule.rule),
    ];
    return parts.filter(Boolean).join(" · ");
  }

  function trackerLines(version: TrackerVersion): Line[] {
    const { name, icon, color, dayStartHour, schedules, goals = null, details = null } = version;
    const goalTexts = knownGoals({ goals })
      .map(inputOf)
      .map((goal) => word([goalName(tracker, goal), ruleText(fields, goal)]));
    const detailTexts = detailLines(
      { ...tracker, details },
      { language: i18n.language, format },
    ).map(({ label, text }) => `${label}: ${text}`);
    const [iconName, colorName] = [nameIn(TRACKER_ICONS, icon), nameIn(TRACKER_COLORS, color)];
    return [
      line(t("builder:name"), name),
      line(t("builder:icon"), iconName ? t(`builder:icons.${iconName}`) : icon, { icon }),
      line(t("builder:color"), colorName ? t(`builder:colors.${colorName}`) : color, { color }),
      line(t("builder:dayStart.label"), format.timeOfDay(dayStartHour * 60)),
      line(t("schedules:title"), schedules.map(scheduleText).join("\n")),
      line(t("goals:title"), goalTexts.join("\n")),
      line(t("builder:details.title"), detailTexts.join("\n")),
      line(
        t("builder:homeFigure.title"),
        version.homeFigure ? yesOrNo(true) : t("builder:homeFigure.automatic"),
      ),
    ];
  }

  if (comparison.kind === "entry") return differing(comparison, entryLines);
  if (comparison.kind === "field") return differing(comparison, fieldLines);
  return differing(comparison, trackerLines);
}

/** A restored photo has a new id and its old file. */
const shownOf = (line?: Line) => ({
  ...line,
  photos: line?.photos?.map(({ id, localPath }) => localPath ?? id),
});

/** Two versions of one record have the same lines. A deleted one has none to show. */
function differing<Version>(
  versions: { replaced: Version; current?: Version },
  linesOf: (version: Version) => Line[],
) {
  const replaced = linesOf(versions.replaced);
  if (!versions.current) {
    return { replaced: replaced.filter(({ text, photos }) => text || photos), current: [] };
  }
  const current = linesOf(versions.current);
  const differs = (_: Line, at: number) => !dequal(shownOf(replaced[at]), shownOf(current[at]));
  return { replaced: replaced.filter(differs), current: current.filter(differs) };
}
