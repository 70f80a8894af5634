import { AppProviders } from '../app/AppProviders';
import { RootNavigator } from '../app/navigation/RootNavigator';
import { Text } from '../components/Text';

function EmptyScreen() {
  return <Text testID="baseline">Baseline</Text>;
}

const ROUTES = [{ name: 'Dashboard', type: 'section', path: '', getComponent: () => EmptyScreen }];

/** An empty screen on the app's providers and navigators: the benchmark's start-up reference. */
export function BaselineApp({ services }) {
  return (
    <AppProviders services={services}>
      <RootNavigator routes={ROUTES} />
    </AppProviders>
  );
}
