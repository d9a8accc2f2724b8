import { File } from 'expo-file-system';

import { phone } from '../phone';

export const isAvailableAsync = async () => true;

export async function shareAsync(uri, options) {
  phone.sharedFiles.push({ uri, text: await new File(uri).text(), ...options });
}
