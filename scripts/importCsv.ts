// Runs the app's importer on a file without the screens, to reproduce what a user saw.
import { readFileSync, statSync } from "node:fs";
import { basename, resolve } from "node:path";
import { parseArgs } from "node:util";
import type { Field } from "@/constants/model";
import { i18n } from "@/locales/index";
import { importReport } from "@/scripts/importReport";
import { readClock } from "@/services/csv/cells/dates";
import { keyOf } from "@/services/csv/cells/words";
import { optionFinder } from "@/services/csv/options";
import {
  COLUMN_ROLES,
  isFromColumns,
  type Plan,
  withAnswer,
  withField,
  withFixed,
  withUse,
} from "@/services/csv/plan";
import { CsvRefusal, MAX_CSV_BYTES } from "@/services/csv/problems";
import { proposePlan } from "@/services/csv/propose";
import { previewImport } from "@/services/csv/rowReader";
import { runImport } from "@/services/csv/runImport";
import { mostly, openSheet, type Sheet } from "@/services/csv/sheet";
import { choiceText, questionText, refusalText, skipText } from "@/services/csv/wording";
import { Refusal } from "@/services/errors";
import { openNodeContext } from "@/services/nodeContext";
import { TEMPLATE_KEYS } from "@/services/templates/registry";
import { optionLabel } from "@/services/trackers/fields";

const HELP = `Usage: npm run -s import-csv -- FILE [options]

Imports FILE into a new tracker in an empty in-memory database, and prints JSON:
imported, skipped, skippedRows, units, entries and insights.

  --template baby|car|me  Import into that template. Without it, the columns become the fields.
  --map COLUMN=FIELD      Change the proposed mapping. FIELD is a field's label, or one of
                          ${COLUMN_ROLES.join(", ")}. Without a template, any other word
                          is the label of the column's new field.
  --set FIELD=OPTION      Give a select field one value for every row.
  --answer ID=CHOICE      Answer a question. The question names its ID and its choices.
  --units metric|us|uk    The template's units. Without it they are the file's, or else metric.
  --help

--map, --set and --answer can be repeated. Times with no offset are read in this machine's zone.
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

function mapColumn(sheet: Sheet, plan: Plan, header: string, name: string): Plan {
  const column = pick("column", header, sheet.columns, (column) => column.header);
  const { index } = column;
  const role = COLUMN_ROLES.find((role) => keyOf(role) === keyOf(name));
  const isClock = mostly(column, (cell) => cell.includes(":") && readClock(cell));
  if (role) return withUse(plan, index, role === "occurredAt" && isClock ? "time" : role);
  const { fields } = plan.target;
  const own = isFromColumns(plan.target) && fields[index];
  if (own) return withField(withUse(plan, index, own.id), { ...own, label: name });
  const field = fields.find(({ key }) => key === name) ?? pick("field", name, fields, labelOf);
  return withUse(plan, index, field.id);
}

function fixOption(plan: Plan, name: string, option: string): Plan {
  const selects = plan.target.fields.filter(({ type }) => type === "select");
  const field = pick("select field", name, selects, labelOf);
  const value =
    optionFinder(field)(option) ??
    pick("option", option, field.options, (value) => optionLabel(field, value));
  return withFixed(plan, field.id, value);
}

function checkQuestions(sheet: Sheet, plan: Plan, now: number) {
  const { hasDate, isReady, questions, fields } = previewImport(sheet, plan, now);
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
      const taken = answer ? ` Taken as: ${choiceText(t, question, answer, fields)}.` : "";
      return `${questionText(t, question)}${taken}\n  --answer ${id}=${choices.join("|")}`;
    });
  if (!isReady) throw new Stop(lines.join("\n"), 2);
  for (const line of lines) console.error(line);
}

async function main() {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      template: { type: "string" },
      map: { type: "string", multiple: true },
      set: { type: "string", multiple: true },
      answer: { type: "string", multiple: true },
      units: { type: "string" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (flags.help) return console.log(HELP);
  if (!positionals[0] || positionals.length > 1) throw new Stop(HELP);
  const template = flags.template ? pick("template", flags.template, TEMPLATE_KEYS) : "none";
  const system = pick("system of units", flags.units ?? "metric", ["metric", "us", "uk"] as const);

  // npm runs a script in the project's root, and says where it was called from.
  const path = resolve(process.env.INIT_CWD ?? "", positionals[0]);
  const bytes = statSync(path).size > MAX_CSV_BYTES ? null : readFileSync(path);
  const sheet = await openSheet({ name: basename(path), bytes });
  const ctx = await openNodeContext();
  const region = { system, currency: { metric: "€", us: "$", uk: "£" }[system] };
  let plan = proposePlan(sheet, template, { language: "en", region, newId: ctx.newId });
  if (flags.units) plan = { ...plan, target: { ...plan.target, takesFileUnits: false } };
  for (const [header, name] of pairsOf("map", flags.map))
    plan = mapColumn(sheet, plan, header, name);
  for (const [name, option] of pairsOf("set", flags.set)) plan = fixOption(plan, name, option);
  for (const [id, choice] of pairsOf("answer", flags.answer)) {
    const { questions } = previewImport(sheet, plan, ctx.now());
    const question = pick("question", id, questions, (question) => question.id);
    plan = withAnswer(plan, question.id, pick("choice", choice, question.choices));
  }
  checkQuestions(sheet, plan, ctx.now());
  const result = await runImport(ctx, sheet, plan);
  if (result) console.log(JSON.stringify(await importReport(ctx, t, result), null, 2));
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
