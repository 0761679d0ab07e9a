export { InventoryScreen as default } from "@recipe-writer/app/features/inventory/screen";
