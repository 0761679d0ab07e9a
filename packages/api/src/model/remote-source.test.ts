import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { collect, signal, startScriptedModel } from "@recipe-writer/writer/testing";
import { startSite } from "../import/testing/site";
import { openModel } from "./open-model";

const PLAIN = expect.not.stringMatching(/MODEL_|key|credit|account|provider/i);

const open = [];
afterEach(() => Promise.all(open.splice(0).map((each) => each.close())));

const start = async (options, settings = {}) => {
  const server = await startScriptedModel(options);
  const logged = [];
  const source = openModel({ url: server.url, ...settings }, (line) => logged.push(line));
  open.push(source, server);
  await source.settled;
  return { server, source, logged };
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
  const { source, logged } = await start({ key: "right" }, { key: "wrong" });
  await expect(ask(source)).rejects.toMatchObject({ code: "no_model", message: PLAIN });
  expect(logged.at(-1)).toContain("MODEL_KEY");
});

test("an account that is out of credit is named in the log, and not to the cook", async () => {
  const { server, source, logged } = await start();
  server.queue("other", { status: 402 });
  await expect(ask(source)).rejects.toMatchObject({ code: "model_failed", message: PLAIN });
  expect(logged.at(-1)).toContain("out of credit");
});

test("a server that goes away is reported, and used again as soon as it is back", async () => {
  const { server, source } = await start();
  await open.pop().close();
  await expect(ask(source)).rejects.toMatchObject({ code: "no_model", message: PLAIN });
  expect(source.status()).toMatchObject({
    state: "unavailable",
    message: PLAIN,
    detail: expect.stringContaining("MODEL_URL"),
  });

  open.push(await startScriptedModel({ port: Number(new URL(server.url).port) }));
  expect(await ask(source)).toEqual(["OK"]);
  expect(source.status().state).toBe("ready");
});

test("one dropped connection does not let the whole queue at llama.cpp's few slots", async () => {
  const { source } = await start({ owner: "llamacpp" });
  await open.pop().close();
  await expect(ask(source)).rejects.toMatchObject({ code: "no_model" });
  expect(source.concurrency).toBe(4);
});

test("a server that never answers is given up on, whenever memory is collected", async () => {
  setFlagsFromString("--expose-gc");
  const silent = await startSite(() => runInNewContext("gc()"));
  const source = openModel({ url: silent.url }, () => {});
  open.push(source, silent);
  await source.settled;
  expect(source.status().state).toBe("unavailable");
});

test("a server that has moved is followed, without the key", async () => {
  const server = await startScriptedModel();
  const old = await startSite(({ url }, response) =>
    response.writeHead(308, { location: server.url + url }).end(),
  );
  const source = openModel({ url: old.url, key: "k" }, () => {});
  open.push(source, server, old);
  expect(await ask(source)).toEqual(["OK"]);
  expect(server.requests[0].headers.authorization).toBeUndefined();
});
