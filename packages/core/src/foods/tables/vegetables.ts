export const LEAVES = `
lettuce > iceberg, romaine/cos, little gem/gem/baby gem, oak leaf, lollo rosso, batavia,
  butterhead/bibb/butter lettuce/boston lettuce/round lettuce
salad leaf/salad greens/mixed greens/mixed leaf/mixed salad/mesclun/spring mix/mixed salad leaf > lettuce,
  rocket/arugula/roquette/rucola, lambs lettuce/mache/corn salad, mizuna, frisee/curly endive
spinach/palak > *english _, *leaf _
kale > *curly _, cavolo nero/tuscan _/lacinato _/black _/dinosaur _
chard/swiss chard/silverbeet > rainbow chard/ruby chard
cabbage > *green _, *white _, savoy, hispi/pointed cabbage/sweetheart cabbage, red _/purple _
greens/leafy greens > spinach, kale, chard, collard greens/collard, spring greens, mustard greens,
  turnip greens/turnip top, beet greens/beetroot leaf/beet leaf, dandelion greens, callaloo
napa cabbage/chinese cabbage/chinese leaf/wombok/napa, bok choy/pak choy/buk choy/pok choy,
  choy sum/yu choy, gai lan/kai lan/chinese broccoli, tatsoi, watercress, cress/garden cress,
  water spinach/morning glory/kangkong/ong choy, radicchio/treviso, escarole, purslane,
  endive/chicory/belgian endive/witlof/witloof, pea shoot/pea tendril, microgreens/micro herb,
  vine leaf/grape leaf, banana leaf, lotus leaf, fig leaf, betel leaf, molokhia, warrigal greens
`;

export const VEGETABLES = `
onion > *yellow _/brown _/cooking _, *white _, red _/purple _, spanish _, sweet _/vidalia/vidalia _
spring onion/scallion/green onion/salad onion/green shallot, pearl onion/pickling onion/button onion/silverskin onion,
  cipollini/cipollini onion, leek, garlic scape, black garlic, negi
shallot/eschalot/french shallot > banana shallot/echalion, asian shallot/thai shallot
garlic/garlic clove/clove garlic, ginger/ginger root/root ginger, galangal, horseradish, wasabi
potato/spud/aloo/tattie > floury _/starchy _, waxy _, *white _, red _/red skinned _, purple _
floury potato > russet/russet potato/idaho potato, maris piper/maris piper potato, sebago potato,
  king edward/king edward potato, baking potato/jacket potato
waxy potato > new potato/baby potato/salad potato/chat potato, charlotte potato, jersey royal,
  fingerling/fingerling potato/kipfler potato, yukon gold/yukon gold potato, desiree potato
sweet potato/kumara/camote/batata, yam, cassava/yuca/manioc, taro/dasheen/eddoe, ube/purple yam, jicama/yam bean,
  jerusalem artichoke/sunchoke, celeriac/celery root, swede/rutabaga/neep/yellow turnip, turnip, parsnip, salsify,
  kohlrabi, daikon/mooli/daikon radish/white radish, lotus root, burdock/gobo, parsley root,
  carrot, radish, beetroot/beet, water chestnut, bamboo shoot, heart of palm/palm heart
tomato > cherry _/cherry tom, grape _, plum _/roma _, *vine _/vine ripened _/truss _, beef _/beefsteak _,
  heirloom _/heritage _, *salad _
green tomato, tomatillo, tamarillo/tree tomato
bell pepper/capsicum/sweet pepper > red _/red pepper, green _/green pepper, yellow _/yellow pepper,
  orange _/orange pepper, romano pepper/pointed pepper
chilli/chilli pepper/hot pepper > red _, green _, birds eye _/thai _/bird _, jalapeno, serrano,
  habanero, scotch bonnet, fresno, finger _, ghost pepper, aji amarillo
dried chilli/dried chilli pepper/dried red chilli > ancho/ancho chilli, guajillo/guajillo chilli,
  pasilla/pasilla chilli, chilli de arbol/arbol chilli, kashmiri chilli, cascabel chilli
pepper/chilli/chilli pepper: poblano/poblano _, anaheim _, padron _, shishito/shishito _, banana _,
  chipotle/chipotle _/chipotle in adobo, piquillo/piquillo _, cubanelle _
aubergine/eggplant/brinjal > japanese _/chinese _/asian _, globe _
pea aubergine/pea eggplant, okra/bhindi/ladies finger, marrow, chayote/choko/chow chow,
  bitter melon/bitter gourd/karela, bottle gourd/lauki/calabash, winter melon/ash gourd, luffa
squash > winter _, summer _
summer squash > courgette/zucchini/baby marrow, pattypan/pattypan squash, yellow squash
winter squash > butternut squash/butternut/butternut pumpkin, acorn squash, delicata/delicata squash,
  kabocha/kabocha squash/japanese pumpkin, spaghetti squash, pumpkin
courgette flower/zucchini flower/zucchini blossom/squash blossom, banana blossom/banana flower
cucumber > *english _/continental _/telegraph _/hothouse _, persian _/lebanese _, kirby _
broccoli/calabrese > broccolini/tenderstem/tenderstem _, purple sprouting _/sprouting _
broccoli rabe/rapini/cime di rapa, cauliflower/gobi, romanesco, brussels sprout/sprout, celery,
  fennel/florence fennel, asparagus, artichoke/globe artichoke, cardoon, samphire/sea bean,
  fiddlehead, nopal/cactus paddle, bean sprout/mung bean sprout, alfalfa/alfalfa sprout, baby corn,
  green bean/french bean/string bean/haricot vert/fine bean/snap bean, runner bean, edamame,
  snake bean/yardlong bean/long bean, mangetout/snow pea, sugar snap/sugar snap pea/snap pea,
  avocado/avo, plantain, corn husk, truffle, cauliflower rice, coleslaw mix
artichoke => _ heart
celery => _ leaf
fennel => _ frond
cauliflower => cauliflower rice
pea > *garden _/green _/english _, petit pois
corn/sweetcorn/corn kernel/sweetcorn kernel > corn on the cob/corn cob/ear of corn/ear corn/sweetcorn cob,
  *canned corn/canned sweetcorn
mushroom > *button _/white _/champignon/closed cup _, chestnut _/cremini/cremini _/brown _/swiss brown _/baby bella _,
  portobello, field _/flat _, shiitake, oyster _, king oyster _/king trumpet _, enoki, shimeji,
  maitake/hen of the woods, straw _, wild _
wild mushroom > porcini/cep/porcini mushroom, chanterelle/girolle/chanterelle mushroom, morel/morel mushroom
wood ear/wood ear mushroom/black fungus/cloud ear
seaweed > nori/laver, kombu/kelp, wakame, dulse, hijiki, arame
root vegetable > carrot, parsnip, swede, turnip, celeriac, beetroot, sweet potato
vegetable > root vegetable, mixed vegetable, broccoli, cauliflower, courgette, green bean, pea, bell pepper
moringa/drumstick pod, ivy gourd/tindora, ridge gourd/turai, snake gourd, cluster bean/guar bean,
  winged bean, celtuce/stem lettuce, oca, malanga/yautia, huitlacoche, fingerroot/krachai, myoga
`;
