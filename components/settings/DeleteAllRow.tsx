import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteAllDialog } from "@/components/settings/DeleteAllDialog";
import { Row } from "@/components/ui/Row";
import { useAppContext } from "@/hooks/useAppContext";
import { useDeleteSynced } from "@/hooks/useSyncLifetime";

export function DeleteAllRow() {
  const { t } = useTranslation("settings");
  const [isAsking, setAsking] = useState(false);
  const deleteSynced = useDeleteSynced(useAppContext());
  return (
    <>
      <Row
        destructive
        icon="delete-forever-outline"
        label={t("deleteAll.title")}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <DeleteAllDialog deleteSynced={deleteSynced} onDismiss={() => setAsking(false)} />
      )}
    </>
  );
}
