import { useTranslation } from "react-i18next";
import type { TrackerWithFields, Values } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useWording } from "@/hooks/useWording";
import { valueText } from "@/services/logging/describe";
import type { EditedEntry } from "@/services/logging/form";
import { findLikelyTypos, type LikelyTypo } from "@/services/logging/typos";
import { entryWarnings } from "@/services/templates/registry";
import { choose } from "@/stores/dialogs";

/** What looks wrong in an entry that is about to be saved, and the question about it. */
export function useEntryWarnings(tracker: TrackerWithFields) {
  const { db } = useAppContext();
  const { t } = useTranslation(["logging", "common"]);
  const word = useWording();
  const wording = useEntryWording();

  function typoText({ field, value, last }: LikelyTypo): string {
    const typed = { label: field.label, value: valueText(wording, field, value) };
    if (last === null) return t("entry.unlikely", typed);
    return t("entry.farFromLast", { ...typed, last: valueText(wording, field, last) });
  }

  /** `before` holds the values that were already saved, which raise no question again. */
  async function find(entry: EditedEntry, before?: Values) {
    const { typos, warnings } = await db.read(async (session) => ({
      typos: await findLikelyTypos(session, tracker, entry, before),
      warnings: await entryWarnings(session, tracker, entry),
    }));
    const others = warnings.filter(
      ({ fieldId }) => !typos.some(({ field }) => field.id === fieldId),
    );
    return {
      typos,
      messages: [...typos.map(typoText), ...others.map(({ message }) => word(message))],
    };
  }

  /** Resolves to "save", to the values that the user wants in place of theirs, or to null. */
  async function ask(entry: EditedEntry, before?: Values): Promise<"save" | Values | null> {
    const { typos, messages } = await find(entry, before);
    if (messages.length === 0) return "save";
    const offers = typos.flatMap(({ field, likely }) => (likely === null ? [] : { field, likely }));
    const answer = await choose({
      title: t("entry.checkTitle"),
      message: messages.join("\n\n"),
      choices: [
        ...offers.map(({ field, likely }) => ({
          value: field.id,
          label: t("entry.useLikely", { value: valueText(wording, field, likely) }),
        })),
        { value: "save", label: t("entry.saveAnyway") },
      ],
      cancelLabel: t("common:discard.cancel"),
    });
    const taken = offers.find(({ field }) => field.id === answer);
    if (taken) return { [taken.field.id]: taken.likely };
    return answer === null ? null : "save";
  }

  return { find, ask };
}
