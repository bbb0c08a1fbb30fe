import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `onBack` is given, Android's back button calls it. The latest to ask is the one called. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isWanted = onBack !== undefined && Platform.OS !== "web";
  const onPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isWanted) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => onPress());
    return () => listener.remove();
  }, [isWanted]);
}
