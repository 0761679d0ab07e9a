export const DRINKS = `
wine > red _, white _, rose _
red wine > merlot, cabernet sauvignon/cabernet, pinot noir, shiraz/syrah, malbec, chianti, rioja, burgundy
white wine > sauvignon blanc, chardonnay, pinot grigio/pinot gris, riesling, muscadet, chablis
sparkling wine > champagne, prosecco, cava, cremant
rice wine > shaoxing/shaoxing wine/chinese cooking wine/shaohsing wine/chinese rice wine, sake/cooking sake
sherry > fino, amontillado, oloroso, manzanilla, pedro ximenez
mirin, port/port wine, madeira/madeira wine, marsala/marsala wine, vermouth, dessert wine, ginger wine
beer > lager/pilsner, ale, stout/guinness, porter, wheat _
ale > pale _/ipa, brown _
cider/hard cider/apple cider, perry, mead
brandy > cognac, armagnac
whisky > bourbon, scotch, rye _, irish _
rum > white _/light _, dark _, golden _/gold _, spiced _
orange liqueur > cointreau, triple sec, grand marnier, curacao
coffee liqueur > kahlua, tia maria
vodka, gin, sloe gin, tequila, mezcal, cachaca, pisco, soju, grappa, kirsch, calvados/apple brandy,
  amaretto/almond liqueur, frangelico/hazelnut liqueur, irish cream/baileys, limoncello, campari, aperol,
  pastis/pernod, ouzo, sambuca, absinthe, schnapps, creme de cassis/cassis, creme de menthe, pimms,
  coconut liqueur/malibu/coconut rum, elderflower liqueur/st germain, grenadine, orgeat
bitters > *angostura/aromatic bitters, orange _
sparkling water/soda water/club soda/seltzer/seltzer water/carbonated water/fizzy water/sparkling mineral water,
  tonic water/tonic, mineral water, coconut water, ginger ale, ginger beer, root beer, lemonade,
  cola/coke/coca cola, kombucha, orange squash
juice: apple _, pineapple _, cranberry _, tomato _, grape _, pomegranate _, mango _, carrot _, clam _,
  cherry _, pear _, beetroot _/beet _
coffee > espresso, *ground _, *black _/filter _/strong _, _ bean
instant coffee/coffee granule/instant coffee granule, espresso powder/instant espresso/instant espresso powder
tea/tea bag/tea leaf > *black _/english breakfast _, green _, earl grey, jasmine _, oolong, chai, rooibos
matcha/matcha powder/matcha tea/green tea powder/matcha green tea
`;
