// A browser's stack gives a covered screen `display: none`. A list then measures its rows as
// nothing, loads ever more of them and loses its place. So covered screens keep their layout.
import { type Stack, useIsFocused } from "expo-router";
import { type ComponentProps, type FocusEvent, type ReactNode, useEffect, useRef } from "react";

function HiddenWhenCovered({ children }: { children: ReactNode }) {
  const isInFront = useIsFocused();
  const lastUsed = useRef<HTMLElement>(null);

  function remember({ target, currentTarget }: FocusEvent<HTMLElement>) {
    // React also reports a dialog's focus here. An input would bring up a phone's keyboard.
    if (!currentTarget.contains(target)) return;
    lastUsed.current = target.matches("input, textarea") ? null : target;
  }
  // Hiding a screen drops the keyboard focus, so on return it goes back to the control that had it.
  useEffect(() => {
    if (isInFront) lastUsed.current?.focus({ preventScroll: true });
  }, [isInFront]);

  const visibility = isInFront ? undefined : "hidden";
  return (
    // biome-ignore lint/a11y/noStaticElementInteractions: it only watches its controls' focus.
    <div
      onFocus={remember}
      style={{ display: "flex", flex: 1, minHeight: 0, flexDirection: "column", visibility }}
    >
      {children}
    </div>
  );
}

export const stackProps: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false, presentation: "transparentModal" },
  screenLayout: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
};
