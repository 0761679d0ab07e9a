import { Button, Notice, Text } from "@recipe-writer/ui";
import { Dices, Sparkles } from "@recipe-writer/ui/icons";
import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactElement, useRef } from "react";
import { AccessibilityInfo, ScrollView, type ScrollViewInstance, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { AiNotice, useAiGate } from "../../ai";
import { haptics } from "../../device/haptics";
import { Page } from "../page";
import { WritingBanner } from "../writing/writing-banner";
import { SuggestionCard, SuggestionSkeletons } from "./suggestion-card";
import { useDecide } from "./use-decide";
import { type Brief, briefAtom, useSuggestions } from "./use-suggestions";
import { useWriteSuggestion } from "./use-write-suggestion";

/** How much of the card above stays in view when scrolling to the pick. */
const SCROLL_MARGIN = 96;

const describeBrief = ({ query, useInventory, kitchen }: Brief): string => {
  const parts = [
    query && `for “${query}”`,
    useInventory && kitchen.length > 0 && "from your kitchen",
  ];
  return `Ideas ${parts.filter(Boolean).join(", ")}`;
};

const Suggestions = ({ brief }: { brief: Brief }): ReactElement => {
  const { isAsking, error, ask } = useSuggestions(brief);
  const cards = isAsking ? undefined : brief.items;
  const cannotSuggest = useAiGate("suggest").blocked;
  const cannotWrite = useAiGate("write").blocked;
  const write = useWriteSuggestion(brief);

  const scroller = useRef<ScrollViewInstance>(null);
  const cardTops = useRef<number[]>([]);
  const animated = !useReducedMotion();
  const { spotlight, picked, decide, clear } = useDecide((index) => {
    haptics.tick();
    AccessibilityInfo.announceForAccessibility(`Picked ${cards?.[index]?.title}`);
    const y = Math.max(0, (cardTops.current[index] ?? 0) - SCROLL_MARGIN);
    scroller.current?.scrollTo({ y, animated });
  });
  const pick = picked === undefined ? undefined : cards?.[picked];

  const regenerate = (): void => {
    clear();
    ask();
  };

  const footer = (
    <>
      {pick && <Button label="Write this one" icon={Sparkles} onPress={() => write(pick)} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Regenerate"
          variant="outline"
          className="grow px-3"
          disabled={isAsking || Boolean(cannotSuggest)}
          onPress={regenerate}
        />
        <Button
          label="Decide for me"
          icon={Dices}
          variant={pick ? "outline" : "primary"}
          className="grow px-3"
          disabled={!cards}
          onPress={decide}
        />
      </View>
    </>
  );

  return (
    <Page title="Suggestions" scroll={false} footer={footer}>
      <ScrollView ref={scroller} tabIndex={0} contentContainerClassName="gap-3 px-4 pt-1 pb-6">
        <WritingBanner />
        <AiNotice feature={cannotWrite ? "write" : "suggest"} />
        {error && !cannotSuggest && (
          <Notice tone="danger" title={error.message}>
            <Button label="Retry" variant="outline" size="small" onPress={regenerate} />
          </Notice>
        )}
        <Text tone="muted" numberOfLines={2}>
          {describeBrief(brief)}
        </Text>
        {isAsking && <SuggestionSkeletons />}
        {cards?.map((suggestion, index) => (
          <SuggestionCard
            key={suggestion.title}
            suggestion={suggestion}
            index={index}
            spotlight={spotlight}
            isPicked={index === picked}
            onPress={() => write(suggestion)}
            onLayout={({ nativeEvent }) => {
              cardTops.current[index] = nativeEvent.layout.y;
            }}
          />
        ))}
      </ScrollView>
    </Page>
  );
};

/** The cards live in memory only, so after a reload the cook starts from New recipe. */
export const SuggestionsScreen = (): ReactElement => {
  const brief = useAtomValue(briefAtom);
  return brief ? <Suggestions brief={brief} /> : <Redirect href="/new" />;
};
