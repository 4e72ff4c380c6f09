export * from './book';
export { REPORT_RECORD_TYPES, type ReportRecords } from './sources';
