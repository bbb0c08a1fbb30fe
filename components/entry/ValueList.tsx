import type { ReactNode } from "react";
import { Card, FigureRow } from "@/components/ui/Card";
import type { Field, Values } from "@/constants/model";
import { useEntryWording } from "@/hooks/useEntryWording";
import { valueText } from "@/services/logging/describe";

interface Props {
  fields: readonly Field[];
  values: Values;
  children?: ReactNode;
}

/** Values to read and not to edit. */
export function ValueList({ fields, values, children }: Props) {
  const wording = useEntryWording();
  return (
    <Card>
      {children}
      {fields.map((field) => {
        const value = values[field.id];
        if (value === undefined) return null;
        return (
          <FigureRow key={field.id} label={field.label} value={valueText(wording, field, value)} />
        );
      })}
    </Card>
  );
}
