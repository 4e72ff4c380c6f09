export interface DayPickerProps {
  label: string;
  /** Days, as `YYYY-MM-DD`. */
  value: string;
  latest?: string;
  onChange: (day: string) => void;
}
