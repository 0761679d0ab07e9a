import { useEffect, useState } from "react";

/** False until the first frame is drawn. For work that React cannot pause, such as measuring a list. */
export const useAfterPaint = (): boolean => {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted;
};
