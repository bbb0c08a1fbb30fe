import type { Stack } from "expo-router";
import type { ComponentProps } from "react";

export const stackProps: ComponentProps<typeof Stack> = { screenOptions: { headerShown: false } };
