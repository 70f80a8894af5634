import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { t } from '../../i18n';
import { IconButton } from '../IconButton';

export function BackButton({ onPress }) {
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onPress} />;
}
