import type { FailureCode, FailureInfo } from "@recipe-writer/core/protocol";
import type { QuotaFeature } from "@recipe-writer/core/schemas";
import { Button, Notice, showError } from "@recipe-writer/ui";
import { Ban, WifiOff } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import type { BlockReason } from "./gate";
import { useAiClient } from "./use-ai-client";
import { useAiGate } from "./use-ai-gate";
import { useOnDeviceAiDownload } from "./use-on-device-ai";

const SETTLED_IN_SETTINGS: BlockReason[] = ["no_key", "daily_limit", "no_model"];

const DownloadButton = (): ReactElement => {
  const { start, isRunning } = useOnDeviceAiDownload(showError);
  return (
    <Button label="Download" variant="outline" size="small" busy={isRunning} onPress={start} />
  );
};

const SettingsButton = (): ReactElement => (
  <Button
    label="Open Settings"
    variant="outline"
    size="small"
    onPress={() => router.push("/settings")}
  />
);

export const CannedNotice = (): ReactElement | null =>
  useAiClient().source === "canned" ? (
    <Notice
      tone="muted"
      title="Demo with canned recipes"
      detail="No model is writing. The answers are the same whatever you ask."
    />
  ) : null;

/** Says why an AI action cannot run, and what to do about it. Shows nothing when it can. */
export const AiNotice = ({ feature }: { feature: QuotaFeature }): ReactElement => {
  const { blocked, reason, detail } = useAiGate(feature);
  if (!blocked || !reason) return <CannedNotice />;

  return (
    <Notice
      tone="warning"
      title={blocked}
      detail={detail}
      icon={reason === "offline" ? WifiOff : undefined}
    >
      {reason === "downloadable" ? (
        <DownloadButton />
      ) : (
        SETTLED_IN_SETTINGS.includes(reason) && <SettingsButton />
      )}
    </Notice>
  );
};

/** The request was turned down as it stood, or a check stopped the answer. Nothing broke. */
const TURNED_DOWN: FailureCode[] = ["ruled_out", "not_food", "unsound_recipe"];

type FailureNoticeProps = {
  failure: FailureInfo;
  /** The call went to the app's server, where calls are counted. */
  isCounted: boolean;
  children?: ReactNode;
};

export const FailureNotice = ({
  failure,
  isCounted,
  children,
}: FailureNoticeProps): ReactElement => {
  const isTurnedDown = TURNED_DOWN.includes(failure.code);
  return (
    <Notice
      tone={isTurnedDown ? "warning" : "danger"}
      icon={failure.code === "ruled_out" ? Ban : undefined}
      title={failure.message}
      detail={isTurnedDown && isCounted ? "This didn't count against today's limit." : undefined}
    >
      {children}
    </Notice>
  );
};
