import { expect, test } from "@jest/globals";
import { STAND_IN_PNG } from "../testing/native-modules";
import { phone } from "../testing/phone";

test("hands the share sheet each kind of file under its own name, again and again", async () => {
  const { sharing } = require(".");
  for (const text of ["a first, longer version", "a second"]) {
    await sharing.file({ name: "crème.recipe", text });
    await sharing.pdf({ name: "crème.pdf", html: text });
    await sharing.image({ name: "crème.png", view: 1 });
  }
  expect(phone.shareSheet.slice(3)).toEqual([
    { name: "crème.recipe", text: "a second", mimeType: "application/octet-stream" },
    { name: "crème.pdf", text: "a second", mimeType: "application/pdf" },
    { name: "crème.png", text: STAND_IN_PNG, mimeType: "image/png" },
  ]);
});
