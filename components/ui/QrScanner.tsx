import { CameraView } from "expo-camera";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { CameraNotice } from "@/components/ui/CameraNotice";
import { Dialog } from "@/components/ui/Dialog";
import { RADIUS, useAppTheme } from "@/components/ui/theme";
import { type CameraAccess, requestCamera } from "@/services/device/camera";
import { prepareQrReader } from "@/services/device/qrReader";

interface Props {
  /** Called once for each code that comes into view. The text is anyone's: check it. */
  onScan: (text: string) => void;
  onClose: () => void;
}

/** Render it only once the user has asked to scan: it asks for the camera at once. */
export function QrScanner({ onScan, onClose }: Props) {
  const { t } = useTranslation(["photos", "common"]);
  const { colors } = useAppTheme();
  const [access, setAccess] = useState<CameraAccess>();
  const lastText = useRef<string>(null);

  useEffect(() => {
    prepareQrReader()
      .then(requestCamera)
      .then(setAccess, () => setAccess("missing"));
  }, []);

  return (
    <Dialog
      title={t("scan.title")}
      message={access === "granted" ? t("scan.hint") : undefined}
      onDismiss={onClose}
      actions={<Button mode="text" label={t("common:cancel")} onPress={onClose} />}
    >
      {access === "denied" || access === "missing" ? (
        <CameraNotice access={access} otherwise={t("scan.withoutCamera")} />
      ) : (
        <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
          {access === "granted" && (
            <CameraView
              facing="back"
              barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
              onBarcodeScanned={({ data }) => {
                if (data === lastText.current) return;
                lastText.current = data;
                onScan(data);
              }}
              onMountError={() => setAccess("missing")}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADIUS.card, overflow: "hidden" },
});
