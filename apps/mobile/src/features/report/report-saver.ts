import { useEffect } from 'react';
import { reportDrafts } from './report-drafts';

/** Saves the reports that were made offline, whichever screen is open. */
export function ReportSaver() {
  useEffect(() => reportDrafts.keepSending(), []);
  return null;
}
