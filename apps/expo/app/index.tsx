export { LibraryScreen as default } from "@recipe-writer/app/features/library/screen";
