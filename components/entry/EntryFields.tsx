import { Fragment, useEffect, useMemo, useRef, useState } from "react";
import { EntryField, type FieldActions } from "@/components/entry/EntryField";
import { LastSets } from "@/components/sets/LastSets";
import type { Field, TrackerWithFields, Values } from "@/constants/model";
import { recentValues } from "@/db/entries";
import type { EntryFormState } from "@/hooks/useEntryForm";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { type EntryForm, readInputs } from "@/services/logging/form";
import { withInputs, withValues } from "@/services/logging/span";
import {
  isNamingField,
  isSharedMeter,
  SUGGESTION_ENTRIES,
  sourcesFor,
  suggestionsFor,
  valuesFromSuggestion,
} from "@/services/logging/suggestions";
import { templateOf } from "@/services/templates/registry";
import { isRequired, kindFieldOf, kindOf } from "@/services/trackers/fields";

interface Props {
  tracker: TrackerWithFields;
  state: EntryFormState;
  /** The fields to show, and the values parsed from the inputs so far. */
  fields: Field[];
  values: Values;
  onSubmit?: () => void;
}

const isTyped = ({ type }: Field) => type === "number" || type === "text" || type === "duration";

/** The tracker's own inputs, each with its earlier values. */
export function EntryFields({ tracker, state, fields, values, onSubmit }: Props) {
  const { rules, form, methods, change } = state;
  const kind = kindOf(kindFieldOf(rules.fields)?.id, values) ?? undefined;
  const recent = useLiveQuery(
    async (session) => ({
      kind,
      values: await recentValues(session, tracker, { kind, limit: SUGGESTION_ENTRIES }),
      ofAnyKind: rules.fields.some(isSharedMeter)
        ? await recentValues(session, tracker, { limit: SUGGESTION_ENTRIES })
        : [],
    }),
    { ignoresCommits: true },
    kind,
  );
  const [focusId] = useState(() => {
    const firstEmpty = fields.find(({ id }) => values[id] === undefined);
    return rules.isNew && firstEmpty && isTyped(firstEmpty) ? firstEmpty.id : null;
  });

  // Refs, so that the actions stay the same and an untouched input is not drawn again.
  const typedIds = useRef<string[]>([]);
  const earlier = useRef<Values[]>([]);
  /** The inputs that a suggested name filled in, such as a medicine's dose. */
  const filledByName = useRef<EntryForm["inputs"]>({});
  useEffect(() => {
    earlier.current = rules.isNew && recent ? recent.values : [];
  }, [rules, recent]);

  const { control } = methods;
  const linkedValues = templateOf(tracker)?.linkedValues;
  const actions = useMemo<FieldActions>(() => {
    /** Adds what follows from the field that was just set, as a cost does from a price. */
    function withLinked(field: Field, next: EntryForm): EntryForm {
      if (!linkedValues) return next;
      const typed = [...typedIds.current.filter((id) => id !== field.id), field.id];
      const linked = linkedValues({
        fields: rules.fields,
        values: readInputs(rules, next.inputs).values,
        opened: rules.opened.values,
        typed,
        recent: earlier.current,
      });
      typedIds.current = typed.filter((id) => !(id in linked));
      return Object.keys(linked).length > 0 ? withValues(rules, next, linked) : next;
    }
    /** Another name empties what the last one filled in, unless the user has edited that. */
    function withoutLastName(field: Field, current: EntryForm): EntryForm {
      if (!isNamingField(field)) return current;
      const filled = Object.entries(filledByName.current);
      filledByName.current = {};
      if (filled.length === 0 || filled.some(([id, input]) => input !== current.inputs[id]))
        return current;
      return withValues(rules, current, Object.fromEntries(filled.map(([id]) => [id, undefined])));
    }
    return {
      control,
      type: (field, input) =>
        change((current) =>
          withLinked(
            field,
            withInputs(rules, withoutLastName(field, current), { [field.id]: input }),
          ),
        ),
      take: (field, suggestion) =>
        change((current) => {
          const cleared = withoutLastName(field, current);
          const typed = readInputs(rules, cleared.inputs).values;
          const filled = valuesFromSuggestion(rules.fields, field, suggestion, typed);
          const next = withValues(rules, cleared, filled);
          if (isNamingField(field)) {
            filledByName.current = Object.fromEntries(
              Object.entries(next.inputs).filter(([id]) => id in filled && id !== field.id),
            );
          }
          return withLinked(field, next);
        }),
      inputs: new Map(),
    };
  }, [rules, control, change, linkedValues]);

  function suggestionsOf(field: Field) {
    const input = form.inputs[field.id];
    const isOffered =
      recent && recent.kind === kind && (rules.isNew || !rules.opened.values[field.id]);
    if (!isOffered) return [];
    const typed = field.type === "text" && typeof input === "string" ? input : "";
    const sources = isSharedMeter(field)
      ? recent.ofAnyKind
      : sourcesFor(rules.fields, field, recent.values, values);
    return suggestionsFor(field, sources, typed);
  }

  return fields.map((field, index) => {
    const next = fields[index + 1];
    return (
      <Fragment key={field.id}>
        <EntryField
          field={field}
          value={form.inputs[field.id]}
          required={isRequired(rules.fields, field, values)}
          autoFocus={field.id === focusId}
          suggestions={suggestionsOf(field)}
          nextId={next && isTyped(next) ? next.id : undefined}
          onSubmit={next ? undefined : onSubmit}
          actions={actions}
        />
        {rules.isNew && isNamingField(field) && (
          <LastSets
            tracker={tracker}
            values={values}
            onFill={(filled) => change((current) => withValues(rules, current, filled))}
          />
        )}
      </Fragment>
    );
  });
}
