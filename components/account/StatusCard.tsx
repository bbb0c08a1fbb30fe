import { useTranslation } from "react-i18next";
import { Progress } from "@/components/sync/Progress";
import { Button } from "@/components/ui/Button";
import { LeadCard } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { useSyncProblemText } from "@/hooks/useSyncTask";
import { lastSyncSetting } from "@/services/account/store";
import { statusOf, useSync } from "@/stores/sync";
import { engineOf } from "@/stores/syncEngine";
import { MINUTE } from "@/utils/time";

const PHOTOS_WAITING = ["photosToSend", "photosToFetch"] as const;
const WAITING = ["queued", ...PHOTOS_WAITING] as const;
const STRAYS = ["unreadable", "setAside"] as const;

export function StatusCard() {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const format = useFormat();
  const word = useSyncProblemText();
  const now = useNow(MINUTE / 4);
  const status = useSync(statusOf);
  const state = useSync((sync) => sync.state);
  const stored = useLiveQuery(lastSyncSetting.get, { tables: [lastSyncSetting.table] });

  const isOn = status !== "off";
  const isStuck = status === "offline" || status === "error";
  const lastSyncAt = (isOn && state.lastSyncAt) || stored;
  const never = isOn ? t("status.never") : undefined;
  const present = <Name extends keyof typeof state>(names: readonly Name[]) =>
    names.filter((name) => isOn && state[name] !== 0);

  return (
    <>
      <LeadCard
        label={t("status.label")}
        value={t(`status.${status}`)}
        detail={
          lastSyncAt ? t("status.lastSync", { when: format.relative(lastSyncAt, now) }) : never
        }
      >
        {(isStuck || !isOn) && (
          <Text variant="small" tone="onContainer">
            {t(`status.${status}Detail`)}
          </Text>
        )}
        {state.download && <Progress label={t("status.download")} {...state.download} />}
        {state.upload && <Progress label={t("status.upload")} {...state.upload} />}
        {present(state.upload ? PHOTOS_WAITING : WAITING).map((name) => (
          <Text key={name} variant="label" tone="onContainer">
            {t(`status.${name}`, { count: state[name] })}
          </Text>
        ))}
        {isStuck && <Button label={t("status.syncNow")} onPress={() => engineOf(ctx).syncNow()} />}
      </LeadCard>
      {isOn && state.problem && <Notice kind="error" message={word(state.problem)} />}
      {present(STRAYS).map((name) => (
        <Notice key={name} kind="warning" message={t(`trouble.${name}`, { count: state[name] })} />
      ))}
    </>
  );
}
