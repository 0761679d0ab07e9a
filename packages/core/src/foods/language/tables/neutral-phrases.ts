/** Phrases that never change what one buys, as neutral descriptors do not. */
export const ADJECTIVE_PHRASES = new RegExp(
  `\\b(${[
    "(good|best|high|top) quality",
    "(medium|large|small|good) sized?",
    "extra large|free range|room temperature|day old|(ice|fridge) cold",
    "but( not \\w+)?",
    "soft(?= (unsalted |salted )?butter$)",
    "hot(?= (\\w+ )?(stock|broth|milk)$)",
  ].join("|")}) `,
  "g",
);

/** The few names in which a neutral descriptor does name another product. */
export const SET_PHRASE = new RegExp(
  [
    "^fresh pasta",
    "^fresh (yeast|cheese|chorizo|ham|tuna|anchovy|sardine|turmeric)$",
    "^fresh (white )?bread ?crumb$",
    "^(chopped|diced|peeled) (plum )?tomato$",
    "^toasted (sesame (seed )?oil|rice)",
    "^medium (grain|dry|sherry|curry|oatmeal)",
    "^sliced (chicken|turkey|beef|pork)",
    "^firm (\\w+ )?tofu",
    "^boiling (chicken|fowl|onion|potato|bacon)$",
    "^cold (brew|cut|pressed)",
  ].join("|"),
);
