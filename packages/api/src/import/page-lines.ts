import { Failure } from "@recipe-writer/core/protocol";
import { Parser } from "htmlparser2";
import { IMPORT_LIMITS } from "./limits";

/** A line of a page as a browser would show it. */
export type PageLine = {
  text: string;
  /** The block elements around it, such as "body div ol li". Lines of one list share a path. */
  path: string;
  /** In a heading element, or bold from end to end. */
  prominent: boolean;
};

const tags = (names: string): Set<string> => new Set(names.split(" "));

const BLOCKS = tags(
  "article blockquote body caption dd details div dl dt fieldset figure h1 h2 h3 h4 h5 h6 header li main ol p pre section summary table tr ul",
);
const UNSEEN = tags(
  "audio button dialog figcaption footer iframe nav noscript option script select style svg template textarea title video",
);
const PROMINENT = tags("b h1 h2 h3 h4 h5 h6 strong");
const SET_APART = tags("td th label sup");
const UNSEEN_CLASS = /(?:^| )(?:sr-only|screen-reader-text|visually-hidden|comment-list)(?: |$)/;

type Open = { path: string; unseen: boolean; prominent: boolean; keepsBreaks: boolean };

/** The visible lines of a page, or of a piece of one. Throws on one that is too deep or too long. */
export const readPageLines = (html: string): PageLine[] => {
  const lines: PageLine[] = [];
  // Text with no markup at all has only its own line breaks.
  const root = { path: "", unseen: false, prominent: false, keepsBreaks: !/<[a-z]/i.test(html) };
  const open: Open[] = [];
  const here = (): Open => open.at(-1) ?? root;
  let line: PageLine | undefined;
  let listItemOpened = false;
  let elements = 0;

  const endLine = (): void => {
    if (line) lines.push({ ...line, text: line.text.replace(/\s+/g, " ").trim() });
    if (lines.length > IMPORT_LIMITS.parts) throw new Failure("unreadable_page");
    line = undefined;
  };

  const write = (text: string): void => {
    const { path, prominent } = here();
    if (text.trim() !== "") {
      line ??= { text: "", path, prominent };
      line.prominent &&= prominent || text.trim() === ":";
    }
    // "<b>2</b>eggs" is spaced by its style sheet.
    const gap = /^\d\p{L}/u.test(`${line?.text.slice(-1)}${text.charAt(0)}`) ? " " : "";
    if (line) line.text += gap + text;
  };

  // An amount and its food are often two boxes side by side in one list item.
  const breakAt = (name: string): void => {
    const sideBySide = name === "div" && listItemOpened && (line?.text.trim().length ?? 0) < 16;
    if (sideBySide || SET_APART.has(name)) write(" ");
    else if (BLOCKS.has(name) || name === "br") endLine();
  };

  const parser = new Parser({
    onopentag: (name, attributes) => {
      elements += 1;
      if (open.length >= IMPORT_LIMITS.nesting || elements > IMPORT_LIMITS.parts) {
        throw new Failure("unreadable_page");
      }
      breakAt(name);
      if (name === "li") listItemOpened = true;
      const outer = here();
      open.push({
        path: BLOCKS.has(name) ? `${outer.path} ${name}` : outer.path,
        unseen: outer.unseen || UNSEEN.has(name) || UNSEEN_CLASS.test(attributes.class ?? ""),
        prominent: outer.prominent || PROMINENT.has(name),
        keepsBreaks: outer.keepsBreaks || name === "pre",
      });
    },
    onclosetag: (name) => {
      open.pop();
      if (name === "li") listItemOpened = false;
      breakAt(name);
    },
    ontext: (text) => {
      if (here().unseen) return;
      const [first = "", ...later] = here().keepsBreaks ? text.split("\n") : [text];
      write(first);
      for (const piece of later) {
        endLine();
        write(piece);
      }
    },
  });
  parser.end(html);
  endLine();
  return lines;
};

/** The name on the browser's tab, without the site's. */
export const readTabTitle = (html: string): string | undefined => {
  const [line] = readPageLines(/<title[^<>]{0,100}>([^<]{1,500})/i.exec(html)?.[1] ?? "");
  return line?.text.split(/ [|–—-] /)[0];
};
