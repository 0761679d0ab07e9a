import { createChatClient } from "@recipe-writer/writer";
import { startScriptedModel } from "@recipe-writer/writer/testing";
import { createOwnKeyClient } from "./own-key-client";

test("a card comes before the rest, and taking it hangs up on the provider", async () => {
  const model = await startScriptedModel();
  model.queue("suggest", { holdAfterLines: 1 });
  const openModel = async () => createChatClient({ baseUrl: model.url, model: "any", fetch });
  const stop = new AbortController();
  const heard = [];
  const asking = createOwnKeyClient({ openModel }).suggest(
    { query: "rice", inventory: [] },
    stop.signal,
    (card) => {
      heard.push(card);
      stop.abort();
    },
  );
  await expect(asking).rejects.toMatchObject({ code: "cancelled" });
  await model.close();
  expect(heard).toHaveLength(1);
});
