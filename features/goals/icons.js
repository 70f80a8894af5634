import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Laptop from 'lucide-react-native/icons/laptop';
import Plane from 'lucide-react-native/icons/plane';
import Target from 'lucide-react-native/icons/target';
import Umbrella from 'lucide-react-native/icons/umbrella';

/** `namePattern` selects the icon of a goal that has none chosen; the first match wins. */
export const GOAL_ICONS = {
  target: { icon: Target, tone: 'violet' },
  travel: { icon: Plane, tone: 'blue', namePattern: /\b(holiday|vacation|trip|travel|summer)\b/i },
  safety: { icon: Umbrella, tone: 'amber', namePattern: /\b(emergency|rainy|safety)\b/i },
  car: { icon: Car, tone: 'blue', namePattern: /\b(car|van)\b/i },
  bike: { icon: Bike, tone: 'amber', namePattern: /\b(bike|bicycle)\b/i },
  house: { icon: House, tone: 'violet', namePattern: /\b(house|home|flat|kitchen|deposit)\b/i },
  education: { icon: GraduationCap, tone: 'blue', namePattern: /\b(course|college|university)\b/i },
  wedding: { icon: Heart, tone: 'rose', namePattern: /\b(wedding|honeymoon)\b/i },
  baby: { icon: Baby, tone: 'rose', namePattern: /\bbaby\b/i },
  gift: { icon: Gift, tone: 'rose', namePattern: /\b(gifts?|presents?|christmas)\b/i },
  technology: { icon: Laptop, tone: 'slate', namePattern: /\b(laptop|computer|phone|camera)\b/i },
};

/** Returns `{ icon, tone }`. */
export function getGoalIcon({ icon, name }) {
  if (icon) return GOAL_ICONS[icon];
  const matchingIcon = Object.values(GOAL_ICONS).find(({ namePattern }) => namePattern?.test(name));
  return matchingIcon ?? GOAL_ICONS.target;
}
