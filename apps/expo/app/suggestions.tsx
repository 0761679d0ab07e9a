export { SuggestionsScreen as default } from "@recipe-writer/app/features/new-recipe/suggestions-screen";
