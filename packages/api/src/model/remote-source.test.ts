import { collect, signal, startScriptedModel } from "@recipe-writer/writer/testing";
import { openModel } from "./open-model";

const open = [];
afterEach(() => Promise.all(open.splice(0).map((each) => each.close())));

const start = async (options, settings = {}) => {
  const server = await startScriptedModel(options);
  const source = openModel({ url: server.url, ...settings }, () => {});
  open.push(source, server);
  await source.settled;
  return { server, source };
};
const ask = (source) =>
  collect(
    source.get().stream({
      messages: [{ role: "user", content: "Hi" }],
      maxTokens: 5,
      grammar: "root",
      signal,
    }),
  );

test("the server's first model is used unless one is named", async () => {
  expect((await start()).source.status()).toEqual({ state: "ready", name: "scripted" });
  const { server, source } = await start({ key: "k" }, { name: "mine", key: "k" });
  expect(await ask(source)).toEqual(["OK"]);
  expect(server.requests[0].body).toEqual({
    model: "mine",
    messages: expect.anything(),
    stream: true,
  });
});

test("llama.cpp's server is known by its list, and gets grammars and few calls at once", async () => {
  const { server, source } = await start({ owner: "llamacpp" });
  await ask(source);
  expect(server.requests[0].body.grammar).toBe("root");
  expect(source.concurrency).toBe(4);
});

test("a refused MODEL_KEY is not the cook's key", async () => {
  const { source } = await start({ key: "right" }, { key: "wrong" });
  await expect(ask(source)).rejects.toMatchObject({
    code: "no_model",
    message: expect.stringContaining("MODEL_KEY"),
  });
});

test("a server that goes away is reported, and used again as soon as it is back", async () => {
  const { server, source } = await start();
  await open.pop().close();
  await expect(ask(source)).rejects.toMatchObject({ code: "no_model" });
  expect(source.status()).toMatchObject({
    state: "unavailable",
    message: expect.stringContaining("MODEL_URL"),
  });

  open.push(await startScriptedModel({ port: Number(new URL(server.url).port) }));
  expect(await ask(source)).toEqual(["OK"]);
  expect(source.status().state).toBe("ready");
});
