import { type App, launch } from "./app";
import { putRecipe } from "./recipe-files";

export const RICE = `Pork rice
Serves 2
Ingredients:
- 200 g rice
- 150 g pork
- 1 onion
Tools:
- saucepan
Steps:
1. Put the rice in a saucepan of water and simmer 10 min.
2. Fry the pork and the onion until cooked through, then stir in the rice.`;

export const openRice = async () => {
  putRecipe(RICE);
  const app = await launch();
  await app.tap(/Pork rice.*Serves/);
  await app.see("200 g rice");
  return app;
};

export const suggest = async (app: App, dish: string) => {
  await app.tap("New recipe");
  await app.type("Dish", dish);
  await app.tap("Suggest");
};
