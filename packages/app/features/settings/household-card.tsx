import { LIMITS } from "@recipe-writer/core/schemas";
import { Card, IconButton, Text } from "@recipe-writer/ui";
import { Minus, Plus } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";

type HouseholdCardProps = { size?: number; onChange: (size: number | undefined) => void };

export const HouseholdCard = ({ size = 0, onChange }: HouseholdCardProps): ReactElement => (
  <Card>
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="heading">Household</Text>
      <View role="group" aria-label="Household" className="max-w-full flex-row items-center">
        <IconButton
          label="Fewer people"
          icon={Minus}
          repeats
          disabled={size === 0}
          onPress={() => onChange(size - 1 || undefined)}
        />
        <Text
          variant="label"
          aria-live="polite"
          className="min-w-[72px] shrink text-center text-sm"
        >
          {size === 0 ? "Not set" : `${size} ${size === 1 ? "person" : "people"}`}
        </Text>
        <IconButton
          label="More people"
          icon={Plus}
          repeats
          disabled={size >= LIMITS.maxServings}
          onPress={() => onChange(size + 1)}
        />
      </View>
    </View>
    <Text variant="small" tone="muted">
      How many a new recipe serves, unless you ask for another number.
    </Text>
  </Card>
);
