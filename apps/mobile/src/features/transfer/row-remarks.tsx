import { countOf, formatNumber } from '@midfoot/shared';
import type { ExportReading, RowRemark } from '@midfoot/shared/csv';
import type { ReactNode } from 'react';
import { Chips, Row, Section } from '@/components';
import { ShortList } from './short-list';

function Remarks({
  noun,
  remarks,
  children,
}: {
  noun: string;
  remarks: RowRemark[];
  children?: ReactNode;
}) {
  if (!remarks.length) return null;
  return (
    <Section title={countOf(remarks.length, noun)}>
      <ShortList
        items={remarks}
        renderRow={({ row, reason }, index) => (
          <Row key={index} title={`Row ${formatNumber(row)}`} detail={reason} />
        )}
      />
      {children}
    </Section>
  );
}

const UNLIKELY_OPTIONS = [
  { value: 'keep', label: 'Import as written' },
  { value: 'leave', label: 'Leave out' },
];

interface RowRemarksProps {
  reading: ExportReading;
  /** `false` while the units are a guess, or when nothing would be imported. */
  showsUnlikely: boolean;
  leaveOutUnlikely: boolean;
  onLeaveOutUnlikely: (leaveOut: boolean) => void;
}

/** Every row of the file that is doubtful, left out or cut, with its reason. */
export function RowRemarks({
  reading,
  showsUnlikely,
  leaveOutUnlikely,
  onLeaveOutUnlikely,
}: RowRemarksProps) {
  return (
    <>
      <Remarks noun="unlikely value" remarks={showsUnlikely ? reading.unlikely : []}>
        <Chips
          hideLabel
          label="Rows with unlikely values"
          options={UNLIKELY_OPTIONS}
          value={leaveOutUnlikely ? 'leave' : 'keep'}
          onChange={(choice) => onLeaveOutUnlikely(choice === 'leave')}
        />
      </Remarks>
      <Remarks noun="skipped row" remarks={reading.skipped} />
      <Remarks noun="incomplete row" remarks={reading.incomplete} />
    </>
  );
}
