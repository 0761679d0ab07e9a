export { SamplesScreen as default } from "@recipe-writer/app/features/samples/screen";
