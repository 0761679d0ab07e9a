import type { ReactElement } from "react";
import type { PictureProps } from "./picture";

/** In a browser, expo-image measures the page each time that it is drawn. */
export const Picture = ({ uri, size, subject }: PictureProps): ReactElement => (
  <img key={subject} src={uri} alt="" style={{ width: size, height: size, objectFit: "cover" }} />
);
