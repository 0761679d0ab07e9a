import { runInNewContext } from "node:vm";

/**
 * Runs synchronous work, and throws if it takes too long. A page can be built to make a parser
 * crawl, and a timer cannot interrupt that; `vm` can. It is no sandbox, and runs no page's code.
 */
export const withinTime = <Result>(timeout: number, work: () => Result): Result =>
  runInNewContext("work()", { work }, { timeout });
