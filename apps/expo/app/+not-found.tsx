export { NotFoundScreen as default } from "@recipe-writer/app/features/not-found/screen";
