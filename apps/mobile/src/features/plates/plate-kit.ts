import { STANDARD_KITS, type PlateKit } from '@midfoot/shared';
import { savePreferences, usePreferences, useUnits } from '@/sync';

/** The lifter's bar and plates, remembered apart for kilograms and pounds. */
export function usePlateKit() {
  const units = useUnits();
  const { kgPlates, lbPlates } = usePreferences();
  const kit = (units === 'kg' ? kgPlates : lbPlates) ?? STANDARD_KITS[units];
  function changeKit(changes: Partial<PlateKit>) {
    const changed = { ...kit, ...changes };
    savePreferences(units === 'kg' ? { kgPlates: changed } : { lbPlates: changed });
  }
  return { units, kit, changeKit };
}
