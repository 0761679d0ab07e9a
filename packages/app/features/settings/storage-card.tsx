import { Button, Card, Notice, Segments, Spinner, Text } from "@recipe-writer/ui";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { switchStorage, useLibrary } from "../../library";
import { OpenFileButton } from "../share/open-file-button";

const PLACES = [
  { value: "device", label: "Device" },
  { value: "cloud", label: "Cloud drive" },
] as const;

export const StorageCard = (): ReactElement => {
  const { storage } = useAtomValue(settingsAtom);
  const { unreachable } = useLibrary();
  const move = useMutation({ mutationFn: switchStorage });

  return (
    <Card>
      <Text variant="heading">Storage location</Text>
      <Segments
        label="Storage location"
        options={PLACES}
        value={storage}
        onChange={(place) => place !== storage && !move.isPending && move.mutate(place)}
      />
      {move.isPending ? (
        <View className="flex-row items-center gap-2">
          <Spinner label="Moving your recipes" />
          <Text variant="small" tone="muted">
            Moving your recipes…
          </Text>
        </View>
      ) : (
        <Text variant="small" tone="muted">
          {storage === "device"
            ? "Each recipe is one file. Switching moves them all to your cloud drive."
            : "Each recipe is one file. Switching copies them here, and your cloud drive keeps its own."}
        </Text>
      )}
      {move.isError && (
        <Notice tone="danger" title="Storage wasn't changed" detail={move.error.message} />
      )}
      {storage === "cloud" && unreachable.includes("cloud") && (
        <Notice
          tone="warning"
          title="Your cloud drive isn't available"
          detail="Until it's back, recipes are saved on this device."
        >
          <Button
            label="Reconnect"
            variant="outline"
            size="small"
            disabled={move.isPending}
            onPress={() => move.mutate("cloud")}
          />
        </Notice>
      )}
      <OpenFileButton />
    </Card>
  );
};
