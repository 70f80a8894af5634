import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { ROUTES } from './navigation/routes';

export function App({ services }) {
  return (
    <AppProviders services={services}>
      <RootNavigator routes={ROUTES} />
    </AppProviders>
  );
}
