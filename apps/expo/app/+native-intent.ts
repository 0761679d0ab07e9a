export { routeSystemLink as redirectSystemPath } from "@recipe-writer/app/device/incoming/system-links";
