import { Screen } from '@/components';
import { PlateCalculator } from './plate-calculator';

export function PlatesScreen() {
  return (
    <Screen title="Plate calculator" width="form">
      <PlateCalculator />
    </Screen>
  );
}
