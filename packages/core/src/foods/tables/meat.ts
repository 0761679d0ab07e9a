export const MEAT = `
meat > beef, pork, lamb, chicken, turkey, veal, mutton, goat, venison, duck, rabbit
chicken > *whole chicken/roasting chicken, _ breast/_ fillet, _ thigh, _ leg/_ maryland/_ leg quarter,
  _ drumstick/drumstick, _ tender/_ tenderloin
whole chicken => chicken breast, chicken thigh, chicken leg, chicken drumstick
chicken breast => chicken cutlet/chicken escalope
chicken: _ wing, _ liver, _ heart, _ gizzard, _ feet, _ bone/_ carcass, _ skin, _ nugget, _ sausage
cooked chicken/roast chicken/rotisserie chicken/roasted chicken/barbecue chicken
chicken => cooked chicken
turkey > *whole turkey, _ breast, _ thigh, _ leg, _ crown
duck > *whole duck, _ breast, _ leg
goose, quail, pheasant, partridge, pigeon/squab, guinea fowl, poussin/cornish hen/cornish game hen,
  grouse, hare, boar, bison, kangaroo, capon, woodcock, snipe, mallard, poultry, hogget, elk/moose,
  reindeer/caribou, ostrich, horse meat, game meat/mixed game, suckling pig, offal, ox heart/beef heart,
  lamb heart, turkey wing, duck wing, chicken kiev/chicken kyiv, turkey sausage, duck sausage,
  chicken burger/chicken patty, turkey burger/turkey patty, lamb burger/lamb patty,
  pork burger/pork patty, chicken meatball, turkey meatball, kofta/kofte/kefta
beef > steak/_ steak, stewing _/stewing steak/braising steak/chuck/chuck steak/chuck roast/_ chuck/stew meat/_ stew meat/gravy _,
  brisket/_ brisket, _ shin/_ shank, short rib/_ short rib, topside/_ topside/top round,
  silverside/bottom round, prime rib/rib roast/_ rib, _ cheek/ox cheek
steak/beef steak > sirloin/strip steak/new york strip, ribeye/scotch fillet, rump, flank steak/bavette,
  skirt steak, hanger steak/onglet, flat iron steak, t bone, porterhouse, minute steak,
  fillet steak/beef fillet/beef tenderloin/fillet mignon/eye fillet
pork > _ shoulder/_ butt/boston butt, _ belly/belly _, _ loin, _ tenderloin/_ fillet, _ leg,
  _ chop/_ cutlet/_ loin chop, _ rib/spare rib/baby back rib/_ spare rib, _ neck/_ collar, _ cheek
lamb > _ leg, _ shoulder, _ shank, _ chop/_ cutlet, _ rack, _ neck, _ loin/_ backstrap, _ breast, _ rump
veal > _ escalope/_ cutlet/_ scallopini, _ shank/_ shin/osso buco, _ chop
mince/ground meat/minced meat > ground beef/minced beef/beef mince/hamburger meat/ground chuck/minced steak/steak mince,
  ground pork/minced pork/pork mince, ground lamb/minced lamb/lamb mince,
  ground chicken/minced chicken/chicken mince, ground turkey/minced turkey/turkey mince,
  ground veal/minced veal/veal mince, ground mutton/minced mutton/mutton mince,
  ground goat/minced goat/goat mince, ground venison/minced venison/venison mince,
  ground bison/minced bison/bison mince, ground duck/minced duck/duck mince
liver > chicken liver, calf _/veal _, lamb _, beef _/ox _, pork _/pig _
kidney, oxtail, tripe, ox tongue/beef tongue, sweetbread, bone marrow/marrow bone, beef bone,
  pig trotter/trotter/pig feet, ham hock/pork hock/pork knuckle, foie gras, pate, pork rind
bacon > *streaky _, back _/canadian _, *smoked _/smoked streaky _, lardon/_ lardon
ham > *cooked _/deli _, smoked _, honey _/honey roast _, black forest _, leg _
cured ham > prosciutto/parma ham/prosciutto crudo/prosciutto di parma, serrano ham/jamon/jamon serrano,
  iberico ham/jamon iberico, speck
sausage/banger > *pork _, beef _, italian _/sweet italian _/hot italian _, chipolata, cumberland _,
  toulouse _, breakfast _, bratwurst, merguez, boerewors, lamb _, venison _,
  lincolnshire _, lorne _, salsiccia, longganisa/longaniza, weisswurst, luganega
sausage => _ meat
smoked sausage > kielbasa/polish sausage, andouille/andouille sausage
chorizo/chorizo sausage, lap cheong/chinese sausage, frankfurter/hot dog/wiener, salami, pepperoni,
  mortadella, nduja, soppressata, coppa/capicola, bresaola, pastrami, corned beef/salt beef, gammon,
  pancetta, guanciale, salt pork, black pudding/blood sausage/morcilla, haggis, meatball,
  spam/luncheon meat, jerky/beef jerky, biltong, turkey bacon, burger patty/beef burger/beef patty
bone: pork _, lamb _, veal _, ham _
tri tip, lamb saddle, lamb kidney, duck liver, giblet, char siu, pulled pork, scrapple, sucuk/sujuk,
  linguica, cotechino, boudin, liverwurst/liver sausage, bologna/devon, pork crackling/chicharron
`;

export const SEAFOOD = `
seafood > fish, shellfish, squid/calamari, octopus, cuttlefish
fish > white _, oily _, tuna, swordfish, mahi mahi, carp, eel, red mullet, kingfish/yellowtail
white fish > cod, haddock, pollock/pollack, hake, coley/saithe, whiting, halibut, plaice, sole,
  flounder, turbot, brill, monkfish, sea bass/branzino/bass, sea bream/bream/dorade, snapper, tilapia,
  barramundi, basa/pangasius, catfish, grouper, ling, flathead, john dory, hoki, perch, pike, skate
oily fish > salmon, trout, mackerel, sardine/pilchard, herring, arctic char, sprat
sole > lemon _, dover _
trout > rainbow _, sea _/ocean _
tuna > ahi, yellowfin, albacore
shellfish > prawn/shrimp, crab, lobster, crayfish/crawfish/yabby, langoustine/scampi, mussel, clam,
  cockle, oyster, scallop
prawn/shrimp > *king _/jumbo _, tiger _
clam > littleneck, quahog, cherrystone, pipi, manila _, razor _, vongole
scallop > *sea _/king _, bay _/queen _
crab => _ meat/white _ meat/lump _ meat
anchovy/anchovy fillet, whitebait, kipper, smoked salmon/lox, gravlax/gravadlax, salt cod/bacalao/bacalhau/saltfish,
  crab stick/surimi/imitation crab, fish finger/fish stick, fish cake, fish ball, caviar, bottarga,
  roe/fish roe, salmon roe/ikura, tobiko, sea urchin/uni, abalone, whelk, snail/escargot, squid ink,
  bonito flake/katsuobushi, dried shrimp/dried prawn, black cod/sablefish, fish bone
grey mullet, pomfret, gurnard, rockfish, walleye, bluefish, smelt, milkfish, hilsa, marlin, conch,
  winkle/periwinkle, moreton bay bug, brown shrimp, fish head
`;
