import EyeOff from 'lucide-react-native/icons/eye-off';

import { IconTile } from '../../../components/IconTile';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDispatch, useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { updateSettings } from '../../../store/settings';

export function HideAmountsRow() {
  const isOn = useSetting('areAmountsHidden');
  const dispatch = useDispatch();
  return (
    <SwitchRow
      leading={<IconTile icon={EyeOff} tone="teal" />}
      title={t('settings.hideAmounts')}
      isOn={isOn}
      onChange={(areAmountsHidden) => dispatch(updateSettings, { areAmountsHidden })}
    />
  );
}
