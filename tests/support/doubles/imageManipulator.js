// expo-image-manipulator over stand-in pictures, which are files of `{ width, height, ground }` as JSON.
// Like the real one, it turns a "clear" ground "black" in a JPEG.
// Real pictures are decoded and resized in the browser tests.
import { randomUUID } from "node:crypto";
import { File, Paths } from "./fileSystem";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

const load = async (uri) => {
  const text = uri.startsWith("data:")
    ? atob(uri.split(",")[1])
    : await new File(uri).text();
  return JSON.parse(text);
};

const manipulate = (uri) => {
  let size = load(uri);
  const context = {
    resize: (wanted) => {
      size = size.then(({ width, height, ground }) => {
        const scale = wanted.width
          ? wanted.width / width
          : wanted.height / height;
        return {
          width: Math.round(width * scale),
          height: Math.round(height * scale),
          ground,
        };
      });
      return context;
    },
    renderAsync: async () => {
      const picture = await size;
      const saveAsync = async ({ format }) => {
        const file = new File(Paths.cache, `${randomUUID()}.${format}`);
        const ground =
          picture.ground && (format === "jpeg" ? "black" : "clear");
        file.write(JSON.stringify({ ...picture, ground }));
        return { ...picture, uri: file.uri };
      };
      return { ...picture, saveAsync };
    },
  };
  return context;
};

export const ImageManipulator = { manipulate };
