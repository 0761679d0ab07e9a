export { PasteReviewScreen as default } from "@recipe-writer/app/features/inventory/paste-review";
