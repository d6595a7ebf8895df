import type { Services } from '../../services/Services';

const TERMS_URLS = {
  appStore: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  googlePlay: 'https://play.google.com/about/play-terms/',
};

/** Opens the store's standard license terms in the browser. */
export function openTerms({ subscriptionStore, system }: Services): void {
  system.openUrl(TERMS_URLS[subscriptionStore.vendor]);
}
