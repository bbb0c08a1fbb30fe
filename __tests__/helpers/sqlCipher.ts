// The SQLCipher that expo-sqlite puts in the phone apps, compiled behind better-sqlite3's interface.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import BetterSqlite3 from "better-sqlite3";

const MODULES = path.resolve(__dirname, "../../node_modules");
/** Node's headers, among them those of the OpenSSL inside it. */
const HEADERS = path.resolve(fs.realpathSync(process.execPath), "../../include/node");
const FLAGS = [
  // As in expo-sqlite's android/build.gradle.
  "-DSQLITE_HAS_CODEC=1",
  "-DSQLITE_EXTRA_INIT=sqlcipher_extra_init",
  "-DSQLITE_EXTRA_SHUTDOWN=sqlcipher_extra_shutdown",
  "-DSQLCIPHER_CRYPTO_OPENSSL",
  "-DSQLITE_TEMP_STORE=2",
  // As better-sqlite3 needs it.
  "-DSQLITE_THREADSAFE=2",
  "-DSQLITE_ENABLE_COLUMN_METADATA",
  "-DHAVE_STDINT_H",
  "-DSQLCIPHER_OMIT_DEFAULT_LOGGING",
  ...["-w", "-fPIC", "-fvisibility=hidden", "-I.", `-I${HEADERS}`],
];
const LINK =
  process.platform === "darwin" ? ["-shared", "-undefined", "dynamic_lookup"] : ["-shared"];

/** CI must run these tests. A developer's Node may have come without its headers. */
export const hasSqlCipher = Boolean(process.env.CI) || fs.existsSync(HEADERS);

/** Takes ten seconds, since nothing is optimised. */
function compile(addon) {
  const cwd = fs.mkdtempSync(`${addon}-`);
  for (const name of ["sqlite3.c", "sqlite3.h"]) {
    const source = fs.readFileSync(`${MODULES}/expo-sqlite/vendor/sqlcipher/${name}`, "utf8");
    // Expo renames the functions, so that they do not clash with the system's SQLite.
    fs.writeFileSync(`${cwd}/${name}`, source.replaceAll("exsqlite3", "sqlite3"));
  }
  const binding = `${MODULES}/better-sqlite3/src/better_sqlite3.cpp`;
  execFileSync("cc", [...FLAGS, "-c", "sqlite3.c"], { cwd });
  execFileSync("c++", [...FLAGS, ...LINK, "-std=c++20", binding, "sqlite3.o", "-o", "out"], {
    cwd,
  });
  fs.renameSync(`${cwd}/out`, addon);
  fs.rmSync(cwd, { recursive: true });
}

export function openSqlCipher(file) {
  const inputs = createHash("sha256").update(`${process.version} ${FLAGS}`);
  for (const name of ["expo-sqlite", "better-sqlite3"]) {
    inputs.update(fs.readFileSync(`${MODULES}/${name}/package.json`));
  }
  const nativeBinding = `${MODULES}/.cache/sqlcipher/${inputs.digest("hex")}.node`;
  fs.mkdirSync(path.dirname(nativeBinding), { recursive: true });
  if (!fs.existsSync(nativeBinding)) compile(nativeBinding);
  return new BetterSqlite3(file, { nativeBinding });
}
