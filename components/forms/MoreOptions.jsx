import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Pressable } from 'react-native';

import { t } from '../../i18n';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Collapses the fields that most people do not need. An error in `fieldNames` opens it. */
export function MoreOptions({ fieldNames = [], isInitiallyOpen = false, children }) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const { errors } = useFormState({ name: fieldNames });
  if (!isOpen && fieldNames.some((name) => errors[name])) setIsOpen(true);

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        className="-my-1 min-h-11 flex-row items-center justify-between active:opacity-60"
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text weight="medium">{t('common.moreOptions')}</Text>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="secondary" size={18} />
      </Pressable>
      {isOpen && children}
    </>
  );
}
