import { Icon, PressableCard, ProgressBar, Text } from "@recipe-writer/ui";
import { ChevronRight, Sparkles, TriangleAlert } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { currentJobAtom } from "./current-job";
import { describeJob } from "./flow/describe-job";
import { isStuck } from "./flow/job";

/** The way back to a recipe that is being written, or that needs the cook. */
export const WritingBanner = (): ReactElement | null => {
  const job = useAtomValue(currentJobAtom);
  if (!job) return null;
  const stuck = isStuck(job);

  return (
    <PressableCard
      aria-label={`${job.request.title}: ${describeJob(job)}`}
      onPress={() => router.navigate("/writing")}
    >
      <View className="flex-row items-center gap-3">
        <Icon as={stuck ? TriangleAlert : Sparkles} tone={stuck ? "warning" : "accent"} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {job.request.title}
          </Text>
          <Text variant="small" tone={stuck ? "warning" : "muted"}>
            {describeJob(job)}
          </Text>
        </View>
        <Icon as={ChevronRight} tone="muted" />
      </View>
      {!stuck && <ProgressBar label="Writing progress" percent={job.progress.percent} />}
    </PressableCard>
  );
};
