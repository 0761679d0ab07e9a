import type { StreamEvent } from "@recipe-writer/core/protocol";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** One row per counted use. A count of rows, unlike a number, cannot be given back twice. */
export const uses = sqliteTable(
  "uses",
  {
    counter: text("counter").notNull(),
    id: text("id").notNull(),
    takenAt: integer("taken_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.counter, table.id] })],
);

/** Uses whose call has not ended. Any that outlive their backend are given back. */
export const reservations = sqliteTable("reservations", {
  id: text("id").primaryKey(),
  counter: text("counter").notNull(),
});

export const jobs = sqliteTable(
  "jobs",
  {
    /** The caller and the job id, so that nobody replays another's job. */
    key: text("key").primaryKey(),
    savedAt: integer("saved_at").notNull(),
    /** Null until the job ends. */
    events: text("events", { mode: "json" }).$type<StreamEvent[]>(),
  },
  (table) => [index("jobs_saved_at").on(table.savedAt)],
);
