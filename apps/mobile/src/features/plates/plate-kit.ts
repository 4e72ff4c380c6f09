import { STANDARD_KITS, type PlateKit } from '@midfoot/shared';
import { getPreferences, getUnits, savePreferences, useAccountData, useUnits } from '@/sync';

/** The lifter's bar and plates, remembered apart for kilograms and pounds. */
export function getPlateKit(): PlateKit {
  const { kgPlates, lbPlates } = getPreferences();
  const units = getUnits();
  return (units === 'kg' ? kgPlates : lbPlates) ?? STANDARD_KITS[units];
}

export function usePlateKit() {
  const units = useUnits();
  const kit = useAccountData(getPlateKit);
  function changeKit(changes: Partial<PlateKit>) {
    const changed = { ...kit, ...changes };
    savePreferences(units === 'kg' ? { kgPlates: changed } : { lbPlates: changed });
  }
  return { units, kit, changeKit };
}
