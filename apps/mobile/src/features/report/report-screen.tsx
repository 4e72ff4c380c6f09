import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { NEEDS_CONNECTION } from '@/api';
import { Banner, Button, EmptyState, goBack, IconButton, Inline, Screen } from '@/components';
import { useUploadShare } from '@/features/media/draft-queue';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { RequestProblem } from '@/features/shell/request-problem';
import { printer } from '@/platform/printer';
import { useMediaUri } from '@/sync';
import { deleteReport, printReport, shareReport } from './report-actions';
import { reportDrafts } from './report-drafts';
import { ReportPreview } from './report-preview';
import { useReports, type HeldReport } from './use-reports';

/** A report that another client saved as a bare PDF has none. */
const hasPages = ({ pdfPath, previewPath }: HeldReport) => Boolean(previewPath || !pdfPath);

function Actions({ report }: { report: HeldReport }) {
  const { id, pdfPath, problem } = report;
  const isSaving = useUploadShare(id) !== undefined;
  const acting = useMutation({ mutationFn: (act: typeof shareReport) => act(report) });
  const isDoing = (act: typeof shareReport) => acting.isPending && acting.variables === act;
  const awaitsServer = !pdfPath && !printer.withPdf;
  // Fetched ahead, so that a report that has been opened can be shared offline.
  useMediaUri(pdfPath);

  return (
    <>
      {problem && !isSaving ? (
        <Banner
          tone="caution"
          icon={problem === NEEDS_CONNECTION ? 'cloud-offline' : 'alert-circle'}
          title={problem}
          message="Kept on this device until it is saved to your account."
          action={{ label: 'Retry', onPress: () => reportDrafts.send(id) }}
        />
      ) : null}
      <RequestProblem error={acting.error} />
      <Inline>
        <Button
          kind="secondary"
          icon="print-outline"
          label="Print"
          style={styles.print}
          busy={isDoing(printReport)}
          disabled={!hasPages(report) && !printer.withPdf}
          onPress={() => acting.mutate(printReport)}
        />
        <Button
          grow
          icon="share-outline"
          label="Share/Save"
          busy={isDoing(shareReport) || (awaitsServer && isSaving)}
          disabled={awaitsServer}
          onPress={() => acting.mutate(shareReport)}
        />
      </Inline>
    </>
  );
}

export function ReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const report = useReports().find((held) => held.id === id);
  if (!report) return <NotFoundScreen what="report" />;
  return (
    <Screen
      title="PDF preview"
      scroll={false}
      footer={<Actions report={report} />}
      actions={
        <IconButton
          icon="trash-outline"
          tone="soft"
          label="Delete report"
          onPress={() => deleteReport(report, goBack)}
        />
      }
    >
      {hasPages(report) ? (
        <ReportPreview report={report} />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title="No preview"
          message="Share or save this report to read it."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ print: { minWidth: '36%' } });
