import Car from 'lucide-react-native/icons/car';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Droplets from 'lucide-react-native/icons/droplets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import Receipt from 'lucide-react-native/icons/receipt';
import Shield from 'lucide-react-native/icons/shield';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';

export const BILL_ICONS = {
  receipt: Receipt,
  house: House,
  energy: Zap,
  water: Droplets,
  internet: Wifi,
  phone: Smartphone,
  car: Car,
  insurance: Shield,
  entertainment: Tv,
  fitness: Dumbbell,
  groceries: ShoppingBasket,
  card: CreditCard,
};

// The first match wins, so "Car insurance" is insurance.
const ICON_NAME_PATTERNS = [
  ['insurance', /insurance/i],
  ['house', /\b(rent|mortgage|council tax|property tax)\b/i],
  ['energy', /\b(electric\w*|energy|gas|heating|power)\b/i],
  ['water', /\bwater\b/i],
  ['internet', /\b(broadband|internet|wi-?fi)\b/i],
  ['phone', /\b(phone|mobile)\b/i],
  ['car', /\b(car|fuel|petrol|parking)\b/i],
  ['entertainment', /\b(tv|streaming|music)\b/i],
  ['fitness', /\b(gym|fitness|yoga)\b/i],
  ['groceries', /\b(groceries|food)\b/i],
  ['card', /\b(card|loan)\b/i],
];

/** Returns the chosen icon, or one that suits the bill's name. */
export function getBillIcon({ icon, name }) {
  const iconName = icon ?? ICON_NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
  return BILL_ICONS[iconName ?? 'receipt'];
}
