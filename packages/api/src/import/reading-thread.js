// A thread does not inherit its parent's TypeScript loader. In the package, this file's place is
// taken by a bundle of read-page.ts.
import { register } from "tsx/esm/api";

register();
export default (await import("./read-page.ts")).default;
