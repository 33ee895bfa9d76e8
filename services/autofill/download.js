import axios from "axios";
import { IDENTITY } from "./identity";

const TIME_LIMIT_MS = 8000;
const PLAIN_HTTP = /^http:(?!\/\/(localhost|127(\.\d+){3}|\[::1\])[:/])/;

// A browser hides another site's encoding, and reports a dropped connection by itself.
const statedLength = ({ type, headers }) =>
  type === "cors" || headers.has("content-encoding")
    ? 0
    : Number(headers.get("content-length"));

// On phones axios counts bytes only once it has them all, and Android's
// `arrayBuffer()` gives whatever had come when the connection dropped.
const readBody = async (response, maxBytes) => {
  const reader = response.body.getReader();
  const chunks = [];
  let size = 0;
  for (;;) {
    const { done, value } = await reader.read();
    if (done) break;
    chunks.push([value, size]);
    size += value.length;
    if (size > maxBytes) throw new Error("The download is too large");
  }
  // Android's stream also ends cleanly if the drop came before the first read.
  if (size < statedLength(response))
    throw new Error("The download was cut short");

  const bytes = new Uint8Array(size);
  chunks.forEach(([chunk, offset]) => bytes.set(chunk, offset));
  return bytes.buffer;
};

const finalAddresses = new WeakMap();

// axios does not report where redirects led, and on phones it drops its
// `withCredentials` setting, after which Expo's fetch would send cookies.
// It also lets go of its own signal when it rejects, so the download would run on.
const fetchAnonymously = async (request, { maxBytes, stop }) => {
  const response = await fetch(request, {
    credentials: "omit",
    referrerPolicy: "no-referrer",
    signal: stop,
  });
  finalAddresses.set(request, response.url);
  const { status, headers } = response;
  return { status, headers, arrayBuffer: () => readBody(response, maxBytes) };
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
    fetchOptions: { maxBytes, stop: signal },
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
