import { FAILURE_MESSAGES } from "@recipe-writer/core/protocol";
import { Notice, type ScreenProps } from "@recipe-writer/ui";
import { WifiOff } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { Page } from "../page";

export const ImportPage = (props: Omit<ScreenProps, "title">): ReactElement => (
  <Page title="Import a recipe" {...props} />
);

export const OfflineNotice = (): ReactElement => (
  <Notice
    tone="warning"
    icon={WifiOff}
    title={FAILURE_MESSAGES.offline}
    detail="Reading a page needs a connection. Pasting text doesn't."
  />
);
