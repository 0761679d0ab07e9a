export const PULSES = `
bean > white _, kidney _/red kidney _/rajma, black _/black turtle _, pinto _, borlotti/cranberry bean,
  adzuki/aduki/azuki, mung _/moong, black eyed pea/black eyed _/cowpea, flageolet, mixed _
white bean > cannellini/cannellini bean/white kidney bean, haricot bean/navy bean,
  great northern bean, butter bean/lima bean
lentil > red _/red split _/split red _/masoor dal, *green _, *brown _, black _/beluga _,
  puy _/french _/french green _, yellow _
dal > toor _/tuvar _/arhar _/split pigeon pea, moong _/mung _, urad _/black gram, chana _, masoor dal
split pea > yellow _, green _
chickpea/garbanzo/garbanzo bean/chana => aquafaba/chickpea water/chickpea liquid
broad bean/fava bean/fava/faba bean, soybean/soya bean, pigeon pea/gungo pea, marrowfat pea
`;

export const GRAINS = `
rice > *white _, brown _/wholegrain _, long grain _/long grain white _, short grain _, medium grain _
long grain rice > basmati/basmati rice, jasmine rice/thai fragrant rice
white rice > long grain rice, short grain rice
short grain rice > sushi rice/japanese rice, risotto rice, paella rice/bomba rice/calasparra rice, pudding rice
risotto rice > *arborio/arborio rice, carnaroli/carnaroli rice, vialone nano
sticky rice/glutinous rice/sweet rice, wild rice, black rice/forbidden rice, red rice, poha/flattened rice,
  quinoa, couscous, pearl couscous/israeli couscous/giant couscous/ptitim, bulgur/bulgur wheat/cracked wheat,
  freekeh, farro/emmer, spelt, barley/pearl barley, millet, buckwheat/kasha/buckwheat groat, amaranth,
  teff, sorghum, wheat berry, polenta/cornmeal/maize meal, grits, hominy, semolina/sooji/rava,
  tapioca/tapioca pearl/sago, wheat germ, wheat bran/bran, oat bran, popcorn/popping corn/popcorn kernel
oat/oatmeal > *rolled _/porridge _/old fashioned _/jumbo _/old fashioned rolled _,
  quick _/instant _/quick cooking _, steel cut _/pinhead _/irish _
cereal/breakfast cereal > cornflake, granola, muesli, rice krispie/puffed rice/rice bubble, weetabix/weetbix, bran flake
pasta > long _, short _/_ shape, lasagne/lasagne sheet/lasagne noodle, orzo/risoni, egg _
long pasta > spaghetti, linguine, tagliatelle, fettuccine, pappardelle, bucatini, spaghettini,
  angel hair/capellini, tagliolini
short pasta > penne/penne rigate, fusilli/rotini, rigatoni, farfalle/bow tie pasta, orecchiette, ziti,
  macaroni/elbow macaroni/elbow pasta, conchiglie/pasta shell/shell pasta, ditalini, gemelli,
  cavatappi, casarecce, trofie, paccheri, cavatelli
pasta: spaghetti/spaghetti _, linguine/linguine _, tagliatelle/tagliatelle _, fettuccine/fettuccine _,
  pappardelle/pappardelle _, penne/penne _, fusilli/fusilli _, rigatoni/rigatoni _, farfalle/farfalle _,
  macaroni/macaroni _, orecchiette/orecchiette _, bucatini/bucatini _, ziti/ziti _
ravioli, tortellini, cannelloni, gnocchi/potato gnocchi, spatzle/spaetzle, pierogi, gyoza/potsticker
noodle > egg _, rice _, udon, soba/buckwheat noodle, ramen, somen, instant _, wheat _, hokkien _,
  glass _/cellophane _/bean thread _/mung bean _, vermicelli, shirataki
rice noodle > rice vermicelli/rice vermicelli noodle, flat _/rice stick/pad thai noodle
flour > *plain _/all purpose _/ap _/plain white _/white _/maida/wheat _, 00 _/tipo 00 _/pasta _,
  bread _/strong _/strong white _/strong white bread _/strong bread _/bakers _
flour: self raising _, wholemeal _/whole wheat _/wholegrain _/atta, cake _, pastry _, rye _, spelt _,
  buckwheat _, rice _, glutinous rice _/sweet rice _/sticky rice _/mochiko, coconut _, oat _, soy _,
  chickpea _/gram _/besan/garbanzo _, gluten free _, semolina _/durum _, chestnut _, teff _, cassava _,
  tapioca _/tapioca starch, potato starch/potato _, masa harina/masa, cornstarch/corn _/maize starch,
  arrowroot/arrowroot powder/arrowroot starch, vital wheat gluten, matzo meal
bread/loaf > *white _, *sandwich _, wholemeal _/whole wheat _/brown _/wholegrain _/granary _,
  sourdough, rye _, multigrain _, baguette/french bread/french stick, ciabatta, country _/farmhouse _
bread => toast, fresh breadcrumb/soft breadcrumb/fresh white breadcrumb
breadcrumb > panko/panko crumb/japanese breadcrumb, *dried _/dry _, *white _, *fresh _
flatbread > pita/pita bread/pita pocket, naan/naan bread/nan bread, roti/chapati, paratha, lavash
tortilla > flour _/wheat _/_ wrap, corn _
crouton, bread roll/dinner roll/bap/white roll/crusty roll, burger bun/hamburger bun, hot dog bun/hot dog roll, brioche bun, bao/bao bun,
  brioche, challah, focaccia, pumpernickel, soda bread, cornbread, garlic bread, banana bread, bagel,
  english muffin, crumpet, croissant, panettone, injera, arepa, taco shell, tostada, poppadom, matzo,
  breadstick/grissini, pizza base/pizza crust, pizza dough, sourdough starter/levain
pastry > puff _, shortcrust _/shortcrust/pie crust/pie dough/pie _, filo/filo dough
wonton wrapper/wonton skin, dumpling wrapper/gyoza wrapper, spring roll wrapper/egg roll wrapper,
  rice paper/rice paper wrapper, rice cake, tteok, kataifi
`;
