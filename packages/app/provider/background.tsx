import type { ReactElement } from "react";
import { RasteriseHost } from "../device/rasterise";
import { RunningTimers } from "../features/cooking/running-timers";
import { IncomingShares } from "../features/share/incoming-shares";
import { UsedUpDialog } from "../features/used-up/used-up-dialog";
import { WritingJobs } from "../features/writing/writing-jobs";
import { LibraryWatcher } from "../library/watcher";
import { DamagedStorageWarning } from "./damaged-storage-warning";
import { NotificationTaps } from "./notification-taps";
import { WarmUp } from "./warm-up";

/** Work that goes on whichever screen is open. */
export const Background = (): ReactElement => (
  <>
    <LibraryWatcher />
    <WarmUp />
    <RunningTimers />
    <WritingJobs />
    <DamagedStorageWarning />
    <IncomingShares />
    <NotificationTaps />
    <UsedUpDialog />
    <RasteriseHost />
  </>
);
