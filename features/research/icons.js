import Cpu from 'lucide-react-native/icons/cpu';
import Factory from 'lucide-react-native/icons/factory';
import Fuel from 'lucide-react-native/icons/fuel';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Zap from 'lucide-react-native/icons/zap';

const INDUSTRY_ICONS = new Map([
  ['Communication Services', RadioTower],
  ['Consumer Discretionary', ShoppingBag],
  ['Consumer Staples', ShoppingBasket],
  ['Energy', Fuel],
  ['Financials', Landmark],
  ['Health Care', HeartPulse],
  ['Industrials', Factory],
  ['Information Technology', Cpu],
  ['Materials', Pickaxe],
  ['Real Estate', House],
  ['Utilities', Zap],
]);

export function getIndustryIcon(industry) {
  return INDUSTRY_ICONS.get(industry) ?? Shapes;
}
