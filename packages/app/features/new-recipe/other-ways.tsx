import { Button, Text } from "@recipe-writer/ui";
import { Globe, Pencil } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

/** The ways to a recipe that need no AI. */
export const OtherWays = (): ReactElement => (
  <View className="mt-4 gap-3 border-border border-t pt-5">
    <Text variant="small" tone="muted" className="font-semibold">
      Already have a recipe?
    </Text>
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Import from the web"
        icon={Globe}
        variant="outline"
        className="grow"
        onPress={() => router.navigate("/add-from-web")}
      />
      <Button
        label="Write by hand"
        icon={Pencil}
        variant="outline"
        className="grow"
        onPress={() => router.navigate("/by-hand")}
      />
    </View>
  </View>
);
