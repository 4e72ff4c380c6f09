import { View } from 'react-native';
import { Touchable } from '@/components';
import { corner, themedStyles } from '@/theme';

interface ShutterButtonProps {
  label: string;
  stops?: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ label, stops, ...press }: ShutterButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.ring} {...press}>
      <View style={stops ? styles.stop : styles.start} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: {
    width: 76,
    height: 76,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 4,
    borderColor: palette.ink,
  },
  start: { width: 60, height: 60, borderRadius: corner.round, backgroundColor: palette.accent },
  stop: { width: 30, height: 30, borderRadius: corner.cell, backgroundColor: palette.bad },
}));
