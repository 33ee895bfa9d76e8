import axios from "axios";
import { IDENTITY } from "./identity";

const TIME_LIMIT_MS = 8000;
const PLAIN_HTTP = /^http:(?!\/\/(localhost|127(\.\d+){3}|\[::1\])[:/])/;

const finalAddresses = new WeakMap();

// axios does not report where redirects led, and on phones it drops its
// `withCredentials` setting, after which Expo's fetch would send cookies.
const fetchAnonymously = async (request) => {
  const response = await fetch(request, {
    credentials: "omit",
    referrerPolicy: "no-referrer",
  });
  finalAddresses.set(request, response.url);
  return response;
};

/** Runs `work(signal)`, and stops its downloads after 8 seconds, on `cancel`, or when it ends. */
export const withTimeLimit = async (work, cancel) => {
  const controller = new AbortController();
  const stop = () => controller.abort();
  const timer = setTimeout(stop, TIME_LIMIT_MS);
  cancel?.addEventListener("abort", stop);
  if (cancel?.aborted) stop();
  try {
    return await work(controller.signal);
  } finally {
    clearTimeout(timer);
    cancel?.removeEventListener("abort", stop);
    stop();
  }
};

/** Fetches a link with no cookies, as `{ bytes, contentType, url }`. Rejects on any failure. */
export const download = async (link, { accept, maxBytes, signal }) => {
  // Release builds on both platforms block plain HTTP.
  const url = link.replace(PLAIN_HTTP, "https:");
  const { data, headers, request } = await axios.get(url, {
    adapter: "fetch",
    env: { fetch: fetchAnonymously },
    headers: { ...IDENTITY, Accept: accept },
    responseType: "arraybuffer",
    maxContentLength: maxBytes,
    signal,
  });
  return {
    bytes: new Uint8Array(data),
    contentType: headers["content-type"] ?? "",
    url: finalAddresses.get(request) || url,
  };
};
