/// <reference types="expo/types" />
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { loadIcons } from './components/Icon';
import { alertRelayFor } from './features/alerts/AlertRelay';
import { ServicesContext, type AppServices } from './services/AppServices';

export function startApp(services: AppServices) {
  alertRelayFor(services);
  loadIcons().catch(console.error);
  const routes = require.context('./app');
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
