import { setImmediate as nextTurn } from "node:timers/promises";
import { readInThread } from "./reading-pool";
import { TART_PAGE } from "./testing/site";

const page = { url: "https://recipes.example/tart", bytes: Buffer.from(TART_PAGE) };

test("the backend goes on while a page is read, and can stop the reading", async () => {
  const leave = new AbortController();
  const reading = readInThread(page, leave.signal);
  await nextTurn();
  leave.abort();
  await expect(reading).rejects.toMatchObject({ code: "cancelled" });
  expect(await readInThread(page, new AbortController().signal)).toContain("- 200 g flour");
});
