import { describeDay, dotted, formatDayRange, localDay } from '@midfoot/shared';
import { router } from 'expo-router';
import { IconButton, OfflineBanner, Row, Rows, Screen, Section, Text } from '@/components';
import { useUploadShare } from '@/features/media/draft-queue';
import { useToday } from '@/platform/today';
import { deleteReport } from './report-actions';
import { ReportForm } from './report-form';
import { useReports, type HeldReport } from './use-reports';

function ReportRow({ report }: { report: HeldReport }) {
  const { id, fromDate, toDate, createdAt, withPhotos, problem } = report;
  const today = useToday();
  const isSaving = useUploadShare(id) !== undefined;
  const title = formatDayRange(fromDate, toDate);
  const unsaved = isSaving ? 'Saving…' : dotted('Not saved yet', problem);
  const state = createdAt ? describeDay(localDay(Date.parse(createdAt)), today) : unsaved;
  return (
    <Row
      icon={createdAt ? 'document-text-outline' : 'cloud-upload-outline'}
      tone={createdAt || isSaving ? undefined : 'caution'}
      title={title}
      detail={dotted(state, withPhotos && 'With photos')}
      onPress={() => router.push(`/report/${id}`)}
      control={
        <IconButton
          icon="trash-outline"
          tone="faint"
          size={19}
          label={`Delete the report for ${title}`}
          onPress={() => deleteReport(report)}
        />
      }
    />
  );
}

export function ReportsScreen() {
  const reports = useReports();
  return (
    <Screen title="Report" width="form">
      <Text tone="soft">
        Your training as a book to print or share: strength, form checks, muscles, cardio, body and
        goals.
      </Text>
      <OfflineBanner message="A report made now is saved once you are online. It can only show pictures that are on this device." />
      <ReportForm />
      {reports.length > 0 && (
        <Section title="Your reports">
          <Rows>
            {reports.map((report) => (
              <ReportRow key={report.id} report={report} />
            ))}
          </Rows>
        </Section>
      )}
    </Screen>
  );
}
