// Copies drizzle-kit's .sql files into a JSON module, which Metro, Jest and tsx all load natively.
import { readMigrationFiles } from "drizzle-orm/migrator";
import { writeFileSync } from "node:fs";

const MIGRATION_DIRECTORY = "lib/db/migrations";

const migrations = readMigrationFiles({ migrationsFolder: MIGRATION_DIRECTORY }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(
  `${MIGRATION_DIRECTORY}/meta/statements.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
