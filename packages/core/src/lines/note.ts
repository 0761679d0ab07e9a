import type { IngredientFields } from "../schemas";

type NoteFields = Pick<IngredientFields, "note" | "noteLeads">;

/** Brackets follow a space; anything else follows a comma. */
export const appendRemark = (text: string, remark: string): string =>
  text && remark ? `${text}${/^[([]/.test(remark) ? "" : ","} ${remark}` : text + remark;

/**
 * All remarks share the one `note`. Which side of the name they stood on is kept, since "1 cup
 * chopped nuts" is more than "1 cup nuts, chopped".
 */
export const joinNote = (before: string[], after: string[]): NoteFields => {
  const lead = before.join(" ").replaceAll(";", ",").replace(/,$/, "");
  const tail = after.reduce(appendRemark, "").replace(/^\((optional)\)$/i, "$1");
  if (lead) return { note: tail ? `${lead}; ${tail}` : lead, noteLeads: true };
  return tail ? { note: tail } : {};
};

export const splitNote = ({ note = "", noteLeads }: NoteFields): { lead: string; tail: string } => {
  if (!noteLeads) return { lead: "", tail: note };
  const [lead = "", ...tail] = note.split(";");
  return { lead, tail: tail.join(";").trim() };
};

const OPTIONAL =
  /(?:^|[,;(] ?)(?:optional(?:ly)?|if (?:desired|liked|using|you like))\b|\boptional\)?$/i;
const OPTIONAL_EXTRA = /\bplus\b.*/i;

/** Whether the dish can do without the line. In "plus more, if desired" only the extra is. */
export const isOptional = ({ note = "" }: Pick<IngredientFields, "note">): boolean =>
  OPTIONAL.test(note.replace(OPTIONAL_EXTRA, ""));
