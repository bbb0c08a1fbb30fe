import { Modal } from "react-native";
import type { OverlayProps } from "@/components/ui/Overlay";

/** In a browser, Modal holds the keyboard's focus, closes on Escape and hands the focus back. */
export function Overlay({ label, onDismiss, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
