import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { t } from '../i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchInput({ label, value, onChangeText, ...inputProps }) {
  return (
    <View className="flex-row items-center gap-2.5 rounded-input bg-fill pl-4 pr-1">
      <Icon icon={Search} tone="secondary" size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
