import { LIFT_LABELS } from '@midfoot/shared';
import { router } from 'expo-router';
import { Button, Column, EmptyState, IconButton, List, OfflineBanner, Screen } from '@/components';
import { useDrafts } from '@/features/media/draft-queue';
import { UploadRow } from '@/features/media/upload-row';
import { useOnline } from '@/platform/network';
import { useRecords } from '@/sync';
import { AnalysisRow } from './analysis-row';
import { clipUploads } from './clip-uploads';

const startNew = () => router.push('/analysis/new');

export function FormCheckScreen() {
  const online = useOnline();
  const analyses = useRecords('formAnalysis');
  const uploads = useDrafts(clipUploads);
  const isEmpty = analyses.length + uploads.length === 0;
  const canCompare = analyses.filter(({ status }) => status === 'done').length > 1;
  const offline = (
    <OfflineBanner message="You can still film. Clips wait here, and upload when you are back online." />
  );

  return (
    <Screen
      tab
      title="Form Check"
      scroll={isEmpty}
      actions={
        <>
          {canCompare && (
            <IconButton
              icon="git-compare-outline"
              label="Compare videos"
              onPress={() => router.push('/compare?kind=video')}
            />
          )}
          <Button
            compact
            kind={isEmpty ? 'secondary' : 'primary'}
            icon="add"
            label="New"
            onPress={startNew}
          />
        </>
      }
    >
      {isEmpty ? (
        <>
          {offline}
          <EmptyState
            icon="videocam-outline"
            title="Upload your first lift"
            message="Film one set. Midfoot measures every rep, scores it out of 100 and shows you why."
            action={{ label: 'Check a lift', onPress: startNew }}
          />
        </>
      ) : (
        <List
          items={analyses}
          keyOf={({ id }) => id}
          header={
            online && uploads.length === 0 ? undefined : (
              <Column>
                {offline}
                {uploads.map((upload) => (
                  <UploadRow
                    key={upload.id}
                    title={LIFT_LABELS[upload.details.liftType]}
                    upload={upload}
                    queue={clipUploads}
                  />
                ))}
              </Column>
            )
          }
          renderItem={(analysis) => (
            <AnalysisRow
              analysis={analysis}
              onPress={() => router.push(`/analysis/${analysis.id}`)}
            />
          )}
        />
      )}
    </Screen>
  );
}
