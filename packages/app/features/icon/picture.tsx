import { Image } from "expo-image";
import type { ReactElement } from "react";

export type PictureProps = {
  uri: string;
  size: number;
  /** When it changes, the last picture goes at once, and not when the next has loaded. */
  subject: string;
};

export const Picture = ({ uri, size, subject }: PictureProps): ReactElement => (
  <Image
    source={{ uri }}
    alt=""
    recyclingKey={subject}
    cachePolicy="none"
    style={{ width: size, height: size }}
  />
);
