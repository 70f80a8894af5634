import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { ACCENT_TONES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { t } from '../../i18n';
import { Icon } from '../Icon';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

/** Chooses one of ACCENT_TONES. */
export function ColorField({ name, label }) {
  const { value, onChange, errorMessage } = useField(name);
  const { colors } = useTheme();
  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-0.5">
        {ACCENT_TONES.map((tone) => (
          <Pressable
            key={tone}
            role="radio"
            aria-checked={tone === value}
            aria-label={t(`common.colors.${tone}`)}
            className="h-11 w-11 p-1 active:opacity-60"
            onPress={() => onChange(tone)}
          >
            <View
              className="flex-1 items-center justify-center rounded-full"
              style={{ backgroundColor: colors[tone] }}
            >
              {tone === value && <Icon icon={Check} tone="onPrimary" size={18} strokeWidth={3} />}
            </View>
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
