import { File } from 'expo-file-system';

export const readBase64 = (uri: string) => new File(uri).base64();
