// `fetch` reports no upload progress, so uploads go through XMLHttpRequest.
const upload = (request, { body, signal, onProgress }) =>
  new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    const isForm = body instanceof FormData;
    xhr.open(request.method, request.url);
    xhr.setRequestHeader('Authorization', request.headers.get('Authorization'));
    if (!isForm) xhr.setRequestHeader('Content-Type', 'application/json');
    xhr.upload.onprogress = ({ loaded, total }) => onProgress(total ? loaded / total : 0);
    xhr.onload = () => resolve(new Response(xhr.responseText, { status: xhr.status }));
    // Fires after every outcome, including the operating system's own timeout.
    xhr.onloadend = () => reject(new TypeError(`Upload to ${request.url} failed`));
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(isForm ? body : JSON.stringify(body));
  });

/** The network calls that the app makes. Tests hand in the fake API's instead. */
export const networkTransport = {
  fetch: request => fetch(request),
  upload,
  openSocket: url => new WebSocket(url),
};
