// The ways in which people rule a food out, as regex sources over folded words.
const anyOf = (list: string): string =>
  `(?:${list
    .trim()
    .split(/\s*,\s*/)
    .join("|")})`;

const CANNOT = anyOf(`cant, can not, cannot, dont, do not, doesnt, does not, wont, will not, mustnt,
  must not, shouldnt, should not, never, not, isnt, arent, unable to, not able to, refuses? to,
  no one, nobody, none of us, neither of us, havent, hasnt, didnt, no longer, stopped, quit`);

const TAKING =
  anyOf(`have got, have, has, having, got, eat, eats, eating, like, likes, love, want, wants,
  do, does, use, using, add, adding, stand, bear, abide, stomach, tolerate, digest, handle, touch, drink,
  drinks, include, including, contain, containing, put, put in, fancy, enjoy, take, need, allowed,
  care for, keen on, fond of, into, a fan of, a big fan of, fans of, big on, good with, ok with, be near`);

export const ALLERGY =
  anyOf(`allergic, allergy, allergies, intolerant, intolerance, intolerances, sensitive,
  sensitivity, sensitivities, anaphylactic, anaphylaxis, epipen, aversion, reaction, reacts?, reacts? badly`);

const DISLIKE =
  anyOf(`hates?, hated, dislikes?, loathes?, detests?, despises?, sick of, tired of, bored of,
  fed up with, gone off, refuses?`);

/** Words that come before what is ruled out. */
export const BEFORE = anyOf(`
  ${CANNOT} (?:(?:really|ever|even|much|to|be|allowed|supposed|want|can|will|here) )*${TAKING}, not with, (?:that|which) (?:isnt|arent),
  ${ALLERGY} (?:to|too|of|with|for|:), ${DISLIKE}, no, non, nor, neither, zero, not, none of, without, w / o,
  sans, minus, nothing, nothing (?:with|containing|that has|that contains|made with|made from), anything but,
  anything except, everything but, except, apart from, other than, free (?:from|of), avoids?, avoiding,
  excludes?, excluding, steer clear of, (?:stay|staying|keep|keeping) (?:away from|off), (?:im|am|is|are|hes|shes|were) off,
  (?:gave|given|giving|give) up, (?:cut|cutting|leave|leaving|left|take|taking) out, never, ban, banned :, forbidden :
`);

/** The same, where one food of a recipe is meant: "hold the milk" spares the butter. */
export const TAKING_OUT =
  anyOf(`remove, removing, omit, omitting, skip, skipping, drop, lose, ditch, hold,
  nix, scrap, delete, eliminate, get rid of, do away with`);

/** The same, where the food is not disliked but lacking, or another is wanted. */
export const REPLACING =
  anyOf(`(?:im|am|were|are|is|ran|run|all|clean) out of, instead of, in place of,
  rather than, (?:replacement|substitute|alternative|sub) (?:for|to), (?:dont|do not|havent) (?:got|have any)`);

/** What shows that a step is meant, and not the food: "don't add the cream until the end". */
export const ABOUT_THE_METHOD =
  anyOf(`until, till, yet, before, after, when, once, first, earlier, later,
  (?:so|too) (?:early|soon), at the, (?:from|out of)(?! (?:it|this|(?:the|this|my) (?:recipe|dish|list|ingredients)))`);

/** "Swap the pork for tofu" rules out the first food. */
export const SWAP = anyOf("replace, replacing, swap, swop, switch, change, exchange, trade");

/** Words that come after what is ruled out. */
export const AFTER = anyOf(`
  free(?! range), less(?= \\.| ,|$), ${ALLERGY}(?! (?:to|too) ), hater, haters, ban, phobic,
  safe(?! to), (?:is|are) (?:both |all |strictly )?(?:out|off|banned|forbidden|not allowed|not ok|not okay|a no|a problem|an issue|gross|disgusting|dangerous|deadly|fatal),
  (?:will|would|could|can) kill,
  (?:isnt|arent) (?:allowed|ok|okay|an option), not allowed,
  (?:makes?|gives?) \\w+(?: \\w+)? (?:ill|sick|unwell|hives|a rash|bloated|itch),
  (?:dont|doesnt|do not|does not) agree with, upsets?
`);

/** An allergy or a dislike with no food after it: "prawns? I'm allergic". */
export const BARE_COMPLAINT = `(?:${ALLERGY}|${DISLIKE}|${CANNOT} ${TAKING})(?: to)?(?: (?:it|them|those|that|these))?(?= [.,]|$)`;

export const ALLERGIC_TO = `${ALLERGY} (?:to|too)`;

/** What may stand between a phrase and its food, and changes nothing. */
export const FILLER =
  anyOf(`the, any, all, a, an, my, our, that, those, these, some, more, added, actual, real,
  fresh, dried, other, both, either, even, also, especially, definitely, absolutely, (?:kinds?|sorts?|types?|forms?|traces?) of,
  of, eating, using, adding, having, taste of, texture of, smell of, (?:anything|things|foods?|dishes) (?:with|containing),
  refined, whole, chopped, ground, tinned, canned, toasted, roasted, grated, crushed, :`);

/** What turns a rule round: "I'm not vegetarian", "it needn't be nut-free", "don't skip the cheese". */
export const DENIAL =
  anyOf(`not, non, no, isnt, arent, aint, dont, doesnt, neednt, never, nobody, no one, noone,
  nothing, none, neither, cant, cannot, wasnt, used to, why, ex, former, formerly`);

export const WITHIN_DENIAL =
  anyOf(`a, an, be, is, are, am, have, has, to, need, needs, for, it, of, us, here, that, thats,
  longer, strictly, really, actually, necessarily, even, been, make, do, live, go, cook, want, any, got, if`);

/** What shows that the last food of a list is not part of it: "no pork, chicken is fine". */
export const APPROVAL =
  anyOf(`(?:is|are|would be|will be) (?:fine|ok|okay|good|great|alright|allowed|nice|welcome),
  fine, ok, okay, instead, only, for (?:dinner|lunch|breakfast|supper|tea|one|two|three|four|\\d+), (?:on|with) @,
  tonight, night, would, dinner, lunch, supper, breakfast, dish, recipe`);

/** Words of these phrases that are often mistyped. */
export const OFTEN_MISTYPED = [
  "allergic",
  "allergy",
  "allergies",
  "intolerant",
  "intolerance",
  "without",
];
