import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AccountNotices } from "@/components/account/AccountNotices";
import { GoneNotice } from "@/components/sync/GoneNotice";
import { STATUS_ICONS } from "@/components/sync/statusIcons";
import { Notice } from "@/components/ui/Notice";
import { SPACE } from "@/components/ui/theme";
import { type AccountNoticeList, useAccountNotices } from "@/hooks/useAccountNotices";
import { type SyncNoticeList, useSyncNotices } from "@/hooks/useSyncNotices";

const navigationAction = (label: string, href: Href) => ({
  label,
  onPress: () => router.navigate(href),
});

interface Props {
  notices: SyncNoticeList;
  account?: AccountNoticeList;
}

/** These come and go at any moment, so they belong below the quick-add buttons. */
export function SyncNotices({ notices, account }: Props) {
  const { t } = useTranslation(["account", "sharing", "trash"]);
  const { gone, replaced, held } = notices;
  const toAccount = navigationAction(t("trouble.open"), "/account");
  const shown = [
    ...gone.map((notice) => <GoneNotice key={notice.id} notice={notice} />),
    ...held.map(({ trackerId, name, why }) => (
      <Notice
        key={trackerId}
        kind="warning"
        title={t(why === "differs" ? "differs.title" : "away.title", { name })}
        message={t(why === "differs" ? "differs.notice" : `trouble.${why}`)}
        action={
          why === "newcomers"
            ? navigationAction(t("trouble.review"), `/tracker/${trackerId}/sharing`)
            : toAccount
        }
      />
    )),
    !!account?.count && <AccountNotices key="account" notices={account} />,
    replaced > 0 && (
      <Notice
        key="replaced"
        icon="history"
        message={t("trash:replaced.notice", { count: replaced })}
        action={navigationAction(t("trash:replaced.compare"), "/replaced")}
      />
    ),
  ].filter(Boolean);
  return shown.length > 0 && <View style={styles.notices}>{shown}</View>;
}

export const TrackerNotices = ({ trackerId }: { trackerId: string }) => (
  <SyncNotices notices={useSyncNotices(trackerId)} account={useAccountNotices("tracker")} />
);

/** Home's notices follow its cards, where they can be out of sight, so its bar points to them. */
export function useHomeNotices() {
  const { t } = useTranslation("account");
  const notices = useSyncNotices();
  const account = useAccountNotices("home");
  const count = notices.count + account.count;
  const icon = account.hasError ? STATUS_ICONS.error : "bell-badge-outline";
  const bell = { icon, ...navigationAction(t("trouble.bell", { count }), "/account") };
  return {
    actions: count > 0 ? [bell] : [],
    list: <SyncNotices notices={notices} account={account} />,
  };
}

const styles = StyleSheet.create({ notices: { gap: SPACE.md } });
