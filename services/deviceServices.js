import AsyncStorage from '@react-native-async-storage/async-storage';

import { authentication } from './authentication';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { display } from './display';
import { files } from './files';
import { haptics } from './haptics';
import { notifications } from './notifications';
import { quoteService } from './quoteService';
import { region } from './region';
import { secureStorage } from './secureStorage';
import { WebView } from './WebView';

export const deviceServices = {
  storage: AsyncStorage,
  clock,
  display,
  region,
  haptics,
  notifications,
  authentication,
  files,
  clipboard,
  quoteService,
  secureStorage,
  DatePicker,
  WebView,
};
