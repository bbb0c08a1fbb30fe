export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
export { Shell as default } from "@/components/shell/Shell";

// A screen opened by its address has the tabs to go back to.
export const unstable_settings = { anchor: "(tabs)" };
