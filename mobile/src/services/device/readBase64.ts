import { File } from 'expo-file-system';

/** The content of a file that a picker returned. */
export const readBase64 = (uri: string): Promise<string> => new File(uri).base64();
