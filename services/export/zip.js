// fflate writes, inflates and sums. Its streaming reader is not used: that guesses where an entry
// ends by searching for a signature, which a photo can contain, and checks no sums.

// Loaded on first use, because it builds tables as it loads.
const fflate = () => require("fflate");

const ENTRY_START = 0x04034b50;
const LISTING = 0x02014b50;
const ZIP64_END = 0x06064b50;
const END = 0x06054b50;
const END_BYTES = 22;
const MAX_TAIL_BYTES = 0xffff + END_BYTES;
const MAX_DIRECTORY_BYTES = 2 ** 25;
const DEFLATED = 8;
// One piece inflates to 16 MB at most.
const PIECE_BYTES = 2 ** 14;

/** Writes a zip through `append(bytes)`. Nothing is compressed, since photos already are. */
export const createZip = (append) => {
  const { Zip, ZipPassThrough } = fflate();
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    append(bytes);
  });
  return {
    add: (name, bytes) => {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
    },
    end: () => zip.end(),
  };
};

const numbersIn = ({ buffer, byteOffset, byteLength }) => {
  const view = new DataView(buffer, byteOffset, byteLength);
  return {
    short: (at) => view.getUint16(at, true),
    long: (at) => view.getUint32(at, true),
  };
};

const checksum = (bytes) => {
  const entry = new (fflate().ZipPassThrough)("");
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
};

const inflate = (packed, size) => {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new (fflate().Inflate)((piece) => {
    // Throws as soon as an entry outgrows the size that it declared.
    bytes.set(piece, filled);
    filled += piece.length;
  });
  for (let at = 0; at < packed.length; at += PIECE_BYTES) {
    const end = at + PIECE_BYTES;
    inflater.push(packed.subarray(at, end), end >= packed.length);
  }
  return bytes;
};

/** A parser's way of saying that the bytes are not what they should be. */
const unlessMalformed = (parse) => {
  try {
    return parse();
  } catch {
    return null;
  }
};

const findDirectory = (tail) => {
  const { long } = numbersIn(tail);
  let end = tail.length - END_BYTES;
  while (long(end) !== END) end--;
  // Past 65,535 entries, a longer record comes first.
  return end >= 76 && long(end - 76) === ZIP64_END
    ? { length: long(end - 36), start: long(end - 28) }
    : { length: long(end + 12), start: long(end + 16) };
};

const listEntries = (directory) => {
  const { short, long } = numbersIn(directory);
  const entries = [];
  for (let at = 0; at < directory.length;) {
    if (long(at) !== LISTING) return null;
    const nameEnd = at + 46 + short(at + 28);
    entries.push({
      name: fflate().strFromU8(directory.subarray(at + 46, nameEnd), true),
      method: short(at + 10),
      sum: long(at + 16),
      packedSize: long(at + 20),
      size: long(at + 24),
      start: long(at + 42),
    });
    at = nameEnd + short(at + 30) + short(at + 32);
  }
  return entries;
};

export const isZip = async ({ slice }) =>
  String.fromCharCode(...(await slice(0, 2))) === "PK";

/** A zip's entries, each with its `name`, `size` and `packedSize`, or null if it is cut short. */
export const readEntries = async ({ size, slice }) => {
  const tail = await slice(Math.max(0, size - MAX_TAIL_BYTES), MAX_TAIL_BYTES);
  const place = unlessMalformed(() => findDirectory(tail));
  if (!place || place.length > MAX_DIRECTORY_BYTES) return null;
  if (place.start + place.length > size) return null;
  const directory = await slice(place.start, place.length);
  return unlessMalformed(() => listEntries(directory));
};

/** One entry's bytes, or null if they are damaged. */
export const unpack = async ({ slice }, entry) => {
  const header = await slice(entry.start, 30);
  const { short, long } = numbersIn(header);
  if (header.length < 30 || long(0) !== ENTRY_START) return null;
  const start = entry.start + 30 + short(26) + short(28);
  const packed = await slice(start, entry.packedSize);
  const bytes =
    entry.method === DEFLATED
      ? unlessMalformed(() => inflate(packed, entry.size))
      : packed;
  return bytes && checksum(bytes) === entry.sum ? bytes : null;
};
