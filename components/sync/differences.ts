import type { TFunction } from "i18next";
import type { Field, TrackerWithFields } from "@/constants/model";
import { valueText, type Wording } from "@/services/logging/describe";
import type { ReplacedVersion } from "@/services/sync/replaced";
import { optionLabel } from "@/services/trackers/fields";

type ContentOf<Kind> = Extract<ReplacedVersion, { kind: Kind }>["content"];
/** A version as labelled lines. Two versions of one record have the same lines in the same order. */
type Lines = [label: string, text: string][];

interface Words extends Wording {
  account: TFunction<"account">;
}

function entryLines(words: Words, fields: Field[], entry: ContentOf<"entry">): Lines {
  const { format, t, account } = words;
  const { values, endedAt, photoIds } = entry;
  return [
    [t("entry.time"), format.dateTime(entry)],
    [t("entry.end"), endedAt === null ? "" : format.dateTime({ ...entry, occurredAt: endedAt })],
    ...fields.map((field): Lines[number] => {
      const value = values[field.id];
      return [field.label, value === undefined ? "" : valueText(words, field, value)];
    }),
    [t("entry.note"), entry.note],
    [account("replaced.photos"), photoIds.length > 0 ? format.number(photoIds.length) : ""],
  ];
}

function fieldLines(words: Words, field: Field): Lines {
  const { t, account } = words;
  const bound = (value: number | null) => (value === null ? "" : valueText(words, field, value));
  const yesOrNo = (value: boolean) => t(value ? "value.yes" : "value.no");
  return [
    [account("replaced.name"), field.label],
    [account("replaced.unit"), field.unit ?? ""],
    [account("replaced.options"), field.options.map((one) => optionLabel(field, one)).join(", ")],
    [account("replaced.range"), [field.min, field.max].map(bound).filter(Boolean).join(" – ")],
    [account("replaced.required"), yesOrNo(field.required)],
    [account("replaced.archived"), yesOrNo(field.archived)],
  ];
}

const trackerLines = ({ format, account }: Words, tracker: ContentOf<"tracker">): Lines => [
  [account("replaced.name"), tracker.name],
  [account("replaced.dayStart"), format.timeOfDay(tracker.dayStartHour * 60)],
  [account("replaced.schedules"), format.number(tracker.schedules.length)],
];

function linesOf(
  words: Words,
  tracker: TrackerWithFields,
  version: ReplacedVersion,
  entry: ContentOf<"entry"> | undefined,
): [replaced: Lines, current: Lines | undefined] {
  const { fields } = tracker;
  if (version.kind === "tracker")
    return [trackerLines(words, version.content), trackerLines(words, tracker)];
  if (version.kind === "entry")
    return [entryLines(words, fields, version.content), entry && entryLines(words, fields, entry)];
  const field = fields.find(({ id }) => id === version.recordId);
  const replaced = { ...version.content, id: version.recordId, trackerId: tracker.id };
  return [fieldLines(words, replaced), field && fieldLines(words, field)];
}

/** The lines in which a replaced version differs from the current one, which may be deleted. */
export function differencesOf(...record: Parameters<typeof linesOf>) {
  const [replaced, current] = linesOf(...record);
  const lines = replaced
    .map(([label, text], key) => ({
      key,
      label,
      replaced: text,
      current: current?.[key]?.[1] ?? "",
    }))
    .filter((line) => line.replaced !== line.current);
  return { lines, isDeleted: !current };
}
