import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  name: string;
  uri: string;
  size?: number;
}

/** Any type is offered, because systems disagree on that of a CSV file. Undefined when cancelled. */
export async function pickDocument(): Promise<PickedDocument | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0];
}
