import { create } from "zustand";

/** The link that opened the app, until Invite Accept takes it. */
export const useInviteLink = create<{ link: string | null }>(() => ({ link: null }));

/** The route for a link from outside. A code is taken out of it, so that no history keeps one. */
export function routeOfLink(link: string): string {
  if (/^privatetracker:\/\/join\?/.test(link)) {
    useInviteLink.setState({ link });
    return "/join";
  }
  // A link code takes this device's trackers to its maker's account, so no web page may supply one.
  return /^privatetracker:\/\/account\/link\?/.test(link) ? "/account" : link;
}
