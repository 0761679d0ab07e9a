// How a list says that something is, or is not, in the kitchen.

const SPEAKER =
  "(?:(?:i|we)(?:['’](?:m|re|ve|ll)| am| are| have| will)? )?(?:(?:also|still|just|only|now|completely|totally) )?";
const THROWN =
  "(?:thr[eo]wn? (?:it |them )?(?:away|out)|binned|tossed|chucked(?: out)?|discarded|composted)";
const GONE = `(?:all |run |ran )?out(?: of stock)?|none(?: left)?|nil|zero|empty|(?:all )?(?:finished|gone|eaten|used(?: up)?)|(?:gone |went )?(?:off|bad)|mou?ldy|rotten|spoil(?:t|ed)|expired|out of date|missing|not in stock|no (?:more|stock)|${THROWN}`;
const WANTED =
  "(?:need(?:s|ed)?(?: to)? )?(?:to )?(?:re-?)?(?:buy|order|get|stock|place)(?: more| some| again)?|need(?:ed| more| some)?|on (?:order|the list)";
const LOW =
  "(?:running |getting |very )?low|(?:nearly|almost|about to run|running) (?:out|gone|empty|finished)";

const whole = (source: string): RegExp => new RegExp(`^(?:${source})[!.]*$`, "i");

const IS_GONE = whole(
  `(?:${GONE})(?: (?:on |in |since |last )?(?:[\\d/.-]+(?: \\w+)?|\\w+day|week|month))?|no?|false`,
);
const SAYS_GONE = new RegExp(
  `\\b(?:used (?:it|them|the last|up|all)|ate|eaten|drank|in(?:to)? the (?:bin|trash|compost)|gone|finished|r[ua]n out|none|mou?ldy|rotten|expired|gave (?:it|them) away|${THROWN})\\b`,
  "i",
);
const SAYS_PART =
  /\b(?:half|some|most|nearly|almost|part\w*|not|soon|when|once|if|one|two|of)\b|n['’]t\b|\d(?![\d/.-]{3})/i;
const IS_WANTED = whole(`(?!(?:get|stock|place)$)(?:${WANTED})`);
const IS_LOW = whole(LOW);
const IS_HELD = whole(
  "y(?:es)?|true|ok(?:ay)?|have(?: it)?|got(?: it)?|in stock|stocked|available|plenty|lots|loads|some|enough|full|fine|good|x",
);

/** What a remark or a table's cell says of an item's stock: "none left", "rebuy", "nearly out". */
export const readStatus = (remark: string): "gone" | "wanted" | "low" | "held" | undefined => {
  if (remark.length > 40) return undefined;
  if (IS_LOW.test(remark)) return "low";
  if (IS_GONE.test(remark) || (SAYS_GONE.test(remark) && !SAYS_PART.test(remark))) return "gone";
  if (IS_WANTED.test(remark)) return "wanted";
  return IS_HELD.test(remark) ? "held" : undefined;
};

/** A status with nothing to set it off: "milk all gone". "Minced beef used" is as good as gone. */
export const BARE_STATUS = new RegExp(` (${LOW}|${GONE}|needed|to buy|(?:x ?)?0)[!.]*$`, "i");

const LACKING_HEADING = new RegExp(
  String.raw`\b(?:buy|rebuy|shopping|grocery list|to (?:get|order|replace|pick up)|need(?:s|ed)?|wanted|wish ?list|re-?stock|re-?order|on order|(?:do not|don['’]?t|not) (?:have|got|in stock)|haven['’]?t|no more|none|out of|(?:run|ran|sold|all) out|used|finished|gone|empty|expired|missing|eaten|${THROWN}|(?:to )?(?:throw|toss))\b(?! (?:us(?:e|ing)|to (?:use|be used)|eating))|^(?:out|no|get|order)$`,
  "i",
);
const HOLDING_HEADING =
  /\b(?:have|got|in stock|on hand|at home|bought|available|(?:no|don['’]?t) need)\b/i;

/** "To buy" heads what is lacking, and "Already have" what is not. Most headings say neither. */
export const headsLack = (heading: string): boolean | undefined => {
  if (
    /\b(?:no|don['’]?t|not) (?:need|buy)|\b(?:running|nearly|almost) out\b|\bbe used\b/i.test(
      heading,
    )
  )
    return false;
  if (LACKING_HEADING.test(heading)) return true;
  return HOLDING_HEADING.test(heading) ? false : undefined;
};

const SAYS_LACK = new RegExp(
  `^${SPEAKER}(?:please )?(?:(?:all |run |ran )?out of|(?:do not|don['’]?t|haven['’]?t) (?:have|got)|(?:need|have|must|got|remember|forgot) to (?:buy|get|order)|(?:can|could) you (?:buy|get|pick up)|need(?! to use)|(?:re-?)?buy|get|order|pick up|used(?: up)?|finished(?: off)?|ate|missing|${THROWN})(?: (?:all |the last of |the rest of )?the| any| some| more)* `,
  "i",
);
const SAYS_HELD = new RegExp(
  `^(?:${SPEAKER}(?:(?:do |already )?have(?: got)?|got|bought|picked up|(?:running |getting )?low on|need to use(?: up)?|use up)|(?:i|we)['’]ve|there(?:['’]s| is| are)(?: also| still)?|also|plus|and|oh and) `,
  "i",
);
const ENDS_IN_LACK = new RegExp(
  ` (?:is|are|has|have|was|were) (?:both |now )?(?:${GONE}|needed)$`,
  "i",
);

/** A sentence without the words that say whether its things are there: "We're out of …", "I have …". */
export const readClaim = (sentence: string): { things: string; lacking?: boolean } => {
  for (const pattern of [SAYS_LACK, ENDS_IN_LACK]) {
    const things = sentence.replace(pattern, "");
    // "Can you get bread?" asks for it, and not about it.
    if (things !== sentence) return { things: things.replace(/\?$/, ""), lacking: true };
  }
  const things = sentence.replace(SAYS_HELD, "");
  if (things === sentence) return { things };
  // "And we need eggs" goes on to say more. Two such openings are as many as people write.
  const rest = things.replace(SAYS_LACK, "");
  if (rest !== things) return { things: rest, lacking: true };
  return {
    things: things.replace(SAYS_HELD, ""),
    ...(!/^(?:also|plus|and|oh)/i.test(sentence) && { lacking: false }),
  };
};
