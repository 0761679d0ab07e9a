import { Button, Icon, IconButton, Text } from "@recipe-writer/ui";
import { History, X } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { describeBrief } from "./brief";
import { ideasAtom, tellIdeas } from "./current-ideas";
import { allIdeas } from "./reduce-ideas";

const openIdeas = (): void => router.navigate("/suggestions");

/** The way back to the last cards, if there are any. In the Library it can be closed. */
export const LastIdeasLink = ({ closes = false }: { closes?: boolean }): ReactElement | null => {
  const ideas = useAtomValue(ideasAtom);
  const [newest] = ideas ? allIdeas(ideas) : [];
  if (!newest || (closes && ideas?.isDismissed)) return null;

  return (
    <View className="flex-row items-center rounded-lg bg-accent">
      <Pressable
        role="button"
        className="min-h-11 flex-1 flex-row items-center gap-2 px-3 active:opacity-70"
        onPress={openIdeas}
      >
        <Icon as={History} tone="accent" size={18} />
        <Text variant="label" tone="accent" numberOfLines={1} className="flex-1 text-sm">
          Last ideas {describeBrief(newest.brief)}
        </Text>
      </Pressable>
      {closes && (
        <IconButton
          label="Hide the last ideas"
          icon={X}
          tone="accent"
          onPress={() => tellIdeas({ type: "dismissed" })}
        />
      )}
    </View>
  );
};

/** On a recipe that was written from one of the last cards: the way to the others. */
export const OtherIdeasButton = ({ recipeId }: { recipeId: string }): ReactElement | null => {
  const ideas = useAtomValue(ideasAtom);
  if (!ideas || !allIdeas(ideas).some((idea) => idea.recipeId === recipeId)) return null;
  return (
    <Button label="Other ideas" icon={History} variant="ghost" size="small" onPress={openIdeas} />
  );
};
