import type { SourceOffer } from '@kvartal/shared';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';
import { toast } from '@/components/ui';
import { i18n } from '@/locales';
import { BACKEND_ADDRESS } from '@/services/backend-address';

const sayNotOpened = () => toast(i18n.t('listing:openFailed'));

/** Links come from feeds, so only a web page may be opened. */
export function originalLinkOf({ externalUrl }: SourceOffer): string | null {
  return externalUrl && /^https?:\/\//i.test(externalUrl) ? externalUrl : null;
}

export async function openOriginal(link: string): Promise<void> {
  // On the web, expo-web-browser's popup could steer our page through `window.opener`.
  const opening = Platform.OS === 'web' ? Linking.openURL(link) : openBrowserAsync(link);
  await opening.catch(sayNotOpened);
}

export async function callPhone(phone: string): Promise<void> {
  await Linking.openURL(`tel:${phone}`).catch(sayNotOpened);
}

export async function copyText(text: string, confirmation: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  toast(copied ? confirmation : i18n.t('listing:copyFailed'));
}

/** The link is the web app's, which opens for people without the phone app. */
export async function shareListing(id: string, headline: string): Promise<void> {
  const link = `${BACKEND_ADDRESS}/listing/${encodeURIComponent(id)}`;
  if (Platform.OS === 'web') await copyText(link, i18n.t('listing:linkCopied'));
  else await Share.share({ message: `${headline}\n${link}` }).catch(sayNotOpened);
}
