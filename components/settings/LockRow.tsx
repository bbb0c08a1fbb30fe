import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { Row, SwitchRow } from "@/components/ui/Row";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { type LockSupport, lockSupport } from "@/services/device/lock";
import { setLockEnabled, useLock } from "@/stores/lock";

/** Asks again on each return, since the user may have left to set a passcode. */
function useLockSupport() {
  const [support, setSupport] = useState<LockSupport>();
  useEffect(() => {
    const ask = () => void lockSupport().then(setSupport);
    ask();
    const watch = AppState.addEventListener("change", ask);
    return () => watch.remove();
  }, []);
  return support;
}

export function LockRow() {
  const { t } = useTranslation("settings");
  const ctx = useAppContext();
  const attempt = useAttempt();
  const isEnabled = useLock((lock) => lock.isEnabled);
  const support = useLockSupport();
  const row = {
    icon: "lock-outline",
    label: t("lock.title"),
    detail: support && t(`lock.${support}`),
  };
  if (support !== "ready") return <Row {...row} />;
  return (
    <SwitchRow
      {...row}
      value={isEnabled}
      onChange={(wanted) => attempt(setLockEnabled(ctx, wanted))}
    />
  );
}
