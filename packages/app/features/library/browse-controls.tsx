import { IconButton, SearchField, Segments, ToggleChip } from "@recipe-writer/ui";
import { ArrowUpDown, BadgeCheck, CookingPot, ThumbsUp } from "@recipe-writer/ui/icons";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import type { Browsing, Filter } from "./browsing";

const FILTERS = [
  { filter: "canCook", label: "Can cook now", icon: CookingPot },
  { filter: "worked", label: "Worked", icon: ThumbsUp },
  { filter: "tested", label: "Tested", icon: BadgeCheck },
] as const;

/** On a narrower phone the chips share one row only without their icons. */
const ICONS_WIDTH = 360;

const ORDERS = [
  { value: "newest", label: "Newest" },
  { value: "fewestToBuy", label: "Fewest to buy" },
  { value: "lastCooked", label: "Last cooked" },
] as const;

type Controls<Part extends keyof Browsing> = Pick<Browsing, Part> & {
  onChange: (change: Partial<Browsing>) => void;
};

export const SearchAndSort = ({
  query,
  order,
  onChange,
}: Controls<"query" | "order">): ReactElement => {
  const [isSorting, setSorting] = useState(false);
  return (
    <View className="gap-2 px-4 pb-2">
      <SearchField
        label="Search recipes"
        placeholder="Dish, ingredient or note"
        value={query}
        onChangeText={(typed) => onChange({ query: typed })}
        trailing={
          <IconButton
            label="Sort"
            aria-expanded={isSorting}
            icon={ArrowUpDown}
            variant={order === "newest" ? "outline" : "primary"}
            className="h-12 w-12"
            onPress={() => setSorting(!isSorting)}
          />
        }
      />
      {isSorting && (
        <Segments
          compact
          label="Sort by"
          options={ORDERS}
          value={order}
          onChange={(chosen) => onChange({ order: chosen })}
        />
      )}
    </View>
  );
};

export const FilterChips = ({ filters, onChange }: Controls<"filters">): ReactElement => {
  const hasIcons = useWindowDimensions().width >= ICONS_WIDTH;
  const toggle = (filter: Filter, isOn: boolean): void =>
    onChange({ filters: isOn ? [...filters, filter] : filters.filter((one) => one !== filter) });

  return (
    <View role="group" aria-label="Show only" className="flex-row flex-wrap gap-1 px-1.5">
      {FILTERS.map(({ filter, label, icon }) => (
        <ToggleChip
          key={filter}
          label={label}
          icon={hasIcons || filters.includes(filter) ? icon : undefined}
          checked={filters.includes(filter)}
          onChange={(isOn) => toggle(filter, isOn)}
        />
      ))}
    </View>
  );
};
