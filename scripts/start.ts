import { runCli } from "@recipe-writer/api";
import { WEB_DIR } from "./paths";

await runCli({ webDir: WEB_DIR });
