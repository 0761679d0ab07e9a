export { RecipeScreen as default } from "@recipe-writer/app/features/recipe/screen";
