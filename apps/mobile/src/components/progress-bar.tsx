import { View } from 'react-native';
import { corner, usePalette, type Tone } from '@/theme';

interface ProgressBarProps {
  /** Names the bar for screen readers. */
  label: string;
  /** 0 to 1. */
  share: number;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({ label, share, tone = 'accent', height = 6 }: ProgressBarProps) {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
  const shape = { height, borderRadius: corner.round };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[shape, { alignSelf: 'stretch', backgroundColor: palette.pressed }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}
