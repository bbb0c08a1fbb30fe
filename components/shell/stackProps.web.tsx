// A browser's stack gives a covered screen `display: none`. A list then measures its rows as
// nothing, loads ever more of them and loses its place. So covered screens keep their layout.
import { type Stack, useIsFocused } from "expo-router";
import type { ComponentProps, ReactNode } from "react";

function HiddenWhenCovered({ children }: { children: ReactNode }) {
  const visibility = useIsFocused() ? undefined : "hidden";
  return (
    <div style={{ display: "flex", flex: 1, minHeight: 0, flexDirection: "column", visibility }}>
      {children}
    </div>
  );
}

export const stackProps: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false, presentation: "transparentModal" },
  screenLayout: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
};
