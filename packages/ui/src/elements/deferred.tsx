import { type ReactNode, useDeferredValue } from "react";

type DeferredProps = { when?: boolean; children: ReactNode };

/** Draws its children, and each change of them, a frame after the rest. For what is out of sight. */
export const Deferred = ({ when = true, children }: DeferredProps): ReactNode => {
  const earlier = useDeferredValue(children, when ? null : children);
  return when ? earlier : children;
};
