import { create } from "zustand";

/** The link that opened the app, until Invite Accept takes it. */
export const useInviteLink = create<{ link: string | null }>(() => ({ link: null }));

/** The route for a link from outside. A code is taken out of it, so that no history keeps one. */
export function routeOfLink(link: string): string {
  if (/^privatetracker:\/\/join\?/.test(link)) {
    useInviteLink.setState({ link });
    return "/join";
  }
  // Links never supply a device link code: using one moves this device's trackers into the account
  // that made it.
  return /^privatetracker:\/\/account\/link\?/.test(link) ? "/account" : link;
}
