import { Deferred, useAfterPaint } from "@recipe-writer/ui";
import type { ReactElement, ReactNode } from "react";

/** Like `Deferred`, whose work can still begin before the frame that answers a tap. This waits for it. */
export const Later = ({ children }: { children: ReactNode }): ReactElement | null =>
  useAfterPaint() ? <Deferred>{children}</Deferred> : null;
