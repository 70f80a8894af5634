import Banknote from 'lucide-react-native/icons/banknote';
import Car from 'lucide-react-native/icons/car';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gem from 'lucide-react-native/icons/gem';
import House from 'lucide-react-native/icons/house';
import Umbrella from 'lucide-react-native/icons/umbrella';

import { LIABILITY_GROUP_KEY } from './constants';

export const GROUP_STYLES = {
  cash: { icon: Banknote, tone: 'teal' },
  property: { icon: House, tone: 'orchid' },
  vehicle: { icon: Car, tone: 'amber' },
  investment: { icon: ChartLine, tone: 'blue' },
  pension: { icon: Umbrella, tone: 'violet' },
  other: { icon: Gem, tone: 'slate' },
  [LIABILITY_GROUP_KEY]: { icon: CreditCard, tone: 'negative' },
};
