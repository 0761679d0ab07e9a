// What is said around a recipe, and is no part of it.

const OFFER =
  "let (?:me|us) know|would you like|do you want|want me to|shall i|feel free to (?:ask|reach|let)|i['’]d be (?:happy|glad)|if you(?:['’]d| would)? (?:like|want|need)[^.!?]{0,60}, (?:just )?(?:i can|let me know|ask)";
const WISH =
  "(?:i )?hope (?:you|this|that|it|they|the)|happy (?:cooking|baking)|bon app[eé]tit|buon appetito|good luck|have fun";
const ASSENT =
  /^(?:sure|certainly|absolutely|of course|great (?:choice|idea)|ok(?:ay)?|no problem)[,.!] ?/i;
const ONLY_OFFER = new RegExp(
  `^(?:(?:enjoy|${WISH})[^.!?]{0,80}[.!]+ ?\\P{ASCII}{0,4} ?)?(?:${OFFER})`,
  "iu",
);
const CLOSING_OFFER = new RegExp(`(?<=[.!]) (?:enjoy[^.!?]{0,40}! )?(?:${OFFER}).{0,200}$`, "i");
const PLEASANTRY = new RegExp(
  `^(?:here(?:['’]s| is| are| you go| it is)\\b|${WISH}|(?:hi|hey|hiya|hello|dear|morning)\\b(?: [\\p{L}']+){0,3}(?:[,!.]|$)|(?:thanks|thank you)\\b|as promised\\b)`,
  "iu",
);

/** A chat model talking to its user, which no recipe does. */
export const isAssistantTalk = (text: string): boolean => ONLY_OFFER.test(text.replace(ASSENT, ""));

/** "Serve hot. Let me know if you'd like more!" is a step, up to its first full stop. */
export const withoutOffer = (text: string): string => text.replace(CLOSING_OFFER, "");

/** "Of course, remove the bay leaf first" opens like talk, but what follows is the line's point. */
export const withoutAssent = (text: string): string => text.replace(ASSENT, "");

export const isPleasantry = (text: string): boolean =>
  isAssistantTalk(text) || ASSENT.test(text) || PLEASANTRY.test(text);
