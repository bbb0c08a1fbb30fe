import { useLocalSearchParams } from "expo-router";
import { BuilderScreen } from "@/components/builder/BuilderScreen";

export default function BuilderRoute() {
  const { trackerId } = useLocalSearchParams<{ trackerId?: string }>();
  return <BuilderScreen trackerId={trackerId} />;
}
