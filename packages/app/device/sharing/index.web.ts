import type { ShareOutcome, Sharing } from "./contract";

const download = (name: string, blob: Blob): ShareOutcome => {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return "downloaded";
};

const ignoreDismissal = (error: unknown): void => {
  if (!(error instanceof DOMException && error.name === "AbortError")) throw error;
};

const loadFrame = (html: string): Promise<HTMLIFrameElement> =>
  new Promise((resolve) => {
    document.getElementById("print-frame")?.remove();
    const frame = document.createElement("iframe");
    frame.id = "print-frame";
    frame.title = "Recipe to print";
    frame.ariaHidden = "true";
    frame.tabIndex = -1;
    // Without "allow-scripts", nothing in the document can run.
    frame.sandbox.add("allow-same-origin", "allow-modals");
    frame.style.cssText = "position:fixed;width:0;height:0;border:0";
    frame.srcdoc = html;
    frame.addEventListener("load", () => resolve(frame));
    document.body.append(frame);
  });

export const sharing = {
  text: async (text) => {
    if (!navigator.share) {
      await navigator.clipboard.writeText(text);
      return "copied";
    }
    await navigator.share({ text }).catch(ignoreDismissal);
    return "shared";
  },
  // Any known type would make the browser add its own extension.
  file: async ({ name, text }) =>
    download(name, new Blob([text], { type: "application/octet-stream" })),
  pdf: async ({ html }) => {
    (await loadFrame(html)).contentWindow?.print();
    return "shared";
  },
  image: async ({ name, view }) => {
    const { default: html2canvas } = await import("html2canvas-pro");
    // In a browser a View is its element.
    const canvas = await html2canvas(view as unknown as HTMLElement, { scale: 2, logging: false });
    const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
    if (!png) throw new Error("This recipe is too long for one picture. Share it as a PDF.");
    return download(name, png);
  },
} satisfies Sharing;
