import { CSV_LIMITS, MAX_CSV_BYTES } from "@/services/csv/problems";
import { openTable, rowsOf } from "@/services/csv/table";
import { importText, sheetOf } from "./support";

const CLEAN = [
  ["Date", "Weight", "Place", "Note"],
  ["2025-01-13", "71.5", "Café Zürich", "Después de comer, más o menos"],
  ["2025-01-14", "70", "Home", 'Said "fine"\nand left'],
  ["2025-01-15", "69.25", "Gym", ""],
];

const quote = (cell) => (/[",\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
const write = (rows = CLEAN, delimiter = ",", end = "\n") =>
  rows.map((row) => row.map(quote).join(delimiter) + end).join("");
const eachCell = (change) => CLEAN.map((row) => row.map(change));
const utf16 = () => Buffer.from(`\uFEFF${write(CLEAN, "\t", "\r\n")}`, "utf16le");
const [HEADER, ...ROWS] = CLEAN;

test.each([
  [
    "semicolons and decimal commas",
    write(
      eachCell((cell) => cell.replace(/(\d)\./, "$1,")),
      ";",
    ),
  ],
  ["tabs", write(CLEAN, "\t")],
  ["spaces after commas", write(CLEAN, ", ")],
  ["Windows line ends", write(CLEAN, ",", "\r\n")],
  ["old Mac line ends", write(CLEAN, ",", "\r")],
  ["mixed line ends", write(CLEAN.slice(0, 2), ",", "\r\n") + write(CLEAN.slice(2))],
  ["no last line end", write().trimEnd()],
  ["a byte-order mark", `\uFEFF${write()}`],
  ["UTF-16", utf16()],
  ["big-endian UTF-16", utf16().swap16()],
  ["Windows-1252", Buffer.from(write(), "latin1")],
  ["decomposed accents", write().normalize("NFD")],
  ["a title", `Weights, by date\n\n${write()}`],
  ["export details", `Exported,2025-02-01\nFrom,2025-01-01\nName,Ana\n\n${write()}`],
  ["a separator line", `sep=;\n${write(CLEAN, ";")}`],
  ["group names above the header", write([["", "Body", "Other", ""], ...CLEAN])],
  ["a row of units", write([HEADER, ["", "kg", "", ""], ...ROWS])],
  ["empty rows", write([HEADER, [], ROWS[0], ["", "", ""], [" "], ...ROWS.slice(1), []])],
  ["padded cells", write(eachCell((cell) => ` ${cell} `))],
  ["an empty last column", write(CLEAN.map((row) => [...row, ""]))],
  ["reversed columns", write(CLEAN.map((row) => [...row].reverse()))],
])("a file with %s reads like a clean one", async (_name, content) => {
  const { entries, skipped } = await importText(content);
  expect(skipped).toEqual([]);
  expect(entries).toEqual(
    ROWS.map(([date, weight, Place, note]) => ({
      at: `${date}T00:00:00+01:00`,
      values: { Weight: Number(weight), Place },
      note,
      skipped: false,
    })),
  );
});

test.each([
  ["utf8", "Müde", 30],
  ["utf8", "🍼", 12_000],
  ["latin1", "pañal", 1],
  ["latin1", "£5", 12_000],
])("in %s, a lone “%s” after %d plain rows is read right", async (encoding, note, plainRows) => {
  const text = `date,note\n${"2025-01-13,all is well\n".repeat(plainRows)}2025-01-14,${note}\n`;
  expect([...rowsOf(openTable(Buffer.from(text, encoding)))].at(-1).cells[1]).toBe(note);
});

test("a file with no header keeps its first row", async () => {
  const { entries } = await importText("2025-01-13,08:30,5\n2025-01-14,09:00,6\n");
  expect(entries.map(({ at, values }) => [at, values.C])).toEqual([
    ["2025-01-13T08:30:00+01:00", 5],
    ["2025-01-14T09:00:00+01:00", 6],
  ]);
});

test("a long file keeps every row, its numbers, and an accent far from its start", async () => {
  const rows = `2025-01-13,"two\r\nlines, ${"x".repeat(300)}"\r\n`.repeat(2000);
  const { entries, reasons } = await importText(
    `Date,Note\r\n${rows}soon,a\r\n2025-01-14,café\r\n`,
  );
  expect(entries).toHaveLength(2001);
  expect(new Set(entries.map(({ note }) => note))).toEqual(
    new Set([`two\r\nlines, ${"x".repeat(300)}`, "café"]),
  );
  expect(reasons).toEqual([[2002, "badDate"]]);
});

test.each([
  ["tooLarge", null],
  ["tooLarge", new Uint8Array(MAX_CSV_BYTES + 1)],
  ["notCsv", Buffer.from("PK\x03\x04\x14\x00\x06\x00\x08\x00[Content_Types].xml")],
  ["notCsv", Buffer.from("\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\x01\0\0\0\x01\0\x08\x06", "latin1")],
  ["notCsv", "%PDF-1.7\n1 0 obj"],
  ["notCsv", '[{"date": "2025-01-13", "weight": 70}]'],
  ["notCsv", "<!doctype html><p>Sign in</p>"],
  ["noRows", ""],
  ["noRows", "Date,Weight\n"],
  ["tooManyLines", `Date,Weight\n2025-01-13,70${"\n".repeat(CSV_LIMITS.lines)}`],
  ["rowTooLong", `Date,Note\n2025-01-13,fine\n2025-01-14,${"a".repeat(300_000)}\n`],
  ["tooManyColumns", `${"a,".repeat(600)}\n1\n`],
])("a file is refused as %s (%#)", async (code, content) => {
  await expect(sheetOf(content)).rejects.toMatchObject({ code });
});

test("a spreadsheet that saved all of its empty rows is read", async () => {
  const content = `Date,Weight\n2025-01-13,70\n${",\n".repeat(CSV_LIMITS.lines - 2)}`;
  expect((await sheetOf(content)).rowCount).toBe(1);
});

test("a quote that never closes is refused with its row, since it would swallow the rest", async () => {
  const content = 'Date,Note\n2025-01-13,fine\n2025-01-14,"open\n2025-01-15,lost\n';
  await expect(sheetOf(content)).rejects.toMatchObject({
    code: "brokenQuotes",
    params: { row: 3 },
  });
});
