import { Stack } from "expo-router";
import { useEffect } from "react";
import { stackProps } from "@/components/shell/stackProps";
import { AppContext } from "@/hooks/useAppContext";
import { useHousekeeping } from "@/hooks/useHousekeeping";
import { useReminderUpdates } from "@/hooks/useReminderUpdates";
import type { Context } from "@/services/context";
import { followAccount } from "@/stores/sync";

/** The screens, and whatever runs for as long as the database is open. */
export function OpenApp({ ctx }: { ctx: Context }) {
  useHousekeeping(ctx);
  useReminderUpdates(ctx);
  useEffect(() => followAccount(ctx), [ctx]);
  return (
    <AppContext value={ctx}>
      <Stack {...stackProps} />
    </AppContext>
  );
}
