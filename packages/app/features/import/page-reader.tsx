import { Failure, toFailure } from "@recipe-writer/core/protocol";
import { Button, Card, Notice, SkeletonLine, Text } from "@recipe-writer/ui";
import { FileText } from "@recipe-writer/ui/icons";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { fetchPageText } from "../../ai";
import { useOnline } from "../../device/connection";
import { type ImportDraft, readDraft } from "./draft";
import { DraftReview } from "./draft-review";
import { ImportPage, OfflineNotice } from "./parts";

const SKELETON_WIDTHS = ["w-2/3", "w-1/2", "w-3/4", "w-2/5", "w-full"];

const readPage = async (
  url: string,
  signal: AbortSignal,
): Promise<{ text: string; draft: ImportDraft }> => {
  const text = await fetchPageText(url, signal);
  const { draft } = readDraft(text, randomUUID);
  if (!draft) throw new Failure("unreadable_page");
  return { text, draft };
};

type PageReaderProps = {
  url: string;
  onEdit: (text: string) => void;
  onPaste: () => void;
  onChangeAddress: () => void;
};

export const PageReader = ({
  url,
  onEdit,
  onPaste,
  onChangeAddress,
}: PageReaderProps): ReactElement => {
  const online = useOnline();
  const page = useQuery({
    queryKey: ["import", url],
    queryFn: ({ signal }) => readPage(url, signal),
    enabled: online,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });

  if (page.data) {
    const { text, draft } = page.data;
    return <DraftReview draft={draft} sourceUrl={url} onEdit={() => onEdit(text)} />;
  }

  const address = (
    <Text variant="small" tone="muted" numberOfLines={2}>
      {url}
    </Text>
  );
  if (online && (page.isFetching || !page.error)) {
    return (
      <ImportPage>
        <Text role="status" variant="label">
          Reading the page…
        </Text>
        {address}
        <Card>
          {SKELETON_WIDTHS.map((width) => (
            <SkeletonLine key={width} className={width} />
          ))}
        </Card>
      </ImportPage>
    );
  }

  return (
    <ImportPage footer={<Button label="Paste text instead" icon={FileText} onPress={onPaste} />}>
      {online ? <Notice tone="danger" title={toFailure(page.error).message} /> : <OfflineNotice />}
      {address}
      <Button label="Retry" variant="outline" disabled={!online} onPress={() => page.refetch()} />
      <Button label="Change address" variant="ghost" onPress={onChangeAddress} />
    </ImportPage>
  );
};
