import Search from 'lucide-react-native/icons/search';

import { IconButton } from './IconButton';
import { useOpenScreen } from '../hooks/useOpenScreen';
import { t } from '../i18n';

/** The header action that opens Search. */
export function SearchButton() {
  const openScreen = useOpenScreen();
  return (
    <IconButton icon={Search} label={t('search.title')} onPress={() => openScreen('Search')} />
  );
}
