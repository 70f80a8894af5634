import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';

import { IconTile } from '../../../components/IconTile';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDispatch, useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { updateSettings } from '../../../store/settings';

const OPTIONAL_CARDS = [
  { name: 'today', icon: CalendarDays, tone: 'blue' },
  { name: 'habits', icon: Flame, tone: 'amber' },
];

export function CardChooser() {
  const hiddenCards = useSetting('hiddenDashboardCards');
  const dispatch = useDispatch();

  function setCardShown(name, isShown) {
    const otherCards = hiddenCards.filter((hiddenName) => hiddenName !== name);
    dispatch(updateSettings, {
      hiddenDashboardCards: isShown ? otherCards : [...otherCards, name],
    });
  }

  return OPTIONAL_CARDS.map(({ name, icon, tone }) => (
    <SwitchRow
      key={name}
      className="-mx-4 rounded-input"
      leading={<IconTile icon={icon} tone={tone} />}
      title={t(`dashboard.cards.${name}.title`)}
      subtitle={t(`dashboard.cards.${name}.description`)}
      isOn={!hiddenCards.includes(name)}
      onChange={(isShown) => setCardShown(name, isShown)}
    />
  ));
}
