// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/core/adapters/native-adapters';

const adapters = createNativeAdapters();

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
