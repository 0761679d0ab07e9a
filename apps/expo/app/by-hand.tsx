export { ByHandScreen as default } from "@recipe-writer/app/features/edit/by-hand-screen";
