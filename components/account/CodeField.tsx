import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CODE_FONT } from "@/components/account/codeFont";
import { SECRET_INPUT } from "@/components/account/secretInput";
import { Button } from "@/components/ui/Button";
import { QrScanner } from "@/components/ui/QrScanner";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";

/** A code is scanned, typed or pasted. */
export function CodeField({ onScan, ...input }: TextFieldProps & { onScan(text: string): void }) {
  const { t } = useTranslation("account");
  const [isScanning, setScanning] = useState(false);
  return (
    <>
      <Button
        mode="tonal"
        icon="qrcode-scan"
        label={t("code.scan")}
        onPress={() => setScanning(true)}
        style={styles.scan}
      />
      <TextField
        {...SECRET_INPUT}
        autoCapitalize="characters"
        returnKeyType="go"
        style={styles.code}
        {...input}
      />
      {isScanning && (
        <QrScanner
          onClose={() => setScanning(false)}
          onScan={(text) => {
            setScanning(false);
            onScan(text);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scan: { minHeight: 64, borderRadius: 32 },
  code: { fontFamily: CODE_FONT, fontSize: 18 },
});
