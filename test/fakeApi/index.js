import { OPERATIONS, validateMessage } from './contract';
import { HANDLERS } from './handlers';
import { FakeApiError } from './records';

export const FAKE_API_URL = 'https://api.test';

/** Contract violations. The app would take a thrown error for being offline, so Jest checks these. */
export const contractErrors = [];

export const buildErrorResponse = (status, code, params = {}) =>
  Response.json({ code, message: `Server message for ${code}`, params }, { status });

// Every collection starts as an empty array on first use.
const createDatabase = () =>
  new Proxy(
    {},
    { get: (tables, name) => Object.assign(tables, { [name]: tables[name] ?? [] })[name] }
  );

const readBody = async request => {
  if (request.headers.get('Content-Type')?.startsWith('multipart')) {
    const { file, ...fields } = Object.fromEntries(await request.formData());
    return { ...fields, file: { name: file.name, text: await file.text() } };
  }
  const text = await request.text();
  return text ? JSON.parse(text) : undefined;
};

const runOperation = (operation, call) => {
  const { operationId, successStatus: status } = operation;
  if (operation.security && !call.user) return buildErrorResponse(401, 'unauthorized');
  try {
    validateMessage(operation.requestBody, call.body, `The request of ${operationId}`);
    const result = HANDLERS[operationId](call);
    if (status === 204) return new Response(null, { status });
    validateMessage(operation.responses[status], result, `The response of ${operationId}`);
    return Response.json(result, { status });
  } catch (error) {
    if (error instanceof FakeApiError) {
      return buildErrorResponse(error.status, error.code, error.params);
    }
    contractErrors.push(`${operationId}: ${error.message}`);
    throw error;
  }
};

/**
 * The API's routes in memory. It holds one organisation and few rules; the server tests those.
 *
 * - `db`: the records, as arrays by name.
 * - `getCalls(operationId)`: the `{user, path, query, body}` of each call so far.
 * - `intercept(operationId, interceptor)`: `interceptor(respond, call)` replaces the reply, and may
 *   call `respond()` to run the handler. Throwing drops the connection. Returns an undo function.
 * - `sockets`: the event sockets that the app has opened. Each answers the token with `ready`,
 *   and stays silent after `setSocketAvailable(false)`.
 */
export const createFakeApi = ({ isConnected = () => true } = {}) => {
  const db = createDatabase();
  const calls = [];
  const sockets = [];
  const interceptors = new Map();

  const fetch = async request => {
    if (!isConnected()) throw new TypeError('Network request failed');
    const url = new URL(request.url);
    const operation = OPERATIONS.find(
      ({ method, pattern }) => method === request.method && pattern.test(url.pathname)
    );
    if (!operation) contractErrors.push(`No operation for ${request.method} ${url.pathname}`);
    const token = request.headers.get('Authorization')?.replace('Bearer ', '');
    const call = {
      operationId: operation.operationId,
      db,
      user: db.sessions.find(({ id }) => id === token)?.user,
      path: url.pathname.match(operation.pattern).groups,
      query: Object.fromEntries(url.searchParams),
      body: await readBody(request),
      signal: request.signal,
    };
    calls.push(call);
    const respond = () => runOperation(operation, call);
    return (interceptors.get(operation.operationId) ?? respond)(respond, call);
  };

  let isSocketAvailable = true;

  const openSocket = url => {
    const socket = { url, sentMessages: [], isClosed: false };
    socket.close = () => Object.assign(socket, { isClosed: true });
    socket.send = text => {
      socket.sentMessages.push(text);
      socket.onmessage({ data: JSON.stringify({ type: 'ready' }) });
    };
    if (isSocketAvailable) queueMicrotask(() => socket.onopen?.());
    sockets.push(socket);
    return socket;
  };

  return {
    db,
    sockets,
    setSocketAvailable: isAvailable => {
      isSocketAvailable = isAvailable;
    },
    transport: { fetch, upload: fetch, openSocket },
    getCalls: operationId => calls.filter(call => call.operationId === operationId),
    intercept: (operationId, interceptor) => {
      interceptors.set(operationId, interceptor);
      return () => interceptors.delete(operationId);
    },
  };
};
