import type { TrackerWithFields } from "@/constants/model";
import { valuesToLog } from "@/services/logging/buttonLayout";
import { describeEntry, describeRow, valueText, type Wording } from "@/services/logging/describe";
import { planOf, type QuickAdd } from "@/services/logging/quickAdd";
import { kindFieldOf } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";

const joined = (parts: (string | null | undefined)[]) =>
  [...new Set(parts.filter(Boolean))].join(" · ");

/** A button's possible labels, the shortest first. */
function labelChoices(wording: Wording, tracker: TrackerWithFields, button: QuickAdd): string[] {
  const { choice } = button;
  // A tracker's one plain button names the defaults that it logs.
  const values = choice ? button.values : valuesToLog(tracker.fields, button);
  const { kind, details } = describeEntry(wording, tracker, values);
  const filled = tracker.fields.filter(({ id }) => id in values);
  const spelled = joined(
    filled.map((field) => `${field.label} ${valueText(wording, field, values[field.id] ?? "")}`),
  );
  if (choice) {
    const text = valueText(wording, choice.field, choice.value);
    return [text, joined([kind ?? choice.field.label, text]), spelled];
  }
  const plan = planOf(tracker.fields, values);
  if (filled.length === 0 || (plan !== "save" && Object.keys(button.values).length === 0)) {
    return [wording.t(plan === "timer" ? "tracker.startTimer" : "quick.log")];
  }

  const withKind = joined([kind, ...details]);
  const own = filled.filter((field) => field !== kindFieldOf(tracker.fields));
  const [only, another] = own;
  const amount = only && !another && only.aggregate === "total" ? values[only.id] : undefined;
  // `+250 ml`, where the number needs no label.
  if (only?.type === "number" && typeof amount === "number" && amount > 0) {
    const text = valueText(wording, only, amount);
    if (text === details[0]) return [`+${text}`, withKind, spelled];
  }
  if (!own.some(({ type }) => type === "text" || type === "select")) return [withKind, spelled];
  const row = describeRow(wording, tracker, { values, occurredAt: 0, utcOffset: 0, endedAt: null });
  return [joined([row.title === kind ? null : row.title, ...row.facts]), withKind, spelled];
}

/** By button id. Buttons that would read alike get longer labels, and numbers if that is not enough. */
export function buttonLabels(
  wording: Wording,
  tracker: TrackerWithFields,
  buttons: readonly QuickAdd[],
): Map<string, string> {
  const choices = buttons.map((button) => labelChoices(wording, tracker, button));
  for (;;) {
    const shown = choices.map(([label = ""]) => foldText(label));
    const alike = choices.filter(
      (own, index) =>
        own.length > 1 && shown.some((text, at) => at !== index && text === shown[index]),
    );
    if (alike.length === 0) break;
    for (const own of alike) own.shift();
  }

  const taken = new Set<string>();
  return new Map(
    buttons.map(({ id }, index) => {
      const plain = choices[index]?.[0] ?? "";
      let label = plain;
      for (let number = 2; taken.has(foldText(label)); number++) label = `${plain} (${number})`;
      taken.add(foldText(label));
      return [id, label];
    }),
  );
}
