import { zodResolver } from "@hookform/resolvers/zod";
import { itemsToUseSoon, type KitchenItem } from "@recipe-writer/core/inventory";
import { type SuggestRequest, suggestRequestSchema } from "@recipe-writer/core/protocol";
import { LIMITS } from "@recipe-writer/core/schemas";
import { Button, SwitchRow } from "@recipe-writer/ui";
import { Sparkles } from "@recipe-writer/ui/icons";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactElement, useDeferredValue, useRef, useState } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";
import type { z } from "zod";
import { AiNotice, useAiGate } from "../../ai";
import { RuleChips } from "../diets";
import { FormField } from "../form-field";
import { LastIdeasLink } from "../ideas/ideas-links";
import { KITCHEN_LIST_PROPS, type KitchenRow } from "../inventory/kitchen-rows";
import { useInventory } from "../inventory/use-inventory";
import { Page } from "../page";
import { ChecklistHeader, ChecklistRow } from "./checklist-parts";
import { OtherWays } from "./other-ways";
import { useAsk } from "./use-ask";
import { useChecklist } from "./use-checklist";
import { Wishes } from "./wishes";

const resolveRequest = zodResolver(suggestRequestSchema);

type WishRulesProps = {
  control: Control<z.input<typeof suggestRequestSchema>, unknown, SuggestRequest>;
  waived: string[];
  onChange(waived: string[]): void;
};

/** Apart from the screen, so that typing redraws only this. */
const WishRules = ({ control, ...props }: WishRulesProps): ReactElement => (
  <RuleChips text={useWatch({ control, name: "query" }) ?? ""} {...props} />
);

const namesOf = (items: KitchenItem[]): string[] => items.map(({ name }) => name);

export const NewRecipeScreen = (): ReactElement => {
  const { blocked } = useAiGate("suggest");
  const ask = useAsk();
  const [waivedRules, setWaivedRules] = useState<string[]>([]);
  const [usesKitchen, setUsesKitchen] = useState(false);
  // The switch answers first, and its rows follow.
  const showsRows = useDeferredValue(usesKitchen) && usesKitchen;
  const inventory = useInventory();
  const checklist = useChecklist(inventory);
  const list = useRef<FlashListRef<KitchenRow>>(null);
  const items = usesKitchen ? checklist.ticked : inventory;

  const { control, handleSubmit, clearErrors, getValues } = useForm({
    defaultValues: { query: "" },
    resolver: (({ query }, ...rest) =>
      resolveRequest(
        { query, inventory: usesKitchen ? namesOf(items) : [] },
        ...rest,
      )) satisfies typeof resolveRequest,
  });

  const askFor = (query: string): void => {
    if (blocked) return;
    Keyboard.dismiss();
    const useSoon = usesKitchen ? namesOf(itemsToUseSoon({ items }, Date.now())) : [];
    ask({ query, useInventory: usesKitchen, kitchen: namesOf(items), useSoon, waivedRules });
    router.navigate("/suggestions");
  };

  const suggest = (): Promise<void> =>
    handleSubmit(
      ({ query }) => askFor(query),
      () => list.current?.scrollToTop(),
    )();

  // What was typed stays part of it, since it may hold an allergy.
  const wishFor = (wish: string): void => {
    clearErrors();
    const query = [getValues("query")?.trim(), wish].filter(Boolean).join("; ");
    askFor(query.slice(0, LIMITS.requestChars));
  };

  const form = (
    <View className="gap-3 pt-1">
      {/* Suggestions are of little use once no more recipes can be written, so say so early. */}
      <AiNotice feature={blocked ? "suggest" : "write"} />
      <LastIdeasLink />
      <FormField
        control={control}
        name="query"
        label={usesKitchen ? "Dish (optional)" : "Dish"}
        placeholder="Pad thai, or something with leeks"
        enterKeyHint="go"
        maxLength={LIMITS.requestChars}
        onSubmitEditing={suggest}
      />
      <WishRules control={control} waived={waivedRules} onChange={setWaivedRules} />
      <Wishes disabled={Boolean(blocked)} onWish={wishFor} />
      <SwitchRow
        label="Use my kitchen"
        hint="Build dishes around what you have"
        checked={usesKitchen}
        onChange={(checked) => {
          setUsesKitchen(checked);
          clearErrors();
        }}
      />
      {usesKitchen && <ChecklistHeader checklist={checklist} />}
    </View>
  );

  return (
    <Page
      title="New recipe"
      scroll={false}
      footer={
        <Button label="Suggest" icon={Sparkles} disabled={Boolean(blocked)} onPress={suggest} />
      }
    >
      <FlashList
        ref={list}
        {...KITCHEN_LIST_PROPS}
        data={showsRows ? checklist.rows : []}
        renderItem={({ item: row }) => (
          <ChecklistRow
            row={row}
            checked={!checklist.unticked.has(row.id)}
            onTick={checklist.tick}
          />
        )}
        ListHeaderComponent={form}
        ListFooterComponent={showsRows === usesKitchen ? OtherWays : undefined}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      />
    </Page>
  );
};
