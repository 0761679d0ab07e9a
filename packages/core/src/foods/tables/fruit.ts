export const FRUIT = `
apple > *eating _/dessert _, cooking _, granny smith, gala, fuji, honeycrisp, braeburn, cox,
  pink lady, golden delicious
cooking apple > bramley/bramley apple
pear > conference _, bosc, bartlett/williams pear, anjou, comice
lemon > meyer _
lime > key _, *persian _/tahitian _
orange > *navel _, valencia _, blood _
mandarin/mandarin orange > clementine, satsuma, tangerine
citrus/citrus fruit > lemon, lime, orange, grapefruit, mandarin
lemon => _ juice, _ zest/_ rind/_ peel/_ twist, _ zest and juice/_ juice and zest
lime => _ juice, _ zest/_ rind/_ peel/_ twist, _ zest and juice/_ juice and zest
orange => _ juice/oj, _ zest/_ rind/_ peel/_ twist, _ zest and juice/_ juice and zest
grapefruit => _ juice, _ zest/_ rind/_ peel/_ twist
mandarin/clementine/tangerine => _ juice, _ zest/_ rind/_ peel
yuzu => _ juice, _ zest/_ rind/_ peel
pomegranate => _ seed/_ aril
berry > strawberry, raspberry, blueberry, blackberry/bramble, mixed berry/summer berry, boysenberry,
  loganberry, mulberry, bilberry, huckleberry
cherry > sweet _, sour _/morello _/tart _
melon > cantaloupe/rockmelon/muskmelon, honeydew, galia, charentais
stone fruit > peach, nectarine, plum, apricot
fruit > apple, pear, banana, berry, stone fruit, mango, pineapple, melon, grape, kiwi/chinese gooseberry, orange
watermelon, cranberry, gooseberry, blackcurrant, redcurrant, elderberry, lingonberry, sloe, damson,
  greengage, quince, medlar, fig, rhubarb, papaya/pawpaw, guava, passion fruit, lychee, longan,
  rambutan, mangosteen, durian, jackfruit, breadfruit, dragon fruit/pitaya, star fruit/carambola,
  persimmon/sharon fruit/kaki, physalis/cape gooseberry/ground cherry, feijoa, loquat, kumquat/cumquat,
  pomelo, bergamot, calamansi, finger lime, seville orange/bitter orange, asian pear/nashi/nashi pear,
  prickly pear, custard apple/cherimoya, soursop, crab apple, rose apple, rosehip, acai, ackee,
  tamarind, goji berry/goji, barberry, green papaya, green mango, jujube/red date, kokum
date > medjool, deglet noor
dried fruit/mixed fruit/mixed dried fruit > raisin, sultana/golden raisin, currant/zante currant,
  prune/dried plum, dried apricot, dried cranberry/craisin, dried fig, dried cherry
coconut > young _
desiccated coconut/shredded coconut/dried coconut, coconut flake/flaked coconut/coconut chip
`;

export const NUTS = `
nut > almond, walnut, pecan, hazelnut/filbert/cobnut, cashew, pistachio, macadamia, brazil nut,
  peanut/groundnut/monkey nut, mixed nut
almond => flaked _/sliced _/_ flake, slivered _
ground almond/almond flour/almond meal, ground hazelnut/hazelnut meal/hazelnut flour, chestnut,
  pine nut/pine kernel/pignoli/pinoli, candlenut, tiger nut, ginkgo nut, lotus seed
sesame seed/sesame/til > *white _, black _
pumpkin seed/pepita, sunflower seed, chia seed/chia, hemp seed/hemp heart, mixed seed,
  psyllium/psyllium husk, flaxseed/linseed/flax
flaxseed => ground flaxseed/ground linseed/ground flax/flax meal/flaxseed meal/milled flaxseed
`;
