import {
  addEntries,
  type Entry,
  type Kitchen,
  type KitchenList,
  runOut,
  type Stamp,
  takeBack,
} from "@recipe-writer/core/inventory";
import { formatAmount } from "@recipe-writer/core/units";
import { Button, CheckRow, Notice, showToast, Text } from "@recipe-writer/ui";
import { FlashList } from "@shopify/flash-list";
import { Redirect } from "expo-router";
import { atom, useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { goBack, Page } from "../page";
import { changeKitchen, storeChange } from "./kitchen-atom";
import {
  isItem,
  type ReviewHeading,
  type ReviewItem,
  reviewRows,
  startsTicked,
} from "./paste-review-rows";

type Pasted = { list: KitchenList; onAdded: () => void };

/** The list that the Kitchen's field last sent for review. */
export const pastedListAtom = atom<Pasted | undefined>(undefined);

const items = (count: number): string => `${count} ${count === 1 ? "item" : "items"}`;

/** What is lacking runs out if the kitchen has it. A list to buy from adds nothing new. */
const runningOut = (kitchen: Kitchen, lacking: Entry[], stamp: Stamp): Entry[] => {
  const entries = lacking.map(runOut);
  const { additions } = addEntries(kitchen, entries, "typed", stamp);
  const held = new Set(kitchen.items.map(({ id }) => id));
  return entries.filter((_, at) => held.has(additions[at]?.after.id ?? ""));
};

const addReviewed = (ticked: Entry[], lacking: Entry[]): void => {
  const { additions } = storeChange((kitchen, stamp) =>
    addEntries(kitchen, [...runningOut(kitchen, lacking, stamp), ...ticked], "typed", stamp),
  );
  const gone = additions.length - ticked.length;
  const said = [
    ticked.length > 0 && `Added ${items(ticked.length)}`,
    gone > 0 && `Marked ${items(gone)} as run out`,
  ];
  if (additions.length === 0) showToast("Your kitchen has none of those, so nothing changed");
  else {
    showToast(said.filter(Boolean).join(". "), {
      label: "Undo",
      onPress: () => changeKitchen((kitchen) => takeBack(kitchen, additions)),
    });
  }
};

const Heading = ({ title, detail }: ReviewHeading): ReactElement => (
  <View className="gap-1 px-4 pt-4 pb-1">
    <Text variant="heading">{title}</Text>
    {detail ? (
      <Text variant="small" tone="muted">
        {detail}
      </Text>
    ) : null}
  </View>
);

type RowProps = { item: ReviewItem; ticked: boolean; onToggle: (item: ReviewItem) => void };

const Row = ({ item, ticked, onToggle }: RowProps): ReactElement => {
  const { name, note } = item.entry;
  const amount = formatAmount(item.entry);
  return (
    <CheckRow
      label={[name, amount, note].filter(Boolean).join(", ")}
      checked={ticked}
      onChange={() => onToggle(item)}
      className="px-4"
    >
      <View className="flex-row items-baseline gap-3">
        <Text tone={ticked ? "default" : "muted"} numberOfLines={3} className="flex-1">
          {name}
        </Text>
        {amount ? <Text tone="muted">{amount}</Text> : null}
      </View>
      {note ? (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      ) : null}
    </CheckRow>
  );
};

const Review = ({ list, onAdded }: Pasted): ReactElement => {
  const [rows] = useState(() => reviewRows(list));
  const all = rows.filter(isItem);
  const [ticked, setTicked] = useState(() => new Set(all.filter(startsTicked)));
  const [error, setError] = useState<string>();
  const lacking = all.filter((item) => item.standing === "lacking" && !ticked.has(item));

  const toggle = (item: ReviewItem): void =>
    setTicked((before) => {
      const after = new Set(before);
      if (!after.delete(item)) after.add(item);
      return after;
    });

  const add = (): void => {
    try {
      addReviewed(
        all.filter((item) => ticked.has(item)).map(({ entry }) => entry),
        lacking.map(({ entry }) => entry),
      );
      onAdded();
      goBack();
    } catch (failure) {
      setError((failure as Error).message);
    }
  };

  return (
    <Page
      title="Check your list"
      scroll={false}
      footer={
        <>
          {error ? <Notice tone="danger" title={error} /> : null}
          <View className="flex-row flex-wrap gap-2">
            <Button label="Edit text" variant="outline" onPress={goBack} />
            <Button
              label={
                ticked.size === 0 && lacking.length > 0
                  ? "Mark as run out"
                  : `Add ${items(ticked.size)}`
              }
              className="grow"
              disabled={ticked.size + lacking.length === 0}
              onPress={add}
            />
          </View>
        </>
      }
    >
      <FlashList
        data={rows}
        extraData={ticked}
        getItemType={(row) => (isItem(row) ? "item" : "heading")}
        renderItem={({ item: row }) =>
          isItem(row) ? (
            <Row item={row} ticked={ticked.has(row)} onToggle={toggle} />
          ) : (
            <Heading {...row} />
          )
        }
      />
    </Page>
  );
};

export const PasteReviewScreen = (): ReactElement => {
  const pasted = useAtomValue(pastedListAtom);
  // After a reload, there is nothing left to review.
  return pasted ? <Review {...pasted} /> : <Redirect href="/kitchen" />;
};
