import envPaths from "env-paths";
import type { Log } from "../log";
import { candidatesFor } from "./candidates";
import { openLocalModel } from "./local-source";
import { openRemoteModel } from "./remote-source";
import type { ModelSettings, ModelSource } from "./source";

/** Returns at once. The model is reached, or downloaded and loaded, in the background. */
export const openModel = ({ name, url, key }: ModelSettings, log: Log): ModelSource =>
  url
    ? openRemoteModel({ name, url, key }, log)
    : openLocalModel(candidatesFor(name), envPaths("recipe-writer", { suffix: "" }).cache, log);
