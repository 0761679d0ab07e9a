import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { match } from "ts-pattern";
import { AddressForm } from "./address-form";
import { type ImportDraft, readDraft } from "./draft";
import { DraftReview } from "./draft-review";
import { PageReader } from "./page-reader";
import { PasteForm } from "./paste-form";
import { pastedTextAtom } from "./pasted-text";

/** `url` stays with a page's own text while it is edited. Pasted text may be from anywhere, and has none. */
type Stage = { url?: string } & (
  | { at: "address" }
  | { at: "page"; url: string }
  | { at: "paste"; text: string; problem?: string }
  | { at: "review"; text: string; draft: ImportDraft }
);

const sort = (text: string, url?: string): Stage => {
  const { draft, problem } = readDraft(text, randomUUID);
  return draft ? { at: "review", url, text, draft } : { at: "paste", url, text, problem };
};

/** Whether an edit kept any of the text, and did not paste something else over it. */
const sharesLine = (before: string, after: string): boolean => {
  const lines = new Set(before.split("\n").filter((line) => line.length > 12));
  return after.split("\n").some((line) => lines.has(line));
};

const firstStage = ({ url, text }: Record<string, unknown>): Stage => {
  if (typeof url === "string" && url) return { at: "page", url };
  return typeof text === "string" && text ? sort(text) : { at: "address" };
};

export const ImportScreen = (): ReactElement => {
  const shared = useLocalSearchParams();
  const [stage, setStage] = useState(() => firstStage(shared));
  const [keptText, keepText] = useAtom(pastedTextAtom);
  const { url } = stage;
  const edit = (text: string): void => setStage({ at: "paste", url, text });
  const paste = (): void => setStage({ at: "paste", text: keptText });

  return match(stage)
    .with({ at: "address" }, () => (
      <AddressForm
        url={url ?? ""}
        onRead={(address) => setStage({ at: "page", url: address })}
        onPaste={paste}
      />
    ))
    .with({ at: "page" }, (page) => (
      <PageReader
        url={page.url}
        onEdit={edit}
        onPaste={paste}
        onChangeAddress={() => setStage({ at: "address", url })}
      />
    ))
    .with({ at: "paste" }, ({ text, problem }) => (
      <PasteForm
        text={text}
        problem={problem}
        onChange={(typed) => {
          keepText(typed);
          setStage({ at: "paste", text: typed, url: sharesLine(text, typed) ? url : undefined });
        }}
        onSort={() => setStage(sort(text, url))}
      />
    ))
    .with({ at: "review" }, ({ text, draft }) => (
      <DraftReview
        draft={draft}
        sourceUrl={url}
        onEdit={() => edit(text)}
        onSaved={() => keepText("")}
      />
    ))
    .exhaustive();
};
