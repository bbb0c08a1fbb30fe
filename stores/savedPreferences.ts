import { defineSetting } from "@/db/settings";
import { i18n } from "@/locales/index";
import type { Context } from "@/services/context";
import { problemOf } from "@/services/errors";
import { DEFAULT_PREFERENCES, type Preferences, usePreferences } from "@/stores/preferences";
import { showSnackbar } from "@/stores/snackbar";

const saved = defineSetting<Preferences>("preferences");
let stopSaving: (() => void) | undefined;

/** Loads the preferences, and saves each later change. */
export async function keepPreferences(ctx: Context): Promise<void> {
  stopSaving?.();
  usePreferences.setState({ ...DEFAULT_PREFERENCES, ...(await ctx.db.read(saved.get)) });
  stopSaving = usePreferences.subscribe((preferences) =>
    ctx.db
      .write((tx) => saved.set(tx, preferences))
      .catch((error) => showSnackbar(i18n.t(`errors:${problemOf(error).code}`))),
  );
}
