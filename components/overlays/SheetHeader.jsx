import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { t } from '../../i18n';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export function SheetHeader({ title, onClose }) {
  return (
    <View className="flex-row items-start gap-3 px-5 pb-2 pt-4">
      <Text role="heading" variant="subtitle" className="flex-1 pt-2">
        {title}
      </Text>
      <IconButton icon={X} variant="fill" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
