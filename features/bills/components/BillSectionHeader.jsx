import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Pressable } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../context/FormatterContext';
import { t } from '../../../i18n';
import { useSectionMenu } from '../hooks/useSectionMenu';

export function BillSectionHeader({ section, subtotal }) {
  const { formatAmount } = useFormatter();
  const openSectionMenu = useSectionMenu(section);
  return (
    // Screen readers use the options button instead of the long press.
    <Pressable accessible={false} tabIndex={-1} onLongPress={openSectionMenu}>
      <SectionHeader
        title={section.name}
        detail={t('common.perMonth', { amount: formatAmount(subtotal) })}
        action={
          <IconButton
            icon={Ellipsis}
            variant="plain"
            label={t('bills.sections.options', { name: section.name })}
            className="-mr-2"
            onPress={openSectionMenu}
          />
        }
      />
    </Pressable>
  );
}
