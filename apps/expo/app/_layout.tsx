import "../global.css";

export { CrashScreen as ErrorBoundary } from "@recipe-writer/app/features/crash/screen";
export { AppRoot as default } from "@recipe-writer/app/provider";
