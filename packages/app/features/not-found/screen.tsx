import { Button, EmptyState } from "@recipe-writer/ui";
import { CircleAlert } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Page } from "../page";

export const NotFoundScreen = (): ReactElement => (
  <Page title="Not found">
    <EmptyState icon={CircleAlert} title="There is no such page">
      <Button label="Go to the Library" onPress={() => router.dismissTo("/")} />
    </EmptyState>
  </Page>
);
