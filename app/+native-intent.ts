import { routeOfLink } from "@/stores/inviteLink";

export const redirectSystemPath = ({ path }: { path: string }) => routeOfLink(path);
