// First, because uuid needs crypto.getRandomValues and Hermes has none.
import 'react-native-get-random-values';

import { API_URL } from '@env';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createPlatform } from './src/platform';
import { resolveApiUrl } from './src/platform/apiUrl';

const platform = createPlatform();
const apiUrl = resolveApiUrl(API_URL, { isDebug: __DEV__ });

const Root = () => <App platform={platform} apiUrl={apiUrl} />;

AppRegistry.registerComponent(appName, () => Root);
