import AsyncStorage from '@react-native-async-storage/async-storage';

import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { display } from './display';
import { haptics } from './haptics';
import { region } from './region';
import { WebView } from './WebView';

export const deviceServices = {
  storage: AsyncStorage,
  clock,
  display,
  region,
  haptics,
  DatePicker,
  WebView,
};
