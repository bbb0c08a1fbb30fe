import { RestartGate } from "@/components/lock/RestartGate";
import { Shell } from "@/components/shell/Shell";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

export default function Root() {
  return (
    <RestartGate>
      <Shell />
    </RestartGate>
  );
}

// A screen opened by its address has the tabs to go back to.
export const unstable_settings = { anchor: "(tabs)" };
