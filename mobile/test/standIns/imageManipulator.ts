import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** Saves a copy of the same bytes. */
function manipulate(uri) {
  const saveAsync = async ({ format = SaveFormat.JPEG, base64 = false } = {}) => {
    const file = new File(Paths.cache, `${crypto.randomUUID()}.${format}`);
    file.write(await new File(uri).bytes());
    return { uri: file.uri, base64: base64 ? await file.base64() : undefined };
  };
  const release = () => undefined;
  const context = { resize: () => context, renderAsync: async () => ({ saveAsync, release }), release };
  return context;
}

export const ImageManipulator = { manipulate };
