import { Failure } from "@recipe-writer/core/protocol";
import { Parser } from "htmlparser2";
import { IMPORT_LIMITS } from "./limits";

/** A line of a page as a browser would show it. */
export type PageLine = {
  text: string;
  /** Of a table's row. Any other line is one cell. */
  cells: string[];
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
  "audio button del dialog figcaption footer iframe nav noscript option s script select strike style svg template textarea title video",
);
const PROMINENT = tags("b h1 h2 h3 h4 h5 h6 strong");
const CELLS = tags("td th");
const CELL_BREAK = "\u001f";
/** "<b>2</b>eggs" and "<i>1</i><i>1/2</i>" are spaced by their style sheet. */
const SPACED_BY_STYLE = /^\d(?:\p{L}|\d[/⁄]\d?)/u;
const STRUCK_STYLE = /line-through/;
const UNSEEN_CLASS = /(?:^| )(?:sr-only|screen-reader-text|visually-hidden|comment-list)(?: |$)/;

type Open = {
  path: string;
  unseen: boolean;
  prominent: boolean;
  keepsBreaks: boolean;
  isRaised: boolean;
};

/** A raised o is a degree sign, and the raised 1 of "1<sup>1</sup>/2" begins a number of its own. */
const lowered = (text: string): string =>
  /^[oº]$/.test(text) ? "°" : text.replace(/^(?=[\d¼-¾])/, " ");

/** The visible lines of a page, or of a piece of one. Throws on one that is too deep or too long. */
export const readPageLines = (html: string): PageLine[] => {
  const lines: PageLine[] = [];
  // Text with no markup at all has only its own line breaks.
  const root = {
    path: "",
    unseen: false,
    prominent: false,
    isRaised: false,
    keepsBreaks: !/<[a-z]/i.test(html),
  };
  const open: Open[] = [];
  const here = (): Open => open.at(-1) ?? root;
  /** Its pieces are joined once, since a paragraph may hold thousands of spans. */
  let line: (Omit<PageLine, "text" | "cells"> & { pieces: string[]; length: number }) | undefined;
  let listItemOpened = false;
  let elements = 0;

  const endLine = (): void => {
    if (line) {
      const cells = line.pieces
        .join("")
        .split(CELL_BREAK)
        .map((cell) => cell.replace(/\s+/g, " ").trim());
      const { path, prominent } = line;
      lines.push({ text: cells.filter(Boolean).join(" "), cells, path, prominent });
    }
    if (lines.length > IMPORT_LIMITS.parts) throw new Failure("unreadable_page");
    line = undefined;
  };

  const write = (text: string): void => {
    const { path, prominent } = here();
    const words = text.replace(CELL_BREAK, "").trim();
    if (words !== "") {
      line ??= { pieces: [], length: 0, path, prominent };
      line.prominent &&= prominent || words === ":";
    }
    if (!line || text === "") return;
    const seam = `${line.pieces.at(-1)?.slice(-1)}${text.slice(0, 3)}`;
    line.pieces.push(SPACED_BY_STYLE.test(seam) ? ` ${text}` : text);
    line.length += words.length;
  };

  // An amount and its food are often two boxes side by side in one list item.
  const breakAt = (name: string): void => {
    const sideBySide = name === "div" && listItemOpened && (line?.length ?? 0) < 14;
    if (sideBySide || name === "label") write(" ");
    else if (BLOCKS.has(name) || name === "br") endLine();
  };

  const parser = new Parser({
    onopentag: (name, attributes) => {
      elements += 1;
      if (open.length >= IMPORT_LIMITS.nesting || elements > IMPORT_LIMITS.parts) {
        throw new Failure("unreadable_page");
      }
      breakAt(name);
      if (CELLS.has(name)) write(CELL_BREAK);
      if (name === "li") listItemOpened = true;
      const outer = here();
      open.push({
        path: BLOCKS.has(name) ? `${outer.path} ${name}` : outer.path,
        unseen:
          outer.unseen ||
          UNSEEN.has(name) ||
          UNSEEN_CLASS.test(attributes.class ?? "") ||
          STRUCK_STYLE.test(attributes.style ?? ""),
        isRaised: outer.isRaised || name === "sup",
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
      write(here().isRaised ? lowered(first) : first);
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
