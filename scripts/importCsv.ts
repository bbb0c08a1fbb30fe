// Runs the app's importer on a file without the screens, to reproduce what a user saw.

import { readFileSync, statSync } from "node:fs";
import { basename, resolve } from "node:path";
import { parseArgs } from "node:util";
import type { Field } from "@/constants/model";
import { i18n } from "@/locales/index";
import { printReport } from "@/scripts/importReport";
import { openNodeContext } from "@/scripts/nodeContext";
import { openNodeDriver } from "@/scripts/nodeDriver";
import { readClock } from "@/services/csv/cells/dates";
import { keyOf } from "@/services/csv/cells/words";
import { optionFinder } from "@/services/csv/options";
import {
  COLUMN_ROLES,
  kindFieldIn,
  newFieldOf,
  type Plan,
  withAnswer,
  withField,
  withFixed,
  withKindUse,
  withUse,
} from "@/services/csv/plan";
import { type Preview, previewImport } from "@/services/csv/preview";
import { CsvRefusal, MAX_CSV_BYTES } from "@/services/csv/problems";
import { proposePlan, proposeTarget } from "@/services/csv/propose";
import { runImport } from "@/services/csv/runImport";
import { mostly, openSheet } from "@/services/csv/sheet";
import { choiceText, questionText, refusalText, skipText } from "@/services/csv/wording";
import { Refusal } from "@/services/errors";
import { TEMPLATE_KEYS } from "@/services/templates/registry";
import { optionLabel } from "@/services/trackers/fields";

const HELP = `Usage: npm run -s import-csv -- FILE [options]

Imports FILE into a new tracker in an empty temporary database, and prints JSON:
imported, skipped, skippedByReason, skippedRows, kinds, leftOut, units, details, entries and insights.

  --template KEY          Import into that template: ${TEMPLATE_KEYS.join(", ")}. Without it, this app's
                          own export gets its template, and another file's columns become the fields.
  --map COLUMN=FIELD      Change the proposed mapping. FIELD is a field's label, or one of
                          ${COLUMN_ROLES.join(", ")}. Without a template, any other word
                          is the label of the column's new field.
  --map COLUMN=FIELD@KIND The same, only for the rows of one kind.
  --note COLUMN           Put the column's left-out values into the note.
  --set FIELD=OPTION      Give a select field one value for every row.
  --answer ID=CHOICE      Answer a question. The question names its ID and its choices.
  --units metric|us|uk    The template's units. Without it they are the file's, or else metric.
  --help

--map, --note, --set and --answer can be repeated. Times with no offset are read in this machine's zone.
A refusal (exit code 1) or an open question (exit code 2) goes to standard error, as does each
proposed answer that was used.`;

const t = i18n.getFixedT<["csv", "errors"]>("en", ["csv", "errors"]);

class Stop extends Error {
  constructor(
    message: string,
    readonly exitCode = 1,
  ) {
    super(message);
  }
}

function pick<T>(
  what: string,
  name: string,
  items: readonly T[],
  nameOf: (item: T) => string = String,
): T {
  const found =
    items.find((item) => nameOf(item) === name) ??
    items.find((item) => keyOf(nameOf(item)) === keyOf(name));
  if (found !== undefined) return found;
  throw new Stop(
    `There is no ${what} "${name}". Choose from: ${items.map((item) => nameOf(item)).join(", ")}`,
  );
}

const pairsOf = (flag: string, settings: string[] = []) =>
  settings.map((setting) => {
    const [, left, right] = /^(.+)=(.+)$/s.exec(setting) ?? [];
    if (!left || !right)
      throw new Stop(`--${flag} takes NAME=VALUE, not "${setting}". See --help.`);
    return [left.trim(), right.trim()] as const;
  });

const labelOf = ({ label }: Field) => label;

/** A known layout can add a column with the same header as an emptied one. */
const pickColumn = ({ sheet }: Plan, header: string) =>
  pick(
    "column",
    header,
    [...sheet.columns].sort((a, b) => Number(!a.filled) - Number(!b.filled)),
    (column) => column.header,
  );

const pickOption = (field: Field, option: string) =>
  optionFinder(field)(option) ??
  pick("option", option, field.options, (value) => optionLabel(field, value));

