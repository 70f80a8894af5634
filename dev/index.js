import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { getLinkingURL, parse } from 'expo-linking';
import { use } from 'react';

import { BaselineApp } from './BaselineApp';
import { createDevServices } from './createDevServices';
import { App } from '../app/App';

// docs/development.md lists the query parameters.
const launchUrl = getLinkingURL();
const query = launchUrl ? parse(launchUrl).queryParams : {};
const servicesPromise = createDevServices(query);

registerRootComponent(function DevRoot() {
  const services = use(servicesPromise);
  return query.baseline ? <BaselineApp services={services} /> : <App services={services} />;
});
