import type { FailureCode } from "@recipe-writer/core/protocol";
import { Button, Text } from "@recipe-writer/ui";
import { Dices, Sparkles } from "@recipe-writer/ui/icons";
import { Redirect, router } from "expo-router";
import { useAtomValue } from "jotai";
import { Fragment, type ReactElement, useEffect, useRef } from "react";
import { AccessibilityInfo, ScrollView, type ScrollViewInstance, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { AiNotice, useAiClient, useAiGate } from "../../ai";
import { FailureNotice } from "../../ai/notice";
import { useIsSlow } from "../../ai/use-is-slow";
import { haptics } from "../../device/haptics";
import { describeBrief } from "../ideas/brief";
import { ideasAtom, stopAsking } from "../ideas/current-ideas";
import type { Ideas } from "../ideas/reduce-ideas";
import { Page } from "../page";
import { WritingBanner } from "../writing/writing-banner";
import { SuggestionCard, SuggestionSkeletons } from "./suggestion-card";
import { useAsk } from "./use-ask";
import { useDecide } from "./use-decide";
import { useShownIdeas } from "./use-shown-ideas";
import { useTakeIdea } from "./use-take-idea";

/** How much of the card above stays in view when scrolling to the pick. */
const SCROLL_MARGIN = 96;

/** Asking the same again would get the same answer. */
const NEEDS_OTHER_WORDS: FailureCode[] = ["ruled_out", "not_food"];

const WayOn = ({ code, onRetry }: { code: FailureCode; onRetry(): void }): ReactElement => {
  const reword = NEEDS_OTHER_WORDS.includes(code);
  return (
    <Button
      label={reword ? "Ask for something else" : "Retry"}
      variant="outline"
      size="small"
      onPress={reword ? () => router.dismissTo("/new") : onRetry}
    />
  );
};

const Suggestions = ({ ideas }: { ideas: Ideas }): ReactElement => {
  const { brief, fresh, isAsking, failure } = ideas;
  const shown = useShownIdeas(ideas);
  const cannotSuggest = useAiGate("suggest").blocked;
  const cannotWrite = useAiGate("write").blocked;
  const isCounted = useAiClient().source === "server";
  const isSlow = useIsSlow(isAsking ? String(fresh.length) : undefined);
  const ask = useAsk();
  const take = useTakeIdea();
  useEffect(() => stopAsking, []);

  const scroller = useRef<ScrollViewInstance>(null);
  const cardTops = useRef<number[]>([]);
  const animated = !useReducedMotion();
  const { spotlight, picked, decide, clear } = useDecide(shown.length, (index) => {
    haptics.tick();
    AccessibilityInfo.announceForAccessibility(`Picked ${shown[index]?.idea.card.title}`);
    const y = Math.max(0, (cardTops.current[index] ?? 0) - SCROLL_MARGIN);
    scroller.current?.scrollTo({ y, animated });
  });
  const pick = picked === undefined ? undefined : shown[picked]?.idea;

  const regenerate = (): void => {
    clear();
    scroller.current?.scrollTo({ y: 0, animated: false });
    ask(brief);
  };

  const footer = (
    <>
      {pick && (
        <Button
          label={pick.recipeId ? "Open this one" : "Write this one"}
          icon={Sparkles}
          onPress={() => take(pick)}
        />
      )}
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
          disabled={isAsking || shown.length === 0}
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
        {failure && !cannotSuggest && (
          <FailureNotice failure={failure} isCounted={isCounted}>
            <WayOn code={failure.code} onRetry={regenerate} />
          </FailureNotice>
        )}
        {(isAsking || fresh.length > 0) && (
          <Text tone="muted" numberOfLines={2}>
            Ideas {describeBrief(brief)}
          </Text>
        )}
        {shown.map(({ idea, foods, opensEarlier }, index) => (
          <Fragment key={idea.card.title}>
            {opensEarlier && (
              <Text tone="muted" numberOfLines={2}>
                Earlier ideas {describeBrief(idea.brief)}
              </Text>
            )}
            <SuggestionCard
              idea={idea}
              foods={foods}
              index={index}
              count={shown.length}
              spotlight={spotlight}
              isPicked={index === picked}
              onPress={() => take(idea)}
              onLayout={({ nativeEvent }) => {
                cardTops.current[index] = nativeEvent.layout.y;
              }}
            />
          </Fragment>
        ))}
        {isSlow && (
          <Text role="status" variant="small" tone="muted">
            The model is slow, but still at work.
            {fresh.length > 0 && " Any card can be tapped now."}
          </Text>
        )}
        {isAsking && <SuggestionSkeletons arrived={fresh.length} />}
      </ScrollView>
    </Page>
  );
};

/** The cards live in memory only, so after a reload the cook starts from New recipe. */
export const SuggestionsScreen = (): ReactElement => {
  const ideas = useAtomValue(ideasAtom);
  return ideas ? <Suggestions ideas={ideas} /> : <Redirect href="/new" />;
};
