import Vibrate from 'lucide-react-native/icons/vibrate';

import { IconTile } from '../../../components/IconTile';
import { SwitchRow } from '../../../components/SwitchRow';
import { useHaptics } from '../../../hooks/useHaptics';
import { useDispatch, useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { updateSettings } from '../../../store/settings';

export function HapticsRow() {
  const isOn = useSetting('hapticsOn');
  const dispatch = useDispatch();
  const playHaptic = useHaptics();

  function setHaptics(hapticsOn) {
    dispatch(updateSettings, { hapticsOn });
    playHaptic('impact');
  }

  return (
    <SwitchRow
      leading={<IconTile icon={Vibrate} />}
      title={t('settings.haptics')}
      isOn={isOn}
      onChange={setHaptics}
    />
  );
}
