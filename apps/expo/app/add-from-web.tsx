export { ImportScreen as default } from "@recipe-writer/app/features/import/screen";
