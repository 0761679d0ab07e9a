import { Button, EmptyState } from "@recipe-writer/ui";
import { BadgeCheck, CookingPot, Search, ThumbsUp } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import type { Browsing } from "./browsing";

type NothingFoundProps = { browsing: Browsing; onChange: (change: Partial<Browsing>) => void };

export const NothingFound = ({
  browsing: { query, filters },
  onChange,
}: NothingFoundProps): ReactElement => {
  if (query.trim()) {
    return (
      <EmptyState icon={Search} title="Nothing matches" detail="Try fewer words, or an ingredient.">
        {filters.length > 0 && (
          <Button
            label="Search all recipes"
            variant="outline"
            onPress={() => onChange({ filters: [] })}
          />
        )}
      </EmptyState>
    );
  }
  if (filters.includes("canCook")) {
    const others = filters.filter((filter) => filter !== "canCook");
    return (
      <EmptyState
        icon={CookingPot}
        title="Nothing to cook without shopping"
        detail="Going by what your Kitchen lists."
      >
        <Button
          label="Show fewest to buy"
          variant="outline"
          onPress={() => onChange({ filters: others, order: "fewestToBuy" })}
        />
      </EmptyState>
    );
  }
  return filters.includes("worked") ? (
    <EmptyState
      icon={ThumbsUp}
      title="Nothing marked as worked yet"
      detail="When you have cooked a recipe, tap Mark as tested, then Worked."
    />
  ) : (
    <EmptyState
      icon={BadgeCheck}
      title="Nothing tested yet"
      detail="When you have cooked a recipe, open it and tap Mark as tested."
    />
  );
};
