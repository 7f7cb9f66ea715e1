import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { App } from '../../src/App';
import { createBrowserPlatform } from '../platform';
import { renderAccountButtons, signInAs } from './demoSignIn';

// On by default on a phone. Without it, an inactive tab stays reachable by keyboard.
enableScreens();

const appProps = { platform: createBrowserPlatform(), apiUrl: `${window.location.origin}/api` };

const email = new URLSearchParams(window.location.search).get('account');
if (email) {
  await signInAs(email, appProps);
  window.history.replaceState(null, '', '/');
}

renderAccountButtons(document.getElementById('accounts'));
createRoot(document.getElementById('root')).render(<App {...appProps} />);
