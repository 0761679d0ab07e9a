/** The first word of a group stands for the rest, in whatever name they occur. All are singular. */
const GROUPS = `
  chilli/chili/chile/chilly yogurt/yoghurt/yoghourt/yogourt canned/tinned filo/phyllo/fillo
  pita/pitta donut/doughnut licorice/liquorice whisky/whiskey gelatin/gelatine fillet/filet
  flavored/flavoured unflavored/unflavoured flavoring/flavouring coloring/colouring/color/colour
  savory/savoury crystallized/crystallised caramelized/caramelised mold/mould aluminum/aluminium
  lasagne/lasagna hummus/houmous/hommus/humous dal/dhal/daal/dahl choy/choi omelet/omelette
  sichuan/szechuan/szechwan/sechuan cardamom/cardamon/cardomom turmeric/tumeric raising/rising
  skim/skimmed barbecue/barbeque/bbq ketchup/catsup mayonnaise/mayo vegetable/veg/veggie
  chocolate/choc shiitake/shitake portobello/portabella/portabello/portobella
  halloumi/haloumi/hallumi fettuccine/fettucine/fettucini linguine/linguini kimchi/kimchee
  chapati/chapatti/chappati mandoline/mandolin poppadom/papadum/pappadam/poppadum/papad
  tahini/tahina bulgur/bulghur/bulgar/burghul asafoetida/asafetida/hing matzo/matzah/matzoh
  extract/essence lychee/litchi pimento/pimiento sumac/sumak/sumach cremini/crimini
`;

export const SPELLINGS = new Map(
  GROUPS.trim()
    .split(/\s+/)
    .flatMap((group) => {
      const [first = "", ...others] = group.split("/");
      return others.map((other) => [other, first] as const);
    }),
);
