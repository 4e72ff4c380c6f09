import { withFonts } from '@midfoot/shared/report/paper';
import { Asset } from 'expo-asset';
import { readBase64 } from '@/platform/local-files';
import { fontFiles } from '@/theme';

async function readFont(file: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(file).downloadAsync();
  return readBase64(localUri ?? uri);
}

/** A report's HTML with the app's own typeface in it. */
export async function withAppFonts(html: string): Promise<string> {
  try {
    const [regular, bold] = await Promise.all([
      readFont(fontFiles.Inter_400Regular),
      readFont(fontFiles.Inter_700Bold),
    ]);
    return withFonts(html, { regular, bold });
  } catch {
    // A browser that is offline may not have kept the files. The system's typeface will do.
    return html;
  }
}
