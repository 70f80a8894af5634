import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { IconButton } from '../../../components/IconButton';
import { useDispatch, useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { updateSettings } from '../../../store/settings';

export function HideAmountsButton() {
  const areAmountsHidden = useSetting('areAmountsHidden');
  const dispatch = useDispatch();
  return (
    <IconButton
      icon={areAmountsHidden ? EyeOff : Eye}
      variant="plain"
      tone="heroSecondary"
      label={t(areAmountsHidden ? 'dashboard.showAmounts' : 'dashboard.hideAmounts')}
      className="-my-3 -ml-1"
      onPress={() => dispatch(updateSettings, { areAmountsHidden: !areAmountsHidden })}
    />
  );
}
