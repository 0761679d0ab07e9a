import { Button, EmptyState, Text } from "@recipe-writer/ui";
import { ChefHat } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { CannedNotice } from "../../ai/notice";
import { Page } from "../page";
import { currentJobAtom } from "./current-job";
import type { WriteJob } from "./flow/job";
import { JobActions } from "./job-actions";
import { StatusPanel } from "./status-panel";
import { WrittenLines } from "./written-lines";

const Heading = ({ request }: Pick<WriteJob, "request">): ReactElement => (
  <>
    <CannedNotice />
    <View className="gap-1">
      <Text variant="title">{request.title}</Text>
      {request.description ? <Text tone="muted">{request.description}</Text> : null}
    </View>
  </>
);

export const WritingScreen = (): ReactElement => {
  const { height } = useWindowDimensions();
  // The last job stays up while the screen slides away, after a save or a cancel.
  const current = useAtomValue(currentJobAtom);
  const [job, setJob] = useState(current);
  if (current && current !== job) setJob(current);

  if (!job) {
    return (
      <Page title="Writing">
        <EmptyState
          icon={ChefHat}
          title="Nothing is being written"
          detail="Finished recipes are in your Library."
        >
          <Button label="Go to the Library" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </Page>
    );
  }

  return (
    <Page
      title="Writing"
      scroll={false}
      footer={
        <>
          {/* Capped, so that at the largest text a long notice cannot push the buttons away. */}
          <ScrollView
            style={{ maxHeight: height / 3 }}
            alwaysBounceVertical={false}
            contentContainerClassName="gap-2"
          >
            <StatusPanel job={job} />
          </ScrollView>
          <JobActions job={job} />
        </>
      }
    >
      <WrittenLines key={job.id} job={job} header={<Heading request={job.request} />} />
    </Page>
  );
};
