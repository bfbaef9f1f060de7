export { CrashScreen as ErrorBoundary } from "@/routing/CrashScreen";
export { ScreenStack as default } from "@/routing/gates";
