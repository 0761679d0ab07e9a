/**
 * Words that say what a food is like. A row gives a kind, a bearing and any marks, which
 * ../descriptors.ts explains, and then its words. Each word stands in one row, and a hyphen may also
 * be written as a space or left out.
 *
 * Stored names are keyed without the "neutral" and "form" words, so those rows must stay as they are.
 */
export const DESCRIPTORS = `
size neutral: large medium small big
size mild: jumbo extra-large
size: smallish largish largeish huge tiny sm md med lg lge xl
fullness: heaped heaping level rounded scant generous
build neutral: plump
build mild: thick thin good little
build: full fat long hefty healthy

manner neutral: very finely roughly coarsely thinly thickly freshly lightly slightly neatly evenly perfectly
manner: firmly loosely tightly gently thoroughly diagonally partially fully well just

task form cut: chopped diced sliced grated
task form: melted beaten peeled toasted
task neutral: softened trimmed washed chilled lukewarm
task mild cut: halved quartered cubed shredded shaved crumbled torn
task mild: boned skinned shelled deveined seeded de-seeded cleaned scrubbed drained rinsed sifted packed cracked hulled thawed defrosted uncooked room-temperature
task homemade cut: minced crushed
task homemade: mashed pureed puréed soaked squeezed
task homemade ready: steamed hard-boiled soft-boiled
task ready: hard-cooked soft-cooked
task cut: julienned snipped slivered segmented spiralised spiralized
task: cored stemmed shucked husked de-boned scaled gutted strained sieved whisked smashed bruised juiced zested picked warmed cooled de-bearded de-stemmed de-stoned de-scaled muddled scored butterflied topped tailed

process neutral: pitted
process mild: stoned
process homemade: blanched whipped brewed
process homemade ready: cooked roasted boiled baked fried grilled
process changing: ground
process cut: cut flaked pounded
process: made milled pressed broken

colour narrowing: red green yellow white black brown purple pink golden dark light

state form: underripe stale boneless skinless
state neutral: fresh ripe firm juicy nice best organic unwaxed cold warm boiling runny decent lovely
state mild: whole raw frozen dry plain natural pure regular ordinary standard normal basic good-quality high-quality fine coarse thick-cut thin-cut young tender soft lean extra-lean bone-in skin-on unshelled tail-on seedless unpeeled salted unsalted unsmoked unsweetened unbleached unflavored unrefined low-fat reduced-fat full-fat non-fat fat-free low-sodium reduced-sodium low-salt reduced-salt no-salt free-range grass-fed home-made store-bought shop-bought ready-made ready-rolled prepared day-old overripe mild mature aged live rindless crustless crisp crispy strong local sharp smooth creamy crunchy chunky clear crusty heavy non-stick ovenproof heatproof deep shallow wide heavy-based heavy-bottomed
state mild ready: leftover
state homemade ready: poached scrambled
state changing: sweet sweetened sour hot spiced flavored stuffed marinated breaded battered creamed puffed malted wild bitter dairy-free iced frosted glazed coated filled infused seasoned sprouted
state changing preserved: dried sun-dried freeze-dried dehydrated pickled preserved fermented candied glace crystallized jarred powdered instant condensed evaporated
state changing preserved ready: smoked cured canned
state changing imitation: vegan vegetarian mock imitation
state preserved: desiccated
state imitation: meatless meat-free plant-based faux
state ready: pre-cooked ready-cooked rotisserie confit pulled deli
state: low high unripe neutral flat mixed assorted reduced browned charred caramelized all-purpose

noun mild: quality extra baby mini sized size
noun homemade ready: roast
noun narrowing: orange
noun changing: sea water
`;
