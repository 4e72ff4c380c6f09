import { PLATE_SIZES, type PlateKit } from '@midfoot/shared';
import { useState } from 'react';
import { Button, Column, Inline, MultiChips, Stepper, Text } from '@/components';
import { usePlateKit } from './plate-kit';

/** One step past this, a size is unlimited again. */
const MOST_PAIRS = 8;

type Plate = PlateKit['plates'][number];

function stepPairs({ weight, pairs }: Plate, direction: -1 | 1): Plate {
  const stepped = pairs === undefined ? 1 : pairs + direction;
  return stepped > MOST_PAIRS ? { weight } : { weight, pairs: stepped };
}

export function AvailablePlates() {
  const { units, kit, changeKit } = usePlateKit();
  const { plates } = kit;
  const [limiting, setLimiting] = useState(plates.some(({ pairs }) => pairs !== undefined));
  const owned = plates.map(({ weight }) => weight);
  const sizes = [...new Set([...PLATE_SIZES[units], ...owned])].sort((a, b) => b - a);

  const own = (weights: number[]) =>
    changeKit({
      plates: sizes
        .filter((size) => weights.includes(size))
        .map((size) => plates.find(({ weight }) => weight === size) ?? { weight: size }),
    });

  const step = (plate: Plate, direction: -1 | 1) =>
    changeKit({ plates: plates.map((one) => (one === plate ? stepPairs(one, direction) : one)) });

  function toggleLimits() {
    if (limiting) changeKit({ plates: plates.map(({ weight }) => ({ weight })) });
    setLimiting(!limiting);
  }

  return (
    <Column gap="xs">
      <MultiChips
        label={`Available plates (${units})`}
        options={sizes.map((value) => ({ value, label: String(value) }))}
        value={owned}
        onChange={own}
      />
      {limiting &&
        plates.map((plate) => {
          const name = `${plate.weight} ${units}`;
          return (
            <Inline key={plate.weight} justify="space-between">
              <Text>Pairs of {name}</Text>
              <Stepper
                value={String(plate.pairs ?? 'Any')}
                down={{ label: `Fewer ${name} plates`, disabled: (plate.pairs ?? Infinity) <= 1 }}
                up={{ label: `More ${name} plates`, disabled: plate.pairs === undefined }}
                onStep={(direction) => step(plate, direction)}
              />
            </Inline>
          );
        })}
      <Inline>
        <Button
          compact
          kind="plain"
          label={limiting ? 'Remove the limits' : 'Limit the number of pairs'}
          onPress={toggleLimits}
        />
      </Inline>
    </Column>
  );
}
