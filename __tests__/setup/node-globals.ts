/**
 * Node's networking globals. This module is loaded before jest-expo replaces them with
 * implementations that need a device.
 */
export const NODE_GLOBALS = {
  fetch,
  Headers,
  Request,
  Response,
  FormData,
  Blob,
  AbortController,
  AbortSignal,
  ReadableStream,
  URL,
  URLSearchParams,
  // Beside Node's `Buffer`, @exodus/bytes expects Node's decoder. Expo's knows only UTF-8.
  TextDecoder,
};
