import type { Recipe } from "@recipe-writer/core/schemas";
import {
  formatDay,
  type HistoryEntry,
  historyOf,
  type KnownCooking,
  putBackCookings,
  VERDICT_WORDS,
} from "@recipe-writer/core/tested";
import { Button, Card, Icon, IconButton, Text } from "@recipe-writer/ui";
import { ChevronDown, ChevronUp, Pencil, Plus } from "@recipe-writer/ui/icons";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { CookingNote } from "./cooking-note";
import { type Look, lookOfCooking } from "./looks";
import { VerdictChoice } from "./verdict-choice";

const PAGE = 20;

type EntryProps = Look & {
  title: string;
  detail?: string;
  at: string;
  control?: ReactNode;
  children?: ReactNode;
};

const Entry = ({ icon, tone, title, detail, at, control, children }: EntryProps): ReactElement => (
  <View role="listitem" className="gap-2">
    <View className="flex-row gap-3">
      <View className="pt-0.5">
        <Icon as={icon} tone={tone} />
      </View>
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
        <Text variant="small" tone="muted">
          {formatDay(at)}
        </Text>
      </View>
      {control}
    </View>
    {children}
  </View>
);

type CookedProps = {
  recipeId: string;
  cooking: KnownCooking;
  startsOpen: boolean;
  isWriting: boolean;
  onWriting: (isWriting: boolean) => void;
};

const Cooked = ({ startsOpen, ...props }: CookedProps): ReactElement => {
  const [isOpen, setOpen] = useState(startsOpen);
  const { at, servings, verdict, note } = props.cooking;

  return (
    <Entry
      {...lookOfCooking(props.cooking)}
      title={`${verdict ? `${VERDICT_WORDS[verdict]} · ` : ""}Cooked for ${servings}`}
      detail={note && !isOpen ? `“${note}”` : undefined}
      at={at}
      control={
        <IconButton
          label={`Verdict and note of ${formatDay(at)}`}
          aria-expanded={isOpen}
          icon={isOpen ? ChevronUp : ChevronDown}
          disabled={props.isWriting}
          onPress={() => setOpen(!isOpen)}
        />
      }
    >
      {isOpen && (
        <>
          <VerdictChoice recipeId={props.recipeId} cooking={props.cooking} />
          <CookingNote {...props} />
        </>
      )}
    </Entry>
  );
};

export const HistoryList = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const [shown, setShown] = useState(PAGE);
  // A cooking whose note is open stays listed, even if it is removed meanwhile.
  const [beingNoted, setBeingNoted] = useState<KnownCooking[]>([]);
  const entries = historyOf(putBackCookings(recipe, beingNoted)).reverse();
  const latest = entries.find(({ kind }) => kind === "cooked");

  const draw = (entry: HistoryEntry): ReactElement => {
    if (entry.kind === "created")
      return <Entry key="created" icon={Plus} tone="muted" title="Added" at={entry.at} />;
    if (entry.kind === "revised") {
      const { number, request, summary, at } = entry;
      return (
        <Entry key={number} icon={Pencil} tone="muted" title={request} detail={summary} at={at} />
      );
    }
    const { cooking } = entry;
    const others = beingNoted.filter(({ id }) => id !== cooking.id);
    return (
      <Cooked
        key={cooking.id}
        recipeId={recipe.id}
        cooking={cooking}
        startsOpen={entry === latest}
        isWriting={others.length < beingNoted.length}
        onWriting={(isWriting) => setBeingNoted(isWriting ? [...others, cooking] : others)}
      />
    );
  };

  return (
    <>
      <Card role="list" aria-label="History, newest first" className="gap-4 p-3">
        {entries.slice(0, shown).map(draw)}
      </Card>
      {entries.length > shown && (
        <Button label="Show earlier" variant="outline" onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
};
