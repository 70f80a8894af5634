import { openURL } from 'expo-linking';

import { useShowToast } from '../context/ToastContext';
import { t } from '../i18n';

/** Returns `openLink(url)`, which opens an HTTPS address in the phone's browser. */
export function useOpenLink() {
  const showToast = useShowToast();
  return function openLink(url) {
    if (url.startsWith('https://')) openURL(url).catch(() => showToast(t('common.linkFailed')));
  };
}
