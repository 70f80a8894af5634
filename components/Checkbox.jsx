import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './Icon';

/** Draws a checkbox. The pressable around it carries `role="checkbox"` and `aria-checked`. */
export function Checkbox({ isChecked }) {
  return (
    <View
      className={`h-[26px] w-[26px] items-center justify-center rounded-full border-2 ${isChecked ? 'border-primary bg-primary' : 'border-outline bg-transparent'}`}
    >
      {isChecked && <Icon icon={Check} tone="onPrimary" size={15} strokeWidth={3} />}
    </View>
  );
}
