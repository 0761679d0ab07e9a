import { randomUUID } from "node:crypto";
import { buildBody, sortText } from "..";

export const bodyFrom = (text: string) => buildBody(sortText(text), { title: "Dish" }, randomUUID);
