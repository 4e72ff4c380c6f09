import { bodyLength, distance, weight } from '../../units';
import { bySpelling } from './text';

const KM_PER_MILE = distance.toStored(1, 'lb');

/** How many kg, km, cm or seconds each unit is. */
const UNIT_SIZES = {
  weight: { kg: 1, lb: weight.toStored(1, 'lb') },
  distance: { km: 1, m: 0.001, mi: KM_PER_MILE, yd: KM_PER_MILE / 1760, ft: KM_PER_MILE / 5280 },
  length: { cm: 1, in: bodyLength.toStored(1, 'lb') },
  time: { s: 1, min: 60, h: 3600 },
};

type Dimension = keyof typeof UNIT_SIZES;
export type UnitName = { [Key in Dimension]: keyof (typeof UNIT_SIZES)[Key] }[Dimension];

const UNITS = bySpelling<UnitName>({
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms, кг',
  lb: 'lb, lbs, pound, pounds',
  km: 'km, kms, kilometers, kilometres, км',
  m: 'm, meter, meters, metre, metres, metros, metri, м',
  mi: 'mi, mile, miles',
  yd: 'yd, yds, yards',
  ft: 'ft, feet',
  cm: 'cm, centimeters, centimetres, см',
  in: 'in, inch, inches',
  s: 's, sec, secs, second, seconds, sek, seg, sn, с, сек, 秒, 초',
  min: 'min, mins, minute, minutes, dk, мин, хв, 分, 分钟, 分鐘, 분',
  h: 'h, hr, hrs, hour, hours, std, u, t, tim, godz, sa, ч, год, 時間, 小时, 小時, 시간',
});

export const unitNamed = (text: string) => UNITS.get(text.toLowerCase().replace('.', ''));

export function sizeOf(unit: UnitName | undefined, dimension: Dimension): number | undefined {
  const sizes: Partial<Record<UnitName, number>> = UNIT_SIZES[dimension];
  return unit && sizes[unit];
}
