import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { CODE_FONT } from "@/components/account/codeFont";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE } from "@/components/ui/theme";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { isLocalhost } from "@/services/account/address";
import type { ShownCode } from "@/services/account/devices";
import { copyText } from "@/services/device/clipboard";
import { showSnackbar } from "@/stores/snackbar";
import { useSync } from "@/stores/sync";
import { MINUTE, SECOND } from "@/utils/time";

const QR_SIZE = 232;
/** Dark on light in both modes, since scanners look for that. */
const QR_COLORS = { color: "#000000", backgroundColor: "#FFFFFF" };

interface Props {
  shown: ShownCode;
  onRenew: () => void;
  /** A button that passes the code on in another way, such as the share sheet. */
  children?: ReactNode;
}

/** A code to scan, read out or copy, for as long as it lasts. */
export function CodeCard({ shown, onRenew, children }: Props) {
  const { t } = useTranslation("account");
  const format = useFormat();
  const relayUrl = useSync((sync) => sync.account?.relayUrl);
  const { code, qr, expiresAt } = shown;
  const left = expiresAt - useNow(5 * SECOND);
  const copy = async () =>
    showSnackbar(t((await copyText(code)) ? "code.copied" : "code.notCopied"));

  if (left <= 0) {
    return (
      <EmptyState
        icon="timer-sand-complete"
        title={t("code.expired")}
        action={{ label: t("code.again"), onPress: onRenew }}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t("code.qr")} style={styles.qr}>
        <QRCode value={qr} size={QR_SIZE} quietZone={SPACE.xl} {...QR_COLORS} />
      </View>
      <View style={styles.text}>
        <Text selectable center variant="title" style={styles.code}>
          {code}
        </Text>
        <Text center variant="small" tone="muted">
          {t("code.validFor", { span: format.duration(Math.ceil(left / MINUTE) * 60) })}
        </Text>
        <Text selectable center variant="small" tone="muted">
          {t("code.relay", { relay: relayUrl })}
        </Text>
      </View>
      {relayUrl && isLocalhost(relayUrl) && (
        <View style={styles.text}>
          <Notice message={t("code.localOnly")} />
        </View>
      )}
      <View style={styles.buttons}>
        <Button mode="tonal" icon="content-copy" label={t("code.copy")} onPress={copy} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingHorizontal: SPACE.sm },
  qr: { borderRadius: RADIUS.field, overflow: "hidden" },
  text: { alignSelf: "stretch", gap: 2 },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACE.sm },
  code: { fontFamily: CODE_FONT },
});
