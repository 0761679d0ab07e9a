import {
  ageText,
  itemText,
  type KitchenItem,
  markNeeded,
  markStillGood,
} from "@recipe-writer/core/inventory";
import { Button, CheckRow, Dialog, Text } from "@recipe-writer/ui";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { changeWithUndo } from "./kitchen-atom";

/** As many as a cook will check in one look into the fridge. The rest follow. */
const MOST_AT_ONCE = 30;

type ReviewProps = { items: KitchenItem[]; now: number; onClose: () => void };

const Review = ({ items, now, onClose }: ReviewProps): ReactElement => {
  const [kept, setKept] = useState<string[]>([]);
  const gone = items.map(({ id }) => id).filter((id) => !kept.includes(id));
  const save = (): void => {
    const message = gone.length > 0 ? `Marked ${gone.length} as run out` : "Kept them all";
    const isStored = changeWithUndo(message, (kitchen, stamp) =>
      markNeeded(markStillGood(kitchen, kept, stamp.now), gone, true),
    );
    if (isStored) onClose();
  };
  return (
    <>
      <View>
        {items.map((item) => (
          <CheckRow
            key={item.id}
            label={`${itemText(item)}, ${ageText(item, now)}`}
            checked={kept.includes(item.id)}
            onChange={(checked) =>
              setKept(checked ? [...kept, item.id] : kept.filter((id) => id !== item.id))
            }
          >
            <Text>{itemText(item)}</Text>
            <Text variant="small" tone="muted">
              {ageText(item, now)}
            </Text>
          </CheckRow>
        ))}
      </View>
      <Button label={`Keep ${kept.length}, mark ${gone.length} run out`} onPress={save} />
    </>
  );
};

/** The perishables that are older than they keep, to be gone through together. */
export const OldItems = ({ items, now }: Omit<ReviewProps, "onClose">): ReactElement | null => {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  if (items.length === 0) return null;
  return (
    <View className="mx-4 my-1 flex-row flex-wrap items-center justify-end rounded-lg bg-warning pl-3">
      <Text variant="small" tone="warning" className="grow basis-32 py-1 font-semibold">
        {items.length === 1
          ? "1 thing may be past its best"
          : `${items.length} things may be past their best`}
      </Text>
      <Button label="Review" variant="ghost" size="small" onPress={() => setOpen(true)} />
      <Dialog
        title="Still have these?"
        detail="Tick what is still good."
        open={isOpen}
        onClose={close}
      >
        <Review items={items.slice(0, MOST_AT_ONCE)} now={now} onClose={close} />
      </Dialog>
    </View>
  );
};
