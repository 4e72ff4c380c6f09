import { PREVIEW_WIDTH } from '@midfoot/shared/report/paper';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { isUnreachable } from '@/api';
import { EmptyState, Loading } from '@/components';
import { PageView } from '@/platform/page-view';
import { reportHtml } from './report-actions';
import type { HeldReport } from './use-reports';

/** The pages that the PDF is printed from. Unlike a PDF, they show in every browser and WebView. */
export function ReportPreview({ report: { id, previewPath } }: { report: HeldReport }) {
  const {
    data: html,
    error,
    refetch,
  } = useQuery({
    queryKey: ['report-html', id, previewPath],
    queryFn: () => reportHtml({ id, previewPath }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (html) return <PageView label="Report preview" html={html} layoutWidth={PREVIEW_WIDTH} />;
  if (!error) return <Loading label="Opening the report" />;
  return (
    <EmptyState
      icon={isUnreachable(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title="This report is not on this device yet"
      message={error.message}
      action={{ label: 'Retry', onPress: () => refetch() }}
    />
  );
}
