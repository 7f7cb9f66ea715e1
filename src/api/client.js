import createClient from 'openapi-fetch';

const REQUEST_TIMEOUT_MS = 15000;
export const UPLOAD_TIMEOUT_MS = 120000;

/**
 * @typedef {object} ApiRequest
 * @property {keyof import('./schema').paths} url A path template, such as `/plans/{id}`.
 * @property {string} [method]
 * @property {object} [path] Values for the template.
 * @property {object} [query]
 * @property {object | FormData} [body]
 * @property {(fraction: number) => void} [onProgress] Makes the request an upload.
 * @property {number} [timeoutMs]
 */

/**
 * @typedef {object} ApiError
 * @property {number} status 0 when no reply came from the API.
 * @property {string} code
 * @property {string} [message]
 * @property {object} [params]
 */

const OFFLINE_ERROR = { status: 0, code: 'offline' };
const PROXY_ERROR = { status: 0, code: 'server_unavailable' };

// A reply that is not the API's JSON comes from a captive portal or a proxy, whatever its status.
const convertReply = ({ data, error, response: { ok, status } }) => {
  if (status === 204) return { data: null };
  if (ok && data) return { data };
  if (error?.code && error?.message) return { error: { ...error, status } };
  return { error: status >= 500 ? PROXY_ERROR : OFFLINE_ERROR };
};

/** Returns a function that sends an `ApiRequest` and resolves to `{data}` or `{error}`. */
export const createApiClient = ({ apiUrl, transport }) => {
  const client = createClient({ baseUrl: apiUrl });

  return async ({ url, method = 'GET', path, query, body, onProgress, timeoutMs }, token) => {
    const controller = new AbortController();
    const { signal } = controller;
    const defaultTimeoutMs = onProgress ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const timer = setTimeout(() => controller.abort(), timeoutMs ?? defaultTimeoutMs);
    try {
      const reply = await client.request(method, url, {
        params: { path, query },
        body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal,
        fetch: request =>
          onProgress
            ? transport.upload(request, { body, signal, onProgress })
            : transport.fetch(request),
      });
      return convertReply(reply);
    } catch {
      return { error: OFFLINE_ERROR };
    } finally {
      clearTimeout(timer);
    }
  };
};
