import { File } from 'expo-file-system';

export const readText = (uri: string) => new File(uri).text();
