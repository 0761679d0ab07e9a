import { WEB_DIR } from "./paths";
import { exportWebIfStale } from "./web-export";

await exportWebIfStale(WEB_DIR);
