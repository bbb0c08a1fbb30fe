// What `npm run simulate` bundles and runs.
import { simulate } from "./simulate";

const [from, count] = process.argv.slice(2).map(Number);

const BULKY = [
  "ciphertext",
  "statements",
  "statement",
  "grants",
  "admission",
  "admissions",
  "bytes",
];
const brief = (value) =>
  JSON.stringify(value, (key, part) => {
    if (BULKY.includes(key)) return Array.isArray(part) ? part.length : undefined;
    if (Array.isArray(part) && part.length === 0) return undefined;
    if (key === "updatedAt") return Date.parse(part);
    return typeof part === "string" && part.length >= 32 ? part.slice(0, 8) : part;
  });

const print = (line) => process.stdout.write(`${line}\n`);
const printStep = (line, ...messages) =>
  print([line.replace(/-[0-9a-f-]{27}/g, ""), ...messages.map(brief)].join(" "));

async function main() {
  let failed = 0;
  for (let seed = from; seed < from + count; seed++) {
    try {
      await simulate(seed, { trace: count === 1 ? printStep : undefined });
    } catch (error) {
      failed++;
      print(`Seed ${seed}: ${count === 1 ? error.stack : error.message}`);
    }
    const done = seed - from + 1;
    if (done % 100 === 0 && done < count) print(`${done} played, ${failed} failed`);
  }
  print(`${count - failed} of ${count} seeds passed.`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void main();
