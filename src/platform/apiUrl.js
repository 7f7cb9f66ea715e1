// The iOS simulator shares the computer's loopback, and `npm run android` forwards this port.
const DEBUG_API_URL = 'http://localhost:8000';

/**
 * Returns the API's base URL without a trailing slash.
 * Throws unless a release build has an HTTPS `configuredUrl`.
 */
export function resolveApiUrl(configuredUrl, { isDebug }) {
  if (!isDebug && !configuredUrl?.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, got "${configuredUrl}"`);
  }
  return (configuredUrl || DEBUG_API_URL).replace(/\/$/, '');
}
