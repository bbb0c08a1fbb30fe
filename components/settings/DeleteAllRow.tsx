import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteAllDialog } from "@/components/settings/DeleteAllDialog";
import { Row } from "@/components/ui/Row";
import { countPending } from "@/db/sync/counts";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { isSignedIn, loadEngine, useSync } from "@/stores/sync";

/** With an account, it says what the relay's copy would not bring back. */
function SyncAwareDialog({ onDismiss }: { onDismiss: () => void }) {
  const ctx = useAppContext();
  const { t } = useTranslation("settings");
  const account = useSync((sync) => sync.account);
  const userId = account?.signedOut === "accountDeleted" ? undefined : account?.userId;
  const pending = useLiveQuery(
    async (session) => (userId ? countPending(session, userId) : undefined),
    { ignoresCommits: true },
    [userId, useSync(({ state }) => state.queued + state.photosToSend)],
  );
  const unsent = pending ? pending.queued + pending.setAside + pending.photosToSend : 0;
  const warnings = [
    unsent > 0 && t("deleteAll.unsent", { count: unsent }),
    userId && account?.hasUnconfirmedWords && t("deleteAll.keyUnsaved"),
  ];

  async function deleteSynced() {
    const { deleteSyncedData } = await import("@/services/account/deletion");
    await deleteSyncedData(loadEngine(ctx), { skipsDownload: true });
  }

  async function signOut() {
    await (await import("@/services/account/signIn")).signOut(loadEngine(ctx));
  }

  return (
    <DeleteAllDialog
      deleteSynced={isSignedIn({ account }) ? deleteSynced : undefined}
      warning={warnings.filter(Boolean).join(" ")}
      signOut={isSignedIn({ account }) ? signOut : undefined}
      onBackUp={() => {
        onDismiss();
        router.navigate("/backup");
      }}
      onDismiss={onDismiss}
    />
  );
}

export function DeleteAllRow() {
  const { t } = useTranslation("settings");
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Row
        destructive
        icon="delete-forever-outline"
        label={t("deleteAll.title")}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {isAsking && <SyncAwareDialog onDismiss={() => setAsking(false)} />}
    </>
  );
}
