import { registerRootComponent } from 'expo';

import { App } from './app/App';
import { deviceServices } from './services/deviceServices';

registerRootComponent(function Root() {
  return <App services={deviceServices} />;
});
