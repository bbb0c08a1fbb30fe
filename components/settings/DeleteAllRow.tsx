import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteAllDialog } from "@/components/settings/DeleteAllDialog";
import { Row } from "@/components/ui/Row";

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
      {isAsking && <DeleteAllDialog onDismiss={() => setAsking(false)} />}
    </>
  );
}
