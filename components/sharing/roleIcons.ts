import type { Role } from "@/constants/model";

export const ROLE_ICONS: Record<Role, string> = {
  owner: "crown-outline",
  editor: "pencil-outline",
  viewer: "eye-outline",
};
