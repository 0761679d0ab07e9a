/**
 * What a cook does. A row gives what its verbs do, then the verbs; each verb stands in one row.
 * A verb marked ? is as often a food or an adjective ("Brown the beef", "brown sugar"), and a
 * hyphen may also be written as a space or left out.
 */
export const VERBS = `
heats oven: bake roast? blind-bake
heats fry: fry saute sear stir-fry pan-fry shallow-fry sweat scramble brown? crisp? sizzle? caramelise caramelize
heats deep-fry: deep-fry
heats boil: boil parboil blanch pressure-cook
heats simmer: simmer braise poach stew? slow-cook
heats steam: steam
heats grill: grill broil barbecue? griddle? char? chargrill toast? air-fry
heats smoke: smoke?
heats microwave: microwave
heats any: cook
heats warm: heat re-heat warm? melt wilt scald deglaze
readies: pre-heat light? prepare prep gather assemble measure weigh line thaw defrost
cools: cool
cools stores: chill refrigerate freeze
stores: store keep save?
stores preserves: bottle? jar? pickle? preserve? ferment? cure?
waits: rest wait leave let allow proof prove? rise? sit? stand?
waits soaks: soak steep marinate infuse? submerge brine?
serves: serve enjoy eat plate? accompany?
serves tops: garnish? decorate top
tops: sprinkle? scatter drizzle? dust? dot? finish dollop? shower? slather? squeeze?
coats: coat dredge brush? baste rub? spread? glaze? dress? frost? ice? dip? dunk
coats greases: grease spray?
coats greases own-food: butter? oil? flour?
seasons: season spice? sweeten? taste adjust
seasons own-food: salt? pepper?
adds: add put place pour tip throw dump pop nestle introduce return lower insert crack slide lay layer arrange position fill stuff pack? sandwich? moisten
adds portions: spoon ladle scoop drop pipe
adds mixes: stir stir-in fold-in incorporate toss dissolve
mixes: mix combine whisk beat cream? fold knead massage shake fluff work
mixes grinds: whip blend blitz whizz pulse process puree? grind crush mash smash pound?
cuts: chop dice slice mince? cut grate shred halve quarter? carve tear break snap crumble cube? julienne? snip?
trims: peel trim core? debone zest? juice? score prick pierce pick sieve sift
shapes: shape form roll flatten press stretch crimp pinch? pat unroll thread tie wrap seal stack?
shapes portions: divide separate portion? split? share? distribute?
removes: remove lift take take-out transfer reserve set-aside pull invert unmould? unmold? empty scrape move
removes drains: drain strain skim
removes discards: discard
washes: wash rinse scrub wipe clean? dry?
turns: turn flip
repeats: repeat continue
makes: make
handles covers: cover uncover
handles: begin start bring check close open get give grab hold push run set use reduce soften
`;

/** Past forms that no ending gives. */
export const IRREGULAR_PASTS = `
  beaten:beat broken:break brought:bring eaten:eat frozen:freeze ground:grind kept:keep made:make
  risen:rise taken:take torn:tear
`;
