// Expo's `fetch` over Node's, for servers on this machine. It follows NativeResponse.kt and .swift.
import { ReadableStream } from "node:stream/web";
import { runInThisContext } from "node:vm";
import { Platform } from "react-native";

const nodeFetch = runInThisContext("fetch");

/** The chunks that arrive, and the error if the connection drops. */
const readToEnd = async (body) => {
  const chunks = [];
  const sink = { write: (chunk) => void chunks.push(chunk) };
  const error = await body
    .pipeTo(new (runInThisContext("WritableStream"))(sink))
    .catch((failure) => failure);
  // Android takes a drop for the end, unless JavaScript is already streaming.
  return { chunks, error: Platform.OS === "android" ? undefined : error };
};

/** With `isBusy`, JavaScript gets to the response only after its connection has ended. */
export const createExpoFetch =
  ({ isBusy = false } = {}) =>
  async (request, init = {}) => {
    const { credentials = request.credentials, signal = request.signal } = init;
    if (new URL(request.url).hostname !== "127.0.0.1") {
      throw new TypeError("fetch failed");
    }
    const sent = Object.fromEntries(request.headers);
    if (credentials !== "omit") sent.cookie = "session=1";
    const response = await nodeFetch(request.url, { headers: sent, signal });

    const { status, statusText, headers, url } = response;
    const ended = isBusy && (await readToEnd(response.body));
    const replay = (stream) => {
      if (ended.error) return stream.error(ended.error);
      ended.chunks.forEach((chunk) => stream.enqueue(chunk));
      stream.close();
    };
    return {
      ...{ type: "default", status, statusText, headers, url },
      body: ended ? new ReadableStream({ start: replay }) : response.body,
      arrayBuffer: async () => {
        const { chunks, error } = ended || (await readToEnd(response.body));
        if (error) throw error;
        return new Uint8Array(chunks.flatMap((chunk) => [...chunk])).buffer;
      },
    };
  };
