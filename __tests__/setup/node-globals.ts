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
};
