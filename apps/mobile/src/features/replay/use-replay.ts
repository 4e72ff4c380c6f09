import type { FormAnalysis, Replay } from '@midfoot/shared';
import { skipToken, useQuery } from '@tanstack/react-query';
import { readText } from '@/platform/local-files';
import { mediaUri, useMediaUri } from '@/sync';

const loadReplay = async (path: string): Promise<Replay> =>
  JSON.parse(await readText(await mediaUri(path)));

/** An analysis's video and what is drawn over it. Once seen, they open offline. */
export function useReplay({ playbackPath, videoPath, replayPath, mediaPending }: FormAnalysis) {
  // The upload itself is played only if no playback copy could be made.
  const video = useMediaUri(playbackPath ?? (mediaPending ? undefined : videoPath));
  const drawing = useQuery({
    queryKey: ['replay', replayPath],
    queryFn: replayPath ? () => loadReplay(replayPath) : skipToken,
    staleTime: Infinity,
  });
  return {
    uri: drawing.isLoading ? undefined : video.data,
    replay: drawing.data,
    error: video.error,
    retry: () => Promise.all([video.refetch(), replayPath && drawing.refetch()]),
  };
}
