// Gathers the generated SQL into one JSON file, which Metro, Jest and Node all import alike.
import { writeFileSync } from "node:fs";
import { readMigrationFiles } from "drizzle-orm/migrator";

const migrations = readMigrationFiles({ migrationsFolder: "drizzle" }).map(({ sql }) => sql);
writeFileSync("drizzle/migrations.json", `${JSON.stringify(migrations, null, 2)}\n`);
