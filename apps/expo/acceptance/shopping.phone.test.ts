import { expect, test } from "@jest/globals";
import { kill, launch } from "./testing/app";
import { openRice } from "./testing/errands";

test("a killed app's kitchen and shopping list come back, and a tick can still be undone", async () => {
  const before = await openRice();
  await before.tap(/^To buy/, "tab");
  await before.tap("Add to shopping list");
  await before.tap("On your shopping list");
  await before.type("Add to the shopping list", "bin bags");
  await before.tap("Add");
  await before.tap(/200 g rice/, "checkbox");
  await before.tap(/1 onion/, "checkbox");
  await kill();

  const app = await launch();
  await app.tap("Shopping list");
  const row = (name: RegExp, checked: boolean) =>
    app.screen.findByRole("checkbox", { name, checked });
  await row(/200 g rice/, true);
  await row(/bin bags/, false);
  await app.tap(/1 onion/, "checkbox");
  await row(/1 onion/, false);

  await app.tap("Open your kitchen");
  await app.button("Edit rice (200 g)");
  expect(app.screen.queryByRole("button", { name: /^Edit onion/ })).toBeNull();
});
