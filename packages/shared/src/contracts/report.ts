import { z } from 'zod';
import {
  daySchema,
  idSchema,
  instantSchema,
  mediaPathSchema,
  optional,
  recordSchema,
} from './fields';

export const reportSchema = recordSchema({
  fromDate: daySchema,
  toDate: daySchema,
  pdfPath: mediaPathSchema,
  /** The HTML that the PDF was printed from, as text. Not every device can draw a PDF in a page. */
  previewPath: optional(mediaPathSchema),
  withPhotos: optional(z.boolean()),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const REPORT_DAYS = { earliest: '1970-01-01', latest: '2100-12-31' } as const;

const reportDaySchema = daySchema.refine(
  (day) => day >= REPORT_DAYS.earliest && day <= REPORT_DAYS.latest,
  'Use a date from 1970 to 2100.',
);

export const reportChoicesSchema = z
  .object({ fromDate: reportDaySchema, toDate: reportDaySchema, withPhotos: optional(z.boolean()) })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, {
    path: ['fromDate'],
    error: 'The first day cannot be after the last.',
  });
export type ReportChoices = z.infer<typeof reportChoicesSchema>;

export const newReportSchema = reportChoicesSchema.safeExtend({
  id: idSchema,
  /** From a phone, which has printed the report itself. The server stores it and prints nothing. */
  printed: optional(z.object({ pdfPath: mediaPathSchema, html: z.string().min(1) })),
});
export type NewReport = z.infer<typeof newReportSchema>;
