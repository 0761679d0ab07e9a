import { toFailure } from "@recipe-writer/core/protocol";
import { type Atom, atom } from "jotai";
import type { AiClient } from "../../ai/contract";
import { settingsAtom } from "../../atoms/settings";
import { appStore } from "../../atoms/store";
import { type IdeasBrief, suggestRequestOf } from "./brief";
import { type Ideas, type IdeasEvent, reduceIdeas } from "./reduce-ideas";

const stateAtom = atom<Ideas | undefined>(undefined);

/** The last suggestions. They outlive their screen, but not the app. */
export const ideasAtom: Atom<Ideas | undefined> = stateAtom;

export const tellIdeas = (event: IdeasEvent): void =>
  appStore.set(stateAtom, (ideas) => reduceIdeas(ideas, event));

let asking = new AbortController();

/** Stops the model, and keeps the cards that have come. */
export const stopAsking = (): void => {
  asking.abort();
  tellIdeas({ type: "stopped" });
};

/** The same brief again brings new cards. `failed` names the dishes that didn't work. */
export const askForIdeas = (client: AiClient, brief: IdeasBrief, failed: string[]): void => {
  asking.abort();
  asking = new AbortController();
  const { signal } = asking;
  const tell = (event: IdeasEvent): unknown => signal.aborted || tellIdeas(event);

  tell({ type: "asked", brief });
  const seen = appStore.get(ideasAtom)?.seenTitles ?? [];
  const request = suggestRequestOf(brief, appStore.get(settingsAtom), { failed, seen });
  client
    .suggest(request, signal, (card) => tell({ type: "cardArrived", card }))
    .then(
      (cards) => tell({ type: "answered", cards }),
      (cause) => tell({ type: "failed", failure: toFailure(cause).toJSON() }),
    );
};
