// expo-image-manipulator over stand-in pictures, which are files of `{ width, height }` as JSON.
// Real pictures are decoded and resized in the browser tests.
import { randomUUID } from "node:crypto";
import { File, Paths } from "./fileSystem";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

const load = async (uri) => {
  const { width, height } = JSON.parse(await new File(uri).text());
  return { width, height };
};

const manipulate = (uri) => {
  let size = load(uri);
  const context = {
    resize: (wanted) => {
      size = size.then(({ width, height }) => {
        const scale = wanted.width
          ? wanted.width / width
          : wanted.height / height;
        return {
          width: Math.round(width * scale),
          height: Math.round(height * scale),
        };
      });
      return context;
    },
    renderAsync: async () => {
      const picture = await size;
      const saveAsync = async ({ format }) => {
        const file = new File(Paths.cache, `${randomUUID()}.${format}`);
        file.write(JSON.stringify(picture));
        return { ...picture, uri: file.uri };
      };
      return { ...picture, saveAsync };
    },
  };
  return context;
};

export const ImageManipulator = { manipulate };
