import { createBackoffTimer } from './backoff';

// The server sends a heartbeat every 25 s. Android reports no error for a dead connection.
const SILENCE_TIMEOUT_MS = 60000;

/**
 * Holds one connection to the event socket, and reconnects with backoff.
 *
 * @param {() => WebSocket} options.openSocket
 * @param {(message: {type: string}) => void} options.onMessage
 * @param {(closeCode?: number) => void} options.onClose
 */
export const createEventSocket = ({ openSocket, onMessage, onClose }) => {
  const reconnectTimer = createBackoffTimer();
  let socket = null;
  let silenceTimer;
  let connection = Promise.resolve();
  let settleConnection;

  const closeSocket = () => {
    clearTimeout(silenceTimer);
    if (!socket) return;
    settleConnection();
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  };

  /** Connects with `token`, unless a connection exists. Resolves at its first message or close. */
  const connect = token => {
    if (socket) return connection;
    connection = new Promise(resolve => {
      settleConnection = resolve;
    });

    const handleClose = event => {
      closeSocket();
      reconnectTimer.schedule(() => connect(token));
      onClose(event?.code);
    };
    const restartSilenceTimer = () => {
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(handleClose, SILENCE_TIMEOUT_MS);
    };

    socket = openSocket();
    // The app refetches after its own writes, with or without the socket.
    socket.onopen = () => socket.send(JSON.stringify({ token, excludeOwnChanges: true }));
    socket.onclose = handleClose;
    socket.onmessage = ({ data }) => {
      reconnectTimer.reset();
      restartSilenceTimer();
      onMessage(JSON.parse(data));
      settleConnection();
    };
    restartSilenceTimer();
    return connection;
  };

  const disconnect = () => {
    closeSocket();
    reconnectTimer.reset();
  };

  return { connect, disconnect };
};
