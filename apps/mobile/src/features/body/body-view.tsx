import { BODY_SITES, bodyLength, bodySeries, capitalize, describeDay } from '@midfoot/shared';
import { router } from 'expo-router';
import { Row, Rows, Section } from '@/components';
import { Sparkline } from '@/components/charts';
import { useToday } from '@/platform/today';
import { useUnits } from '@/sync';
import { useBodyEntries } from './body-entries';
import { BodyHistory } from './body-history';

const READINGS_IN_SPARKLINE = 12;

function Measurements() {
  const units = useUnits();
  const today = useToday();
  const taped = useBodyEntries().filter((entry) => entry.measurements.length);
  return (
    <Section title="Measurements">
      <Rows>
        {BODY_SITES.map((site) => {
          const series = bodySeries(taped, site).slice(-READINGS_IN_SPARKLINE);
          const latest = series.at(-1);
          return (
            latest && (
              <Row
                key={site}
                title={capitalize(site)}
                detail={`${bodyLength.format(latest.value, units)} · ${describeDay(latest.date, today)}`}
                value={<Sparkline series={series} />}
                onPress={() => router.push(`/body/site/${site}`)}
              />
            )
          );
        })}
        {!taped.length && (
          <Row
            icon="resize"
            title="Take your measurements"
            detail="Chest, waist, hips, arm, thigh and neck"
            onPress={() => router.push('/body/new')}
          />
        )}
      </Rows>
    </Section>
  );
}

export function BodyView() {
  return (
    <BodyHistory metric="weight">
      <Measurements />
    </BodyHistory>
  );
}
