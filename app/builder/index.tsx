import { useLocalSearchParams } from "expo-router";
import { BuilderScreen } from "@/components/builder/BuilderScreen";

export default function BuilderRoute() {
  const { trackerId, copyOf } = useLocalSearchParams<{ trackerId?: string; copyOf?: string }>();
  return <BuilderScreen trackerId={trackerId} copyOf={copyOf} />;
}
