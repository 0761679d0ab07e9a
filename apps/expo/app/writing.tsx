export { WritingScreen as default } from "@recipe-writer/app/features/writing/screen";
