import { useEffect, useState } from "react";

/** Several times the gap between lines on a laptop's processor. */
const SLOW_MS = 12_000;

/** True once `progress` has stood still for a long while. Pass undefined when nothing is awaited. */
export const useIsSlow = (progress: string | undefined): boolean => {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (progress === undefined) return undefined;
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [progress]);
  return isSlow;
};
