export { CookingScreen as default } from "@recipe-writer/app/features/cooking/screen";
