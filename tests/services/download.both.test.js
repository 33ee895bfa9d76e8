import { Buffer } from "node:buffer";
import { gzipSync } from "node:zlib";
import { download, withTimeLimit } from "../../services/autofill/download";
import { createExpoFetch } from "../support/doubles/expoFetch";
import { openShop } from "../support/shop";

const MAX_BYTES = 1000;
const shop = openShop();

const get = async (route, phone) => {
  shop.routes["/file"] = route;
  fetch.mockImplementation(createExpoFetch(phone));
  const { bytes } = await withTimeLimit((signal) =>
    download(`${shop.origin}/file`, {
      accept: "*/*",
      maxBytes: MAX_BYTES,
      signal,
    }),
  );
  return Buffer.from(bytes).toString();
};

const dropped = (headers) => (response) =>
  response.writeHead(200, headers).write("half", () => response.socket.end());

test.each([false, true])(
  "a file of exactly the limit arrives whole (busy: %s)",
  async (isBusy) => {
    const parts = ["a".repeat(MAX_BYTES - 1), "b"];
    const route = (response) =>
      response.write(parts[0], () => response.end(parts[1]));
    expect(await get(route, { isBusy })).toBe(parts.join(""));
  },
);

test("a compressed file may be shorter than its stated length", async () => {
  const body = gzipSync("hi");
  const headers = { "content-encoding": "gzip", "content-length": body.length };
  expect(
    await get((response) => response.writeHead(200, headers).end(body)),
  ).toBe("hi");
});

test("a file that never ends is refused at the limit, and its connection closed", async () => {
  let closed;
  const endless = (response) => {
    closed = new Promise((resolve) => response.on("close", resolve));
    response.write("a".repeat(MAX_BYTES + 1));
  };
  await expect(get(endless)).rejects.toThrow(/too large/);
  await closed;
});

test("a file that states a length over the limit is not read", async () => {
  const route = (response) =>
    response.writeHead(200, { "content-length": MAX_BYTES + 1 }).write("a");
  await expect(get(route)).rejects.toThrow(/maxContentLength/);
});

test.each([
  ["while it is read", {}, {}],
  ["before it is read", { "content-length": 100 }, { isBusy: true }],
])("a connection that drops %s gives nothing", async (_, headers, phone) => {
  await expect(get(dropped(headers), phone)).rejects.toThrow(
    /terminated|cut short/,
  );
});
