import { RecoveryScreen } from "@/components/account/RecoveryScreen";

export default function BackupWords() {
  return <RecoveryScreen backTo="/backup" />;
}
