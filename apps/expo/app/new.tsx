export { NewRecipeScreen as default } from "@recipe-writer/app/features/new-recipe/screen";
