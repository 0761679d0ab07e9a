import type { Settings } from "@recipe-writer/core/schemas";
import { Card, Segments, showError, Text } from "@recipe-writer/ui";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { changeSettings, settingsAtom } from "../../atoms/settings";
import { RulesCard } from "../diets";
import { Later } from "../later";
import { Page } from "../page";
import { HouseholdCard } from "./household-card";
import { OwnKeyForm } from "./own-key-form";
import { QuotaCard } from "./quota-card";
import { StorageCard } from "./storage-card";

const UNITS = [
  { value: "metric", label: "Metric" },
  { value: "imperial", label: "Imperial" },
] as const;

const AI_SOURCES = [
  { value: "server", label: "App server" },
  { value: "ownKey", label: "Own key" },
] as const;

const chooseSetting = (fields: Partial<Settings>): void => {
  try {
    changeSettings(fields);
  } catch (error) {
    showError(error);
  }
};

export const SettingsScreen = (): ReactElement => {
  const settings = useAtomValue(settingsAtom);

  return (
    <Page title="Settings">
      <RulesCard />
      <HouseholdCard
        size={settings.household}
        onChange={(household) => chooseSetting({ household })}
      />
      <Card>
        <Text variant="heading">Units</Text>
        <Segments
          label="Units"
          options={UNITS}
          value={settings.units}
          onChange={(units) => chooseSetting({ units })}
        />
        <Text variant="small" tone="muted">
          Changes how amounts are shown, never the recipes themselves.
        </Text>
      </Card>
      <Later>
        <StorageCard />
        <Card>
          <Text variant="heading">AI source</Text>
          <Segments
            label="AI source"
            options={AI_SOURCES}
            value={settings.aiSource}
            onChange={(aiSource) => chooseSetting({ aiSource })}
          />
          {settings.aiSource === "ownKey" ? (
            <OwnKeyForm />
          ) : (
            <Text variant="small" tone="muted">
              Needs no account, and has the daily limits below.
            </Text>
          )}
        </Card>
        <QuotaCard />
      </Later>
    </Page>
  );
};
