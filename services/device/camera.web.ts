import type { CameraAccess } from "@/services/device/camera";

/** expo-image-picker answers "granted" in a browser without asking it. */
export async function requestCamera(): Promise<CameraAccess> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    for (const track of stream.getTracks()) track.stop();
    return "granted";
  } catch (error) {
    return (error as DOMException).name === "NotAllowedError" ? "denied" : "missing";
  }
}

export const openPermissionSettings = null;
