import { useAiClient } from "../../ai";
import { useLibrary } from "../../library";
import { dishesThatFailed } from "../../library/listing";
import type { IdeasBrief } from "../ideas/brief";
import { askForIdeas } from "../ideas/current-ideas";

/** Asks for five cards, none of them a dish that didn't work for this cook. */
export const useAsk = (): ((brief: IdeasBrief) => void) => {
  const client = useAiClient();
  const { recipes } = useLibrary();
  return (brief) => askForIdeas(client, brief, dishesThatFailed(recipes));
};
