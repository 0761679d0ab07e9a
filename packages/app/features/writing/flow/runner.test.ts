import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { jest } from "@jest/globals";
import { Failure } from "@recipe-writer/core/protocol";
import { createChatClient } from "@recipe-writer/writer";
import { type ScriptedModel, startScriptedModel } from "@recipe-writer/writer/testing";
import { createOwnKeyClient } from "../../../ai/own-key-client";
import { LINES, ordered } from "./testing/jobs";
import { createPhone } from "./testing/phone";

const EVENTS = [
  { type: "queued", position: 1 },
  ...[...LINES.slice(0, 3), "- 50 g walnuts"].map((text) => ({ type: "line", text })),
  // The model is asked again from an earlier line.
  { type: "replace", text: LINES.slice(0, 3).join("\n") },
  ...LINES.slice(3, -1).map((text) => ({ type: "line", text })),
  { type: "replace", text: LINES.join("\n") },
  { type: "end" },
].map((event, index) => ({ ...event, eventId: index + 1 }));

/** Replays a job from the last event seen, as the backend does. The first call can be cut. */
const replaying = ({ events = EVENTS, cutAfter = Number.POSITIVE_INFINITY } = {}) => {
  const calls = [];
  return {
    calls,
    cancelWrite: jest.fn(async () => true),
    async *write({ id, lastEventId = 0 }, signal) {
      calls.push({ id, lastEventId, signal });
      for (const event of events.slice(lastEventId)) {
        if (signal.aborted || (calls.length === 1 && event.eventId > cutAfter)) {
          throw new Failure("unreachable");
        }
        yield event;
      }
    },
  };
};

let phone: ReturnType<typeof createPhone>;
afterEach(() => phone.disk.remove());

const expectOneWholeRecipe = async () => {
  const [recipe, ...others] = await phone.recipes();
  expect(others).toEqual([]);
  expect([recipe.ingredients.length, recipe.tools.length, recipe.steps.length]).toEqual([5, 2, 3]);
  const percents = phone.history.filter(Boolean).map(({ progress }) => progress.percent);
  expect(percents).toEqual(percents.toSorted((a, b) => a - b));
};

test.each(EVENTS.map((_, count) => count))(
  "a stream cut after %i events resumes there, for one file and one charge",
  async (cutAfter) => {
    const backend = replaying({ cutAfter });
    phone = createPhone(backend);
    const order = ordered();
    phone.launch()(order);
    await phone.reaches("saved");

    const { id } = order.order;
    expect(backend.calls).toMatchObject([{ id }, { id, lastEventId: cutAfter }]);
    expect(phone.charges()).toBe(1);
    await expectOneWholeRecipe();
  },
);

// The order, each event, sorted and saved: the last is a kill between the file and its record.
const STATES = EVENTS.length + 3;

test.each(Array.from({ length: STATES - 1 }, (_, index) => index + 1))(
  "an app killed after storing %i states carries on, for one file and one charge",
  async (survives) => {
    phone = createPhone(replaying());
    let states = 0;
    const killed = phone.reaches("killed");
    phone.launch((job) => job !== null && ++states > survives)(ordered());
    await killed;
    expect(await phone.recipes()).toHaveLength(survives === STATES - 1 ? 1 : 0);

    phone.launch();
    await phone.reaches("saved");
    expect(phone.charges()).toBe(1);
    await expectOneWholeRecipe();
  },
);

test("a double tap starts one job", async () => {
  const backend = replaying();
  phone = createPhone(backend);
  const dispatch = phone.launch();
  dispatch(ordered());
  dispatch(ordered());
  await phone.reaches("saved");
  expect(backend.calls).toHaveLength(1);
  await expectOneWholeRecipe();
});

test("a cancel hangs up, stops the model and saves nothing", async () => {
  const backend = replaying({ cutAfter: 6 });
  phone = createPhone(backend);
  const [dispatch, order] = [phone.launch(), ordered()];
  dispatch(order);
  await phone.reaches("interrupted");
  dispatch({ type: "dropped" });

  expect(backend.calls[0].signal.aborted).toBe(true);
  expect(backend.cancelWrite.mock.calls).toMatchObject([[{ id: order.order.id }]]);
  expect([phone.history.at(-1), await phone.recipes(), phone.charges()]).toEqual([null, [], 1]);
});

test("a recipe that the checks refuse leaves no file and no charge", async () => {
  const error = { type: "error", error: new Failure("unsound_recipe").toJSON() };
  phone = createPhone(replaying({ events: [...EVENTS.slice(0, -1), error] }));
  phone.launch()(ordered());
  await phone.reaches("failed");
  expect([await phone.recipes(), phone.charges()]).toEqual([[], 0]);
});

test("a full disk keeps the recipe, through a restart too, and never asks the model again", async () => {
  const backend = replaying();
  phone = createPhone(backend);
  phone.disk.before = (operation) => {
    if (operation === "write") throw new Error("No space left");
  };
  phone.launch()(ordered());
  await phone.reaches("unsaved");
  const dispatch = phone.launch();
  await phone.reaches("unsaved");
  expect(await phone.recipes()).toEqual([]);

  phone.disk.before = () => {};
  dispatch({ type: "nudged" });
  await phone.reaches("saved");
  expect(backend.calls).toHaveLength(1);
  await expectOneWholeRecipe();
});

describe("an own-key write", () => {
  let model: ScriptedModel;
  beforeEach(async () => {
    model = await startScriptedModel();
    const openModel = async () => createChatClient({ baseUrl: model.url, model: "any", fetch });
    phone = createPhone(createOwnKeyClient({ openModel, newId: randomUUID }));
  });
  afterEach(() => model.close());

  test("that is killed starts over, for one file", async () => {
    phone.launch((job) => job?.progress.stage === "steps")(ordered("ownKey"));
    await phone.reaches("killed");
    phone.launch();
    await phone.reaches("saved");
    expect(model.requests).toHaveLength(2);
    await expectOneWholeRecipe();
  });

  test("that the network cuts off starts over, for one file", async () => {
    model.queue("write", { cutAfterLines: 12, lineDelayMs: 5 });
    phone.launch()(ordered("ownKey"));
    await phone.reaches("saved");
    expect(model.requests).toHaveLength(2);
    await expectOneWholeRecipe();
  });

  test("that the provider refuses is not tried again", async () => {
    model.queue("write", { status: 401 });
    phone.launch()(ordered("ownKey"));
    await phone.reaches("failed");
    expect(phone.history.at(-1).status.failure.message).toBe("Key rejected");
  });
});

test("a job stored by version 1 resumes", async () => {
  const { value } = JSON.parse(readFileSync(new URL("fixtures/job-v1.json", import.meta.url)));
  const backend = replaying();
  phone = createPhone(backend, value);
  phone.launch();
  await phone.reaches("saved");
  expect(backend.calls).toMatchObject([{ id: value.id, lastEventId: 5 }]);
  await expectOneWholeRecipe();
});
