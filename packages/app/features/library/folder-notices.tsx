import { Button, Dialog, Notice, Text } from "@recipe-writer/ui";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { refreshLibrary } from "../../library";
import type { SkippedFile } from "../../library/catalog";
import type { LibraryState } from "../../library/survey";

const UNREACHABLE = {
  cloud: {
    title: "Your cloud drive isn't available",
    detail: "Its recipes will be back when it is. Until then, new ones are saved on this device.",
  },
  device: { title: "Couldn't open the recipe folder on this device" },
};

const MOST_LISTED = 50;

const SkippedFiles = ({ files }: { files: SkippedFile[] }): ReactElement | null => {
  const [view, setView] = useState<"notice" | "list" | "dismissed">("notice");
  if (view === "dismissed") return null;
  const title = files.length === 1 ? "1 file was skipped" : `${files.length} files were skipped`;

  return (
    <Notice tone="warning" title={title}>
      <Button label="See why" size="small" variant="outline" onPress={() => setView("list")} />
      <Button label="Dismiss" size="small" variant="outline" onPress={() => setView("dismissed")} />
      <Dialog
        title={title}
        detail="Skipped files are never changed or deleted."
        open={view === "list"}
        onClose={() => setView("notice")}
      >
        {files.slice(0, MOST_LISTED).map(({ place, name, problem }) => (
          <View key={place + name}>
            <Text variant="label">{name}</Text>
            <Text variant="small" tone="muted">
              {problem}
            </Text>
          </View>
        ))}
      </Dialog>
    </Notice>
  );
};

export const FolderNotices = ({ library }: { library: LibraryState }): ReactElement => (
  <>
    {library.unreachable.map((place) => (
      <Notice key={place} tone="warning" {...UNREACHABLE[place]}>
        <Button label="Try again" size="small" variant="outline" onPress={refreshLibrary} />
      </Notice>
    ))}
    {library.skipped.length > 0 && (
      <SkippedFiles key={library.skipped.length} files={library.skipped} />
    )}
  </>
);
