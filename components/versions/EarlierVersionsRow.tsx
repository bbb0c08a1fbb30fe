import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { countVersionsOf } from "@/db/sync/replaced";
import { useLiveQuery } from "@/hooks/useLiveQuery";

interface Props {
  trackerId: string;
  entryId: string;
}

/** Opens an entry's earlier versions. Shows nothing while it has none. */
export function EarlierVersionsRow({ trackerId, entryId }: Props) {
  const { t } = useTranslation("trash");
  const count = useLiveQuery(
    async (session) => await countVersionsOf(session, trackerId, entryId),
    { trackerId },
    entryId,
  );
  if (!count) return null;
  return (
    <RowGroup>
      <Row
        icon="history"
        label={t("versions.count", { count })}
        onPress={() => router.navigate(`/tracker/${trackerId}/versions?entryId=${entryId}`)}
      />
    </RowGroup>
  );
}
