export { HistoryScreen as default } from "@recipe-writer/app/features/tested/history-screen";
