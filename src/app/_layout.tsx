export { RootLayout as default } from "@/bootstrap/root-layout";
export { CrashScreen as ErrorBoundary } from "@/recovery/crash-screen";
