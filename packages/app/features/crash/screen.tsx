import { Button, EmptyState } from "@recipe-writer/ui";
import { CircleAlert } from "@recipe-writer/ui/icons";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

export const CrashScreen = ({ error, retry }: ErrorBoundaryProps): ReactElement => (
  <View className="flex-1 bg-background">
    <EmptyState
      icon={CircleAlert}
      title="Something went wrong"
      detail={`Your recipes are safe in their files. ${error.message}`}
    >
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  </View>
);
