export const HERBS = `
herb > basil, parsley, coriander/cilantro/dhania/chinese parsley, mint, dill/dill weed, chive,
  thyme, rosemary, sage, oregano, marjoram, tarragon, chervil, lovage, mixed herb
basil > *sweet basil/italian basil/genovese basil, greek _, purple _
parsley > *flat leaf _/italian _/flat _/continental _/italian flat leaf _, *curly _/curly leaf _
mint > *spearmint/garden mint, peppermint
thyme > lemon _
bay leaf/bay/laurel leaf, thai basil/horapa, holy basil/tulsi, lemon balm, lemon verbena, sorrel,
  summer savory, winter savory, lavender, borage, hyssop, angelica, epazote, shiso/perilla,
  culantro/sawtooth coriander/recao, vietnamese mint/vietnamese coriander/rau ram/laksa leaf,
  lemongrass, curry leaf, makrut lime leaf/kaffir lime leaf/lime leaf, pandan/screwpine,
  fenugreek leaf/methi/kasuri methi/kasoori methi, garlic chive/chinese chive/nira,
  wild garlic/ramson/ramp, herbes de provence, bouquet garni, fines herbes, lemon myrtle,
  italian seasoning/italian herb, chamomile/camomile, elderflower, hibiscus/flor de jamaica,
  rose petal, nasturtium, edible flower, nettle/stinging nettle, mitsuba, hoja santa
`;

export const SPICES = `
salt > *table _/fine _/cooking _/iodized _, *sea _, *kosher _, rock _, himalayan _/pink _
sea salt > flaky _/flaky salt/flaked _/sea salt flake/salt flake/maldon/maldon salt/maldon _,
  fleur de sel
salt: celery _, garlic _, onion _, seasoned _/seasoning _, black _/kala namak, curing _, chicken _
pepper > *black _/black peppercorn
peppercorn > *black peppercorn
peppercorn => pepper, black pepper
white pepper/white peppercorn, pink peppercorn/pink pepper, green peppercorn, long pepper,
  sichuan pepper/sichuan peppercorn, sansho/sansho pepper, lemon pepper, grains of paradise,
  cayenne/cayenne pepper, aleppo pepper/pul biber, urfa biber/urfa pepper, gochugaru,
  espelette pepper/piment despelette, kashmiri chilli powder, chipotle powder, ancho powder,
  chilli powder/red chilli powder/ground chilli
chilli flake/chilli pepper flake/red pepper flake/crushed red pepper/red chilli flake/crushed chilli/crushed red pepper flake/hot pepper flake
paprika > *sweet _/mild _, hungarian _, hot _
smoked paprika/pimenton/smoked spanish paprika > sweet _/smoked sweet paprika, hot _
cumin/jeera, caraway, cinnamon, cassia/cassia bark, nutmeg, mace, clove, star anise, saffron,
  allspice/pimento berry, anise/aniseed, turmeric/haldi, fenugreek/methi seed, asafoetida, sumac,
  juniper, nigella/kalonji/black onion seed, ajwain/carom, amchur/amchoor/mango powder, annatto/achiote,
  fennel seed/saunf, ground fennel, celery seed, dill seed, poppy seed, mahlab/mahleb, mastic,
  ground ginger/ginger powder/powdered ginger/dried ginger, wattleseed, black cardamom, tonka bean,
  garlic powder/granulated garlic/garlic granule, onion powder/granulated onion/onion granule,
  mustard powder/dry mustard/ground mustard/english mustard powder, coriander seed,
  ground coriander/coriander powder, dried lime/black lime/loomi, anardana, file powder,
  msg/monosodium glutamate, turmeric root
cardamom/elaichi > *green _
cinnamon > ceylon _
mustard seed > black _/brown _, yellow _/white _
curry powder > madras _, medium _, hot _
garam masala, chaat masala, tandoori masala, sambar powder, panch phoron/panch phoran, ras el hanout, baharat,
  zaatar/zatar, dukkah/dukka/duqqa, berbere, advieh, furikake, old bay/old bay seasoning, tajin,
  five spice/chinese five spice/5 spice/chinese 5 spice, shichimi/togarashi/shichimi togarashi,
  mixed spice, pumpkin spice/pumpkin pie spice, pickling spice, sazon, quatre epices, gomasio
seasoning/spice/spice mix/spice blend: cajun _, creole _, taco _, fajita _, jerk _, poultry _,
  adobo _, steak _, everything bagel _, peri peri _/piri piri _
`;
