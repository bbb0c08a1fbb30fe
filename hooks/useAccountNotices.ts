// Home and the Tracker screen use this, so it reads the database and loads none of the engine.
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { knownDevicesSetting, retiringSetting } from "@/services/accountStore";
import { isSignedIn, statusOf, useSync } from "@/stores/sync";

/** What the user should know of their account. A tracker shows only why it does not sync. */
export function useAccountNotices(screen: "home" | "tracker" | "account") {
  const account = useSync((sync) => sync.account);
  const isFailing = useSync((sync) => statusOf(sync) === "error");
  const isIn = isSignedIn({ account });
  const showsKeys = !!account && screen !== "tracker";
  const stored = useLiveQuery(
    async (session) =>
      showsKeys
        ? {
            retiring: await retiringSetting.get(session),
            devices: await knownDevicesSetting.get(session),
          }
        : undefined,
    {},
    [showsKeys],
  );

  // Sync & Account has the status at its top.
  const showsStatus = screen !== "account";
  const hasError = showsStatus && isFailing;
  const end = showsStatus && !account?.isEndSeen ? account?.signedOut : null;
  const ended = end === "here" ? null : end;
  const oldKeysWork = !!stored?.retiring?.length;
  const newDevices = (isIn && stored?.devices?.filter(({ isNew }) => isNew)) || [];
  const needsRecoveryKey = showsKeys && isIn && account.hasUnconfirmedWords;
  const flags = [hasError, ended, oldKeysWork, needsRecoveryKey].filter(Boolean);
  const count = flags.length + newDevices.length;
  return { screen, hasError, ended, oldKeysWork, newDevices, needsRecoveryKey, count };
}

export type AccountNoticeList = ReturnType<typeof useAccountNotices>;
