import { FAILURE_MESSAGES, type FailureInfo } from "@recipe-writer/core/protocol";
import { Notice, ProgressBar, Text } from "@recipe-writer/ui";
import { WifiOff } from "@recipe-writer/ui/icons";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { match, P } from "ts-pattern";
import { FailureNotice } from "../../ai/notice";
import { useIsSlow } from "../../ai/use-is-slow";
import { useOnline } from "../../device/connection";
import { describeJob } from "./flow/describe-job";
import type { WriteJob } from "./flow/job";

const Meter = ({ job }: { job: WriteJob }): ReactElement => {
  const words = describeJob(job);
  // Phones speak this, and browsers the live region below. The percentage is left out of both.
  useEffect(() => AccessibilityInfo.announceForAccessibility(words), [words]);
  const isModelsTurn =
    job.status.kind === "streaming" && !job.status.recoveringFrom && !job.queuePosition;
  const isSlow = useIsSlow(isModelsTurn ? `${job.id} ${job.lines.length}` : undefined);

  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-end justify-between gap-3">
        <Text role="status" variant="label" className="flex-1">
          {words}
        </Text>
        <Text aria-hidden tone="muted" className="tabular-nums">
          {job.progress.percent}%
        </Text>
      </View>
      <ProgressBar label="Writing progress" percent={job.progress.percent} />
      {isSlow && (
        <Text role="status" variant="small" tone="muted">
          The model is slow, but still at work. You can leave, and be told when it's ready.
        </Text>
      )}
    </View>
  );
};

const Interruption = ({ job, cause }: { job: WriteJob; cause: FailureInfo }): ReactElement => (
  <>
    <Notice
      tone="warning"
      icon={WifiOff}
      title={useOnline() ? cause.message : FAILURE_MESSAGES.offline}
      detail={
        job.source === "ownKey"
          ? "The recipe starts over once there is a connection."
          : "Nothing is lost. It picks up from here."
      }
    />
    <Meter job={job} />
  </>
);

/** Sits in the footer, where a notice that comes and goes cannot move the lines. */
export const StatusPanel = ({ job }: { job: WriteJob }): ReactElement =>
  match(job.status)
    .with({ kind: "failed" }, ({ failure }) => (
      <FailureNotice failure={failure} isCounted={job.source === "server"} />
    ))
    .with({ kind: "unsaved" }, ({ message }) => (
      <Notice tone="danger" title="Your recipe is written, but not saved" detail={message} />
    ))
    .with({ failure: P.select() }, (cause) => <Interruption job={job} cause={cause} />)
    .with({ recoveringFrom: P.nonNullable.select() }, (cause) => (
      <Interruption job={job} cause={cause} />
    ))
    .otherwise(() => <Meter job={job} />);
