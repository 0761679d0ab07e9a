import { Button, ConfirmDialog, showWarning } from "@recipe-writer/ui";
import { Bell, RotateCcw } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { match, P } from "ts-pattern";
import { useAiClient, useAiGate } from "../../ai";
import { alarms } from "../../device/alarms";
import { goBack } from "../page";
import { dispatch, startWriting } from "./current-job";
import { isBeingWritten, type WriteJob } from "./flow/job";

const drop = (): void => {
  dispatch({ type: "dropped" });
  goBack();
};

const chooseAnother = (): void => {
  dispatch({ type: "dropped" });
  // The cook may have come from the Library. With no cards left, that screen leads to New recipe.
  router.dismissTo("/suggestions");
};

const leave = (): void => {
  // A toast tells the cook in any case. Permission only adds the notification.
  alarms.ensurePermission().catch(() => false);
  router.dismissTo("/");
};

const nudge = (): void => dispatch({ type: "nudged" });

/** The backend replays a failed job as it was, so trying again is a new job. */
const WriteAgainButton = ({ job }: { job: WriteJob }): ReactElement => {
  const { source } = useAiClient();
  const { blocked } = useAiGate("write");
  const retry = (): void => (blocked ? showWarning(blocked) : startWriting(job.request, source));
  return <Button label="Retry" icon={RotateCcw} className="grow" onPress={retry} />;
};

const CancelButton = ({ job }: { job: WriteJob }): ReactElement => {
  const [isAsking, setAsking] = useState(false);
  const hasBegun = job.lines.length > 0;
  return (
    <>
      <Button
        label="Cancel"
        variant="outline"
        className="grow"
        disabled={!isBeingWritten(job)}
        onPress={hasBegun ? () => setAsking(true) : drop}
      />
      <ConfirmDialog
        title="Stop writing?"
        detail={`Nothing is saved${job.source === "server" ? ", and it still counts as one of today's recipes" : ""}.`}
        confirmLabel="Stop"
        cancelLabel="Keep writing"
        open={isAsking && isBeingWritten(job)}
        onConfirm={drop}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

const DiscardButton = (): ReactElement => {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label="Discard" variant="outline" className="grow" onPress={() => setAsking(true)} />
      <ConfirmDialog
        title="Discard this recipe?"
        detail="It was never saved, so it will be gone."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        open={isAsking}
        onConfirm={drop}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

export const JobActions = ({ job }: { job: WriteJob }): ReactElement => (
  <View className="flex-row flex-wrap gap-2">
    {match(job.status)
      .with({ kind: "failed" }, () => (
        <>
          <Button
            label="Choose another"
            variant="outline"
            className="grow"
            onPress={chooseAnother}
          />
          <WriteAgainButton job={job} />
        </>
      ))
      .with({ kind: "unsaved" }, () => (
        <>
          <DiscardButton />
          <Button label="Save again" icon={RotateCcw} className="grow" onPress={nudge} />
        </>
      ))
      .with({ kind: "interrupted" }, { recoveringFrom: P.nonNullable }, () => (
        <>
          <CancelButton job={job} />
          <Button label="Retry" icon={RotateCcw} className="grow" onPress={nudge} />
        </>
      ))
      .otherwise(() => (
        <>
          <CancelButton job={job} />
          <Button label="Notify me" icon={Bell} variant="soft" className="grow" onPress={leave} />
        </>
      ))}
  </View>
);
