import { ConfirmDialog } from "@recipe-writer/ui";
import { usePreventRemove } from "expo-router";
import { type ReactElement, useState } from "react";

/** While `active`, leaving the screen asks first, so that typed text is not lost by a swipe. */
export const LeaveGuard = ({ active }: { active: boolean }): ReactElement => {
  const [blocked, setBlocked] = useState<{ repeat: () => void }>();
  const [released, setReleased] = useState(false);
  usePreventRemove(active && !released, setBlocked);

  return (
    <ConfirmDialog
      title="Leave without saving?"
      detail="What you typed will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      open={blocked !== undefined}
      onConfirm={() => {
        setReleased(true);
        blocked?.repeat();
      }}
      onClose={() => setBlocked(undefined)}
    />
  );
};
