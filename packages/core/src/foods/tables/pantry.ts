export const PANTRY = `
oil/cooking oil > olive _, *vegetable _, *neutral _/flavorless _/flavourless _/frying _, coconut _
olive oil > *extra virgin _/evoo/virgin _, light _
vegetable oil > sunflower oil, rapeseed oil/canola oil/canola, corn oil, soybean oil, safflower oil
neutral oil > vegetable oil, groundnut oil/peanut oil, grapeseed oil, rice bran oil, avocado oil
sesame oil/sesame seed oil > *toasted _/roasted _/dark _
oil: walnut _, hazelnut _, almond _, truffle _, chilli _, mustard _, palm _, pumpkin seed _, garlic _,
  flaxseed _/linseed _, argan _
cooking spray/nonstick spray/oil spray/spray oil/nonstick cooking spray, lard, suet, duck fat, goose fat,
  shortening/vegetable shortening/crisco/copha, dripping/beef dripping/tallow, schmaltz/chicken fat,
  bacon fat/bacon grease, cocoa butter/cacao butter
vinegar > wine _, cider _/apple cider _/acv, *white _/distilled _/distilled white _/spirit _, malt _,
  rice _/rice wine _, balsamic, sherry _, black _/chinkiang _
wine vinegar > red _, white _, champagne vinegar
balsamic glaze/balsamic reduction, verjuice/verjus, raspberry vinegar
sugar > *white _, brown _, raw _/demerara/demerara _/turbinado/turbinado _, cane _
white sugar > *granulated sugar/granulated white sugar, caster sugar/castor sugar/superfine sugar
sugar > *granulated sugar, *caster sugar
caster sugar > golden _
brown sugar/soft brown sugar > *light _/light brown soft sugar/soft light brown sugar/light muscovado sugar,
  dark _/dark brown soft sugar/soft dark brown sugar/dark muscovado sugar, muscovado
sugar: icing _/powdered _/confectioners _/icing mixture, palm _/gula melaka, coconut _, vanilla _,
  jam _/preserving _, pearl _, rock _, cinnamon _
jaggery/gur, piloncillo/panela, honey, molasses/black treacle/treacle/blackstrap molasses,
  pomegranate molasses/pomegranate syrup, malt extract/barley malt syrup, honeycomb
sweetener > stevia, erythritol, xylitol, sucralose
syrup: maple _, golden _/light treacle, agave _/agave/agave nectar, corn _/light corn _, rice _/brown rice _,
  glucose _/liquid glucose, date _, simple _/sugar _, chocolate _, ginger _, elderflower _/elderflower cordial
chocolate > dark _/plain _/bittersweet _/semisweet _, milk _, cooking _/baking _
white chocolate, unsweetened chocolate, cocoa/cocoa powder/cacao powder/cacao, cacao nib/cocoa nib,
  drinking chocolate/hot chocolate, carob, nutella/chocolate hazelnut spread/chocolate spread
chocolate chip/chocolate drop/chocolate morsel > dark _/semisweet _/bittersweet _, milk _
white chocolate chip, marzipan/almond paste, fondant/sugarpaste/ready to roll icing/fondant icing, marshmallow, sprinkles/hundreds and thousands/jimmies/nonpareils,
  caramel/caramel sauce/toffee sauce, dulce de leche, toffee, butterscotch, praline, halva, turkish delight, licorice,
  food coloring, mixed peel/candied peel, glace cherry/candied cherry, maraschino cherry/cocktail cherry,
  crystallized ginger/candied ginger, stem ginger, mincemeat/fruit mince, custard powder, meringue nest
baking powder, baking soda/bicarbonate of soda/bicarb/bicarb soda/sodium bicarbonate/bicarbonate soda/bicarb of soda,
  cream of tartar, agar/agar agar/agar powder, pectin, xanthan gum/xanthan, citric acid, rennet,
  nutritional yeast/nooch, yeast extract/marmite/vegemite, liquid smoke, lye water/kansui, protein powder
gelatin > powdered _/_ powder, leaf _/_ leaf/sheet _
yeast > *dried _/dry _/active dry _/active dried _, fresh _,
  *instant _/fast action _/fast action dried _/easy bake _/rapid rise _/quick _/instant dry _/instant dried _
vanilla > *_ extract/_ flavoring, _ pod/_ bean, _ paste/_ bean paste
vanilla pod => vanilla seed/vanilla bean seed
extract: almond _, peppermint _/mint _, lemon _, orange _, coconut _, coffee _, rum _
rose water, orange blossom water/orange flower water, kewra/kewra water
stock/broth/bouillon > chicken _, vegetable _, beef _, fish _, seafood _, veal _, lamb _, pork _/ham _,
  turkey _, mushroom _, bone _, dashi
stock cube/bouillon cube/stock pot cube/stock powder/bouillon powder > chicken _, vegetable _, beef _, fish _
stock cube => stock
chicken stock cube => chicken stock
vegetable stock cube => vegetable stock
beef stock cube => beef stock
fish stock cube => fish stock
soy sauce/soya sauce/soy/shoyu > *light _, dark _, tamari
hot sauce/hot pepper sauce/hot red pepper sauce/chilli sauce > tabasco/tabasco sauce, sriracha/sriracha sauce, peri peri sauce/piri piri sauce
sauce: fish _/nam pla/nuoc mam, oyster _, hoisin/hoisin _, plum _, black bean _, sweet chilli _, teriyaki _,
  worcestershire/worcestershire _/worcester _, barbecue _, brown _/hp _, tartar _/tartare _, mint _,
  cranberry _, apple _, horseradish _/creamed horseradish/prepared horseradish, satay _/peanut _, xo _,
  sweet soy _/kecap manis/ketjap manis, ponzu/ponzu _, chilli garlic _, enchilada _, buffalo _,
  sweet and sour _, tonkatsu _, adobo _, pizza _, marinara/marinara _/pasta _, tomato _, bechamel/white _
ketchup/tomato ketchup, mayonnaise, aioli, salad cream, ranch dressing, caesar dressing, vinaigrette,
  coconut aminos, chilli crisp/chilli crunch, salsa, salsa verde, guacamole, hummus, tzatziki, tapenade,
  tahini/tahini paste/sesame paste, chimichurri, ajvar, zhoug/zhug, gravy granule, relish, piccalilli
mustard > dijon, *yellow _/american _, english _, wholegrain _/grainy _/seeded _/stone ground _, brown _
pesto/pesto sauce > *basil _/green _, red _
miso/miso paste > *white _/shiro _, red _/aka _, yellow _, brown _
curry paste > red _/thai red _/red thai _, green _/thai green _/green thai _, yellow _/thai yellow _,
  massaman _, panang _, tikka masala _/tikka masala paste/tikka paste, korma _/korma paste, madras _
paste: harissa/harissa _, gochujang/gochujang _, doenjang, doubanjiang/chilli bean _/toban djan, chilli _,
  sambal/sambal oelek, shrimp _/belacan/prawn _, tamarind _/tamarind concentrate, anchovy _, chipotle _,
  garlic _/garlic puree, ginger _/ginger puree, ginger garlic _/ginger and garlic _/garlic and ginger _, red bean _/anko, laksa _, achiote _,
  tomato _/tomato puree/tomato concentrate, wasabi _, lemongrass _, lotus seed _, quince _/membrillo
canned tomato/canned tom > *chopped tomato/chopped tom/diced tomato/canned chopped tomato/canned diced tomato/chopped canned tomato,
  crushed tomato/canned crushed tomato, peeled tomato/canned plum tomato/peeled plum tomato/canned whole tomato/san marzano tomato
passata/tomato passata/strained tomato/sieved tomato, sundried tomato, pumpkin puree/canned pumpkin,
  roasted red pepper/roasted pepper, baked bean, refried bean/frijoles refritos, fermented black bean/douchi, mushy pea,
  creamed corn, coconut milk, coconut cream, creamed coconut, cream of coconut, chestnut puree,
  cream of mushroom soup, cream of chicken soup, tomato soup, crispy onion/fried onion/fried shallot/crispy shallot
olive > black _, green _
black olive > kalamata/kalamata olive, nicoise olive
green olive > castelvetrano olive, manzanilla olive
pickle > *gherkin/dill pickle/pickled cucumber/cornichon/pickled gherkin, bread and butter _
caper, caperberry, sauerkraut, kimchi, pickled onion, pickled ginger/gari/sushi ginger, pimento,
  preserved lemon, pepperoncini, umeboshi, natto, lime pickle, mango pickle, giardiniera, yuzu kosho
chutney > mango _, tomato _, onion _, tamarind _
jam/preserve/conserve > strawberry _, raspberry _, apricot _, blackcurrant _, cherry _, fig _, plum _,
  blueberry _, blackberry _, peach _
marmalade/orange marmalade, lemon curd, redcurrant jelly, chilli jam, apple butter, jelly/jello/jelly crystal
nut butter > peanut butter/pb, almond butter, cashew butter, hazelnut butter
biscuit/cookie > digestive, graham cracker, shortbread, gingersnap/ginger nut, amaretti, oreo,
  speculoos/biscoff, chocolate chip _
ladyfinger/sponge finger/savoiardi/boudoir biscuit, vanilla wafer, cracker, saltine/saltine cracker,
  oatcake, pretzel, potato chip/potato crisp, tortilla chip/corn chip/nacho, french fry/oven chip,
  prawn cracker/shrimp chip, hash brown, stuffing mix, cake mix, pancake mix
candy floss/cotton candy/fairy floss, ice lolly/popsicle/icy pole, icing/frosting, buttercream,
  candy cane, jelly bean, gummy bear, nougat, rose syrup, vanilla powder, malted milk powder,
  edible glitter, gold leaf, tapioca boba/boba, sofrito/sofritto/soffritto, mole paste, baba ganoush,
  pico de gallo, romesco/romesco sauce, amba, tamarind sauce, steak sauce/a1 sauce, maggi seasoning,
  gentlemans relish, branston pickle, pickled jalapeno, pickled beetroot/pickled beet, takuan,
  preserved radish, zha cai/sichuan preserved vegetable, fermented tofu/fermented bean curd, koji
macaroni and cheese/mac and cheese/mac n cheese/macaroni cheese, pork and beans, rice and peas,
  raita, coleslaw, falafel
`;
