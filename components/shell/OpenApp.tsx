import { Stack } from "expo-router";
import { stackProps } from "@/components/shell/stackProps";
import { AppContext } from "@/hooks/useAppContext";
import { useHousekeeping } from "@/hooks/useHousekeeping";
import { useSyncLifetime } from "@/hooks/useSyncLifetime";
import type { Context } from "@/services/context";

/** The screens, and whatever runs for as long as the database is open. */
export function OpenApp({ ctx }: { ctx: Context }) {
  useHousekeeping(ctx);
  useSyncLifetime(ctx);
  return (
    <AppContext value={ctx}>
      <Stack {...stackProps} />
    </AppContext>
  );
}
