import { useEffect } from "react";
import { i18n } from "@/locales/index";
import type { Context } from "@/services/context";
import { sweepCache } from "@/services/device/files";
import { toJpeg } from "@/services/device/jpeg";
import { askToKeepData, keepForOffline } from "@/services/device/offline";
import { runHousekeeping } from "@/services/housekeeping";
import { keepThumbnails } from "@/services/photos/thumbnails";
import { showSnackbar } from "@/stores/snackbar";

/** Long enough for the first screen's queries to go first. */
const DELAY_MS = 500;

const offerUpdate = (reload: () => void) =>
  showSnackbar(i18n.t("shell:update.ready"), {
    label: i18n.t("shell:update.reload"),
    onPress: reload,
  });

export function useHousekeeping(ctx: Context): void {
  useEffect(() => {
    const timer = setTimeout(
      () =>
        Promise.allSettled([
          keepForOffline(offerUpdate),
          runHousekeeping(ctx),
          sweepCache(ctx.now()),
        ]),
      DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [ctx]);

  // Through a function, so that the image library loads only when there is a photo to shrink.
  useEffect(() => keepThumbnails(ctx, (uri, sizeOf) => toJpeg(uri, sizeOf)), [ctx]);

  // Firefox puts the question to the user, so it waits until there is something to keep.
  useEffect(() => {
    const stop = ctx.db.subscribe((changes) => {
      if (changes.every(({ trackerId }) => trackerId === null)) return;
      stop();
      askToKeepData().catch(() => {});
    });
    return stop;
  }, [ctx]);
}