function mapColumn(plan: Plan, header: string, setting: string): Plan {
  const column = pickColumn(plan, header);
  const { index } = column;
  const { fields } = plan.target;
  const kindField = kindFieldIn(fields);
  const [name = "", kind] = kindField ? setting.split("@") : [setting];
  const role = COLUMN_ROLES.find((role) => keyOf(role) === keyOf(name));
  const own = !kindField && newFieldOf(plan, index);
  if (own && !role) return withField(withUse(plan, index, own.id), { ...own, label: name });
  const use =
    role ?? (fields.find(({ key }) => key === name) ?? pick("field", name, fields, labelOf)).id;
  if (kindField && kind) return withKindUse(plan, pickOption(kindField, kind), index, use);
  const isClock = mostly(column, (cell) => cell.includes(":") && readClock(cell));
  return withUse(plan, index, use === "occurredAt" && isClock ? "time" : use);
}

function fixOption(plan: Plan, name: string, option: string): Plan {
  const selects = plan.target.fields.filter(({ type }) => type === "select");
  const field = pick("select field", name, selects, labelOf);
  return withFixed(plan, field.id, pickOption(field, option));
}

function checkQuestions(plan: Plan, { hasDate, isReady, questions, warnings }: Preview) {
  const { sheet } = plan;
  if (!hasDate) {
    const rows = sheet.firstRows
      .slice(0, 5)
      .map(({ cells }) =>
        Object.fromEntries(sheet.headers.map((header, index) => [header, cells[index]])),
      );
    const how = `Add --map COLUMN=occurredAt. The first rows are:\n${JSON.stringify(rows, null, 2)}`;
    throw new Stop(`${t("preview.needsDate")}\n${how}`, 2);
  }
  const lines = questions
    .filter(({ id, answer }) => !(id in plan.answers) && (isReady || answer === undefined))
    .map((question) => {
      const { id, answer, choices } = question;
      const taken = answer ? ` Taken as: ${choiceText(t, question, answer)}.` : "";
      return `${questionText(t, question)}${taken}\n  --answer ${id}=${choices.map((choice) => choice.replace(/^:/, "")).join("|")}`;
    });
  if (!isReady) throw new Stop(lines.join("\n"), 2);
  for (const line of lines) console.error(line);
  for (const warning of warnings) console.error(t("preview.currency", { ...warning }));
}

async function main() {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      template: { type: "string" },
      map: { type: "string", multiple: true },
      note: { type: "string", multiple: true },
      set: { type: "string", multiple: true },
      answer: { type: "string", multiple: true },
      units: { type: "string" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (flags.help) return console.log(HELP);
  if (!positionals[0] || positionals.length > 1) throw new Stop(HELP);
  const asked =
    flags.template && pick("template", flags.template, [...TEMPLATE_KEYS, "none"] as const);
  const system = pick("system of units", flags.units ?? "metric", ["metric", "us", "uk"] as const);

  // npm runs a script in the project's root, and says where it was called from.
  const path = resolve(process.env.INIT_CWD ?? "", positionals[0]);
  const bytes = statSync(path).size > MAX_CSV_BYTES ? null : readFileSync(path);
  const sheet = await openSheet({ name: basename(path), bytes });
  const template = asked || (sheet.isOwnFormat ? proposeTarget(sheet) : "none");
  const known = sheet.rewritten?.known;
  if (known?.layout.app && known.templateKey !== template) {
    console.error(
      `This is an export from ${known.layout.app}. To have it mapped, use --template ${known.templateKey}.`,
    );
  }
  // With no name, SQLite uses a file of its own that is gone when the process ends.
  const ctx = await openNodeContext({ driver: openNodeDriver("") });
  const region = { system, currency: { metric: "€", us: "$", uk: "£" }[system] };
  let plan = proposePlan(sheet, template, { language: "en", region, newId: ctx.newId });
  if (flags.units) plan = { ...plan, target: { ...plan.target, takesFileUnits: false } };
  for (const [header, name] of pairsOf("map", flags.map)) plan = mapColumn(plan, header, name);
  for (const [name, option] of pairsOf("set", flags.set)) plan = fixOption(plan, name, option);
  for (const [id, choice] of pairsOf("answer", flags.answer)) {
    const { questions } = await previewImport(plan, ctx.now());
    const question = pick("question", id, questions, (question) => question.id);
    plan = withAnswer(plan, question.id, pick("choice", choice, question.choices));
  }
  plan = { ...plan, noted: (flags.note ?? []).map((header) => pickColumn(plan, header).index) };
  const preview = await previewImport(plan, ctx.now());
  checkQuestions(plan, preview);
  const result = await runImport(ctx, plan);
  if (result) await printReport(ctx, t, preview, result);
}

function messageOf(error: Error): string {
  if (error instanceof CsvRefusal) return refusalText(t, error);
  return error instanceof Refusal
    ? skipText(t, { row: 0, reason: error.problems[0] })
    : error.message;
}

main().catch((error: Error) => {
  console.error(messageOf(error));
  process.exitCode = error instanceof Stop ? error.exitCode : 1;
});
