import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import type { useSyncTask } from "@/hooks/useSyncTask";

interface Props extends Omit<TextFieldProps, "label"> {
  /** The work that sends the name. Any other reason for its failure shows below the field. */
  task: ReturnType<typeof useSyncTask>;
}

export function NameField({ task: { code, error }, ...input }: Props) {
  const { t } = useTranslation("sharing");
  const isOwnError = code === "labelRequired" || code === "labelTooLong";
  return (
    <>
      <TextField
        label={t("name.label")}
        hint={t("name.hint")}
        error={isOwnError ? error : undefined}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="go"
        {...input}
      />
      {error && !isOwnError ? <Notice kind="error" message={error} /> : null}
    </>
  );
}
