import { expect, test } from "@jest/globals";
import { phone, setOnline } from "../testing/phone";
import { settle } from "../testing/settle";

test("is offline only with no network at all", async () => {
  const { act, renderHook } = require("@testing-library/react-native/pure");
  phone.networkType = "UNKNOWN";
  const { result } = await renderHook(require(".").useOnline);
  await act(settle);
  expect(result.current).toBe(true);

  await act(async () => setOnline(false));
  expect(result.current).toBe(false);
});
