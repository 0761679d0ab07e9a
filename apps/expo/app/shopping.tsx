export { ShoppingScreen as default } from "@recipe-writer/app/features/shopping/screen";
