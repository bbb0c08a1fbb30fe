import { readdirSync } from "node:fs";
import { join } from "node:path";
import { de } from "@/locales/de/index";
import { en } from "@/locales/en/index";
import { es } from "@/locales/es/index";
import { i18n } from "@/locales/index";
import { firstSupportedLanguage } from "@/locales/languages";

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

// A singular may leave the number out: "Every day".
const placeholdersOf = (key, text) =>
  [...new Set(text.match(/{{[^}]*}}/g))]
    .filter((name) => !(key.endsWith("_one") && name.startsWith("{{count")))
    .sort();

const english = new Map(flatten(en));

describe.each(Object.entries({ en, es, de }))("%s", (language, namespaces) => {
  const strings = new Map(flatten(namespaces));

  test("every file is registered", () => {
    const files = readdirSync(join(__dirname, "..", language)).filter((f) => f.endsWith(".json"));
    expect(files.sort()).toEqual(
      Object.keys(namespaces)
        .map((name) => `${name}.json`)
        .sort(),
    );
  });

  test("has the strings that English has, and none is blank", () => {
    expect([...english.keys()].filter((key) => !strings.get(key)?.trim())).toEqual([]);
    expect([...strings.keys()].filter((key) => !english.has(key))).toEqual([]);
  });

  test("has the placeholders that English has", () => {
    const differing = [...strings].filter(
      ([key, text]) =>
        placeholdersOf(key, text).join() !== placeholdersOf(key, english.get(key) ?? "").join(),
    );
    expect(differing).toEqual([]);
  });

  test("has both forms of every plural", () => {
    const lacking = [...strings.keys()]
      .filter((key) => /_(one|other)$/.test(key))
      .flatMap((key) => ["_one", "_other"].map((form) => key.replace(/_(one|other)$/, form)))
      .filter((key) => !strings.has(key));
    expect(lacking).toEqual([]);
  });
});

test("plurals work without the engine's own rules", () => {
  const t = i18n.getFixedT("de");
  expect([1, 2].map((count) => t("duration.days", { count }))).toEqual(["1 Tag", "2 Tage"]);
});

test("users' text is written as it is, even where it looks like markup or a placeholder", () => {
  const name = `<b>"Ann" & $t(save) {{total}}`;
  expect(i18n.t("reorder.handle", { name })).toBe(`Reorder ${name}`);
});

test("the first of the device's languages that the app speaks is used", () => {
  expect(firstSupportedLanguage(["fr", null, "de", "en"])).toBe("de");
  expect(firstSupportedLanguage(["ja"])).toBe("en");
});
