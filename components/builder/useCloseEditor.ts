import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { goBack } from "@/hooks/goBack";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import type { FieldDraft } from "@/services/trackers/draft";
import type { DraftFields } from "@/stores/fieldEditing";
import { showSnackbar } from "@/stores/snackbar";

/** Closes the editor of a field or a kind, and passes the changed fields to the screen beneath. */
export function useCloseEditor({ fields, onChange }: Omit<DraftFields, "saved">, isDirty: boolean) {
  const { t } = useTranslation();
  const release = useDiscardGuard(isDirty);
  const hasLeft = useRef(false);

  function leaveWith(next: FieldDraft[]) {
    // A second tap would go back once more, out of the Builder.
    if (hasLeft.current) return;
    hasLeft.current = true;
    onChange(next);
    release();
    goBack();
  }

  function leaveWithUndo(next: FieldDraft[], message: string) {
    leaveWith(next);
    showSnackbar(message, { label: t("undo"), onPress: () => onChange(fields) });
  }

  return { leaveWith, leaveWithUndo };
}
