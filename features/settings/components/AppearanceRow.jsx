import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { SettingRow } from '../../../components/SettingRow';
import { useDispatch, useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { APPEARANCES, updateSettings } from '../../../store/settings';

const APPEARANCE_ICONS = { system: SunMoon, light: Sun, dark: Moon };

export function AppearanceRow() {
  const currentAppearance = useSetting('appearance');
  const dispatch = useDispatch();
  const showSheet = useShowSheet();

  function chooseAppearance() {
    showSheet({
      title: t('settings.appearance.title'),
      options: APPEARANCES.map((appearance) => ({
        label: t(`settings.appearance.${appearance}`),
        icon: APPEARANCE_ICONS[appearance],
        isSelected: appearance === currentAppearance,
        onSelect: () => dispatch(updateSettings, { appearance }),
      })),
    });
  }

  return (
    <SettingRow
      icon={SunMoon}
      title={t('settings.appearance.title')}
      value={t(`settings.appearance.${currentAppearance}`)}
      onPress={chooseAppearance}
    />
  );
}
