import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { match } from "ts-pattern";
import { AddressForm } from "./address-form";
import { type Draft, readDraft } from "./draft";
import { DraftReview } from "./draft-review";
import { PageReader } from "./page-reader";
import { PasteForm } from "./paste-form";
import { pastedTextAtom } from "./pasted-text";

/** `url` is the page that the cook came for, even once they have turned to pasting its text. */
type Stage = { url?: string } & (
  | { at: "address" }
  | { at: "page"; url: string }
  | { at: "paste"; text: string; problem?: string }
  | { at: "review"; text: string; draft: Draft }
);

const sort = (text: string, url?: string): Stage => {
  const { draft, problem } = readDraft(text, randomUUID);
  return draft ? { at: "review", url, text, draft } : { at: "paste", url, text, problem };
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

  return match(stage)
    .with({ at: "address" }, () => (
      <AddressForm
        url={url ?? ""}
        onRead={(address) => setStage({ at: "page", url: address })}
        onPaste={() => setStage({ at: "paste", text: keptText })}
      />
    ))
    .with({ at: "page" }, (page) => (
      <PageReader
        url={page.url}
        onEdit={edit}
        onPaste={() => edit(keptText)}
        onChangeAddress={() => setStage({ at: "address", url })}
      />
    ))
    .with({ at: "paste" }, ({ text, problem }) => (
      <PasteForm
        text={text}
        problem={problem}
        onChange={(typed) => {
          keepText(typed);
          edit(typed);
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
