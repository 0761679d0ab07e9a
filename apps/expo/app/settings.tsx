export { SettingsScreen as default } from "@recipe-writer/app/features/settings/screen";
