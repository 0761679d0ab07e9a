export { CorrectionScreen as default } from "@recipe-writer/app/features/recipe/correction-screen";
