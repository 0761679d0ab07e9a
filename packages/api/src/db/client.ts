import { mkdir } from "node:fs/promises";
import { resolve } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { migrate } from "drizzle-orm/libsql/migrator";
import { drizzle } from "drizzle-orm/libsql/sqlite3";

export type Database = ReturnType<typeof drizzle>;

const connect = async (file: string): Promise<Database> => {
  // One connection, so that the pragmas hold for every statement.
  const db = drizzle({
    connection: { url: pathToFileURL(file).href, concurrency: 1, timeout: 2_000 },
  });
  // Commits survive a killed process without each waiting for the disk. A checkpoint does wait,
  // with every open stream behind it, so checkpoints are kept small.
  await db.$client.executeMultiple(
    "PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA wal_autocheckpoint = 250;",
  );
  await migrate(db, { migrationsFolder: fileURLToPath(new URL("migrations", import.meta.url)) });
  return db;
};

export const openDatabase = async (dataDir: string): Promise<Database> => {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const file = resolve(dataDir, "backend.db");
  return connect(file).catch((cause: Error) => {
    const advice = "If it is damaged, move it aside: no cook's recipes depend on it.";
    throw new Error(`${file} won't open (${cause.message}).\n${advice}`, { cause });
  });
};
