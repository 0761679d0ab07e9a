import type { ViewInstance } from "react-native";

/** A browser without a share sheet copies text and downloads files instead. */
export type ShareOutcome = "shared" | "copied" | "downloaded";

/** Each `name` includes its extension. Closing the share sheet is not a failure. */
export type Sharing = {
  text(text: string): Promise<ShareOutcome>;
  file(file: { name: string; text: string }): Promise<ShareOutcome>;
  /** `html` is a whole document. A browser opens its print dialog, which saves PDFs. */
  pdf(document: { name: string; html: string }): Promise<ShareOutcome>;
  /** `view` is mounted, laid out and has `collapsable={false}`. It may be off the screen. */
  image(picture: { name: string; view: ViewInstance }): Promise<ShareOutcome>;
};
