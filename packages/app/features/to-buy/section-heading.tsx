import { Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";

type SectionHeadingProps = { title: string; level: number; className?: string };

export const SectionHeading = ({
  title,
  level,
  className = "",
}: SectionHeadingProps): ReactElement => (
  <Text
    role="heading"
    aria-level={level}
    variant="small"
    tone="muted"
    className={`font-semibold ${className}`}
  >
    {title}
  </Text>
);
