import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FieldInput } from "@/components/entry/FieldInput";
import { ExpandingRow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Values } from "@/constants/model";
import { useFormat } from "@/hooks/useFormat";
import { type InputValue, toInput } from "@/services/logging/inputs";
import { defaultOf } from "@/services/trackers/defaults";
import { asField, type FieldDraft } from "@/services/trackers/draft";
import { isRequired, kindFieldOf, shownFields } from "@/services/trackers/fields";

interface Props {
  fields: FieldDraft[];
  /** Shows this kind only. */
  kind?: string;
}

function Inputs({ fields: drafts, kind }: Props) {
  const { t } = useTranslation("builder");
  const { decimalMark } = useFormat();
  const [typed, setTyped] = useState<Record<string, InputValue>>({});
  const fields = drafts.map(asField);
  const kindField = kindFieldOf(fields);
  const inputs: Record<string, InputValue | undefined> = {
    ...Object.fromEntries(
      fields.map((field) => [field.id, toInput(field, defaultOf(field), decimalMark)]),
    ),
    ...(kindField && { [kindField.id]: kind ?? defaultOf(kindField) ?? kindField.options[0] }),
    ...typed,
  };
  // Only selects decide which fields show, and a select's input needs no parsing to become its
  // value.
  const choices = inputs as Values;
  return (
    <>
      {shownFields(fields, choices)
        .filter((field) => kind === undefined || field !== kindField)
        .map((field) => (
          <FieldInput
            key={field.id}
            field={field}
            value={inputs[field.id]}
            required={isRequired(fields, field, choices)}
            onChange={(input) => setTyped((before) => ({ ...before, [field.id]: input }))}
          />
        ))}
      <Text variant="small" tone="muted">
        {t("builtIn")}
      </Text>
    </>
  );
}

/** The entry editor's own inputs, to try out. */
export function EditorPreview(props: Props) {
  const { t } = useTranslation("builder");
  return (
    <ExpandingRow icon="eye-outline" label={t("preview.title")} detail={t("preview.hint")}>
      <Inputs {...props} />
    </ExpandingRow>
  );
}
