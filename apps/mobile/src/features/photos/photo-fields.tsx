import { Chips, Column, DayField } from '@/components';
import { useToday } from '@/platform/today';
import { POSES, type PhotoDetails } from './poses';

interface PhotoFieldsProps {
  value: PhotoDetails;
  onChange: (changes: Partial<PhotoDetails>) => void;
}

export function PhotoFields({ value, onChange }: PhotoFieldsProps) {
  const today = useToday();
  return (
    <Column>
      <Chips
        label="Pose"
        options={POSES}
        value={value.pose}
        onChange={(pose) => onChange({ pose })}
      />
      <DayField
        label="Taken on"
        value={value.takenAt}
        latest={today}
        onChange={(takenAt) => onChange({ takenAt })}
      />
    </Column>
  );
}
