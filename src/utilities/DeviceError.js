/**
 * A failure of a platform adapter.
 *
 * `code` is one of `permission_denied`, `camera_unavailable`, `picker_failed`, `file_too_large`,
 * `file_unreadable`, `file_unwritable`, `image_unreadable`, `pdf_failed` and `share_failed`.
 * Screens translate `code` with `params`; `message` is for logs.
 */
export class DeviceError extends Error {
  constructor(code, message, { params = {}, cause } = {}) {
    super(message);
    this.name = 'DeviceError';
    this.code = code;
    this.params = params;
    this.cause = cause;
  }
}

/** Resolves with the result of `operation`, or rejects with a DeviceError that has `code`. */
export async function runDeviceOperation(code, operation) {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof DeviceError
      ? error
      : new DeviceError(code, error.message, { cause: error });
  }
}

/** Throws `file_too_large` if `sizeBytes` exceeds `maxBytes`. */
export function assertFileSize({ name, sizeBytes }, maxBytes) {
  if (sizeBytes > maxBytes) {
    throw new DeviceError(
      'file_too_large',
      `sizeBytes (${sizeBytes}) exceeds maxBytes (${maxBytes})`,
      { params: { name, sizeBytes, maxBytes } }
    );
  }
}
