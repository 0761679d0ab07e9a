import { z } from "zod";
import { appBackend } from "./app-backend";
import { callBackend, expectShape } from "./backend";

const pageSchema = z.object({ text: z.string() });

/** Has the backend download a web page. Rejects with a `Failure`. */
export const fetchPageText = async (url: string, signal?: AbortSignal): Promise<string> => {
  const reply = await callBackend(appBackend, { url: "/import", params: { url }, signal });
  return expectShape(pageSchema, reply.data, "unreadable_page").text;
};
