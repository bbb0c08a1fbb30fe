import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Notice } from "@/components/ui/Notice";
import { SwitchRow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { eraseAndRestart } from "@/stores/shell";

/** The same in every language. */
const WORD = "DELETE";

interface Props {
  /** Given when there is an account. Resolves once the relay has acknowledged the deletion. */
  deleteSynced?: () => Promise<void>;
  /** Takes this device off the account's list of devices. */
  signOut?: () => Promise<void>;
  /** What someone who counts on the relay's copy should know first. */
  warning?: string;
  /** Undefined when the stored data cannot be opened. */
  onBackUp?: () => void;
  onDismiss: () => void;
}

export function DeleteAllDialog({ deleteSynced, signOut, warning, onBackUp, onDismiss }: Props) {
  const { t } = useTranslation(["settings", "common"]);
  const [typed, setTyped] = useState("");
  const [alsoSynced, setAlsoSynced] = useState(false);
  const [progress, setProgress] = useState<"asking" | "deleting" | "relayFailed">("asking");
  const isDeleting = progress === "deleting";
  const isConfirmed = typed.trim() === WORD;

  async function deleteAll() {
    setProgress("deleting");
    try {
      // First, since the keys that prove whose account it is go with the local data.
      if (alsoSynced) await deleteSynced?.();
    } catch {
      return setProgress("relayFailed");
    }
    // The erase goes ahead even if the relay cannot be told.
    if (!alsoSynced) await signOut?.().catch(() => {});
    await eraseAndRestart();
  }

  return (
    <Dialog
      title={t("deleteAll.title")}
      message={t("deleteAll.message")}
      onDismiss={() => isDeleting || onDismiss()}
      actions={
        <>
          <Button
            mode="text"
            label={t("common:cancel")}
            disabled={isDeleting}
            onPress={onDismiss}
          />
          <Button
            destructive
            label={t("deleteAll.confirm")}
            disabled={!isConfirmed}
            busy={isDeleting}
            onPress={deleteAll}
          />
        </>
      }
    >
      {onBackUp && (
        <Button
          mode="tonal"
          label={t("deleteAll.backUpFirst")}
          disabled={isDeleting}
          onPress={onBackUp}
        />
      )}
      {warning && !alsoSynced ? <Notice kind="warning" message={warning} /> : null}
      {deleteSynced && (
        <View>
          <SwitchRow
            label={t("deleteAll.synced")}
            value={alsoSynced}
            onChange={setAlsoSynced}
            disabled={isDeleting}
            style={styles.flush}
          />
          <Text variant="small" tone="muted" aria-live="polite">
            {t(alsoSynced ? "deleteAll.syncedOn" : "deleteAll.syncedOff")}
          </Text>
        </View>
      )}
      <TextField
        label={t("deleteAll.type", { word: WORD })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => isConfirmed && !isDeleting && deleteAll()}
      />
      {progress === "relayFailed" && <Notice kind="error" message={t("deleteAll.relayFailed")} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0, paddingVertical: 0 } });
