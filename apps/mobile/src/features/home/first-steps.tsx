import { POINT_RULES, type PointSource } from '@midfoot/shared';
import { router } from 'expo-router';
import { Row, Rows, Section, Tag, type IconName } from '@/components';
import { usePointEvents } from '@/features/rewards/use-rewards';
import { useRecords } from '@/sync';

interface Step {
  icon: IconName;
  title: string;
  detail: string;
  href: string;
  earns?: PointSource;
}

/** After logging on this many days, a lifter knows the way round. */
const DAYS_AS_NEWCOMER = 3;

const STEPS = {
  formCheck: {
    icon: 'videocam-outline',
    title: 'Check your form',
    detail: 'Film a set, get a score',
    href: '/analysis/new',
    earns: 'formCheck',
  },
  plan: {
    icon: 'list-outline',
    title: 'Plan your week',
    detail: 'Write a plan, or generate one',
    href: '/train?view=plans',
  },
  cardio: {
    icon: 'pulse-outline',
    title: 'Log some cardio',
    detail: 'A run, ride, row or walk',
    href: '/cardio/new',
    earns: 'cardio',
  },
  history: {
    icon: 'download-outline',
    title: 'Bring your history',
    detail: 'From Strong, Hevy or FitNotes',
    href: '/settings/import',
  },
} satisfies Record<string, Step>;

/** What a newcomer has not tried yet. */
export function FirstSteps() {
  const daysLogged = new Set(usePointEvents().map((event) => event.date)).size;
  const tried: [Step, readonly unknown[]][] = [
    [STEPS.formCheck, useRecords('formAnalysis')],
    [STEPS.plan, useRecords('plan')],
    [STEPS.cardio, useRecords('cardioEntry')],
    [STEPS.history, useRecords('historyImport')],
  ];
  const steps = tried.flatMap(([step, records]) => (records.length ? [] : step));
  if (daysLogged >= DAYS_AS_NEWCOMER || !steps.length) return null;
  return (
    <Section title="Get started">
      <Rows>
        {steps.map(({ href, earns, ...words }) => (
          <Row
            key={href}
            {...words}
            value={earns && <Tag label={`+${POINT_RULES[earns].points}`} />}
            onPress={() => router.navigate(href)}
          />
        ))}
      </Rows>
    </Section>
  );
}
