import { useLocalSearchParams } from 'expo-router';
import { clipUploads } from '@/features/form-check/clip-uploads';
import { useDrafts } from '@/features/media/draft-queue';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useRecord } from '@/sync';
import { AnalysisDetail } from './analysis-detail';
import { FailedAnalysis } from './failed-analysis';
import { PendingAnalysis, UploadingAnalysis } from './pending-analysis';

export function AnalysisScreen() {
  const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
  const analysis = useRecord('formAnalysis', id);
  const upload = useDrafts(clipUploads).find((draft) => draft.id === id);

  if (!analysis) {
    return upload ? <UploadingAnalysis upload={upload} /> : <NotFoundScreen what="form check" />;
  }
  if (analysis.status === 'failed') return <FailedAnalysis analysis={analysis} />;
  if (analysis.status !== 'done') return <PendingAnalysis analysis={analysis} />;
  const atSec = at && Number(at) >= 0 ? Math.min(Number(at), analysis.durationSec) : undefined;
  return <AnalysisDetail key={`${id} ${at}`} analysis={analysis} atSec={atSec} />;
}
