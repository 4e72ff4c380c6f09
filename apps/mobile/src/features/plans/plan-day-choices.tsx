import type { Plan, PlanDay } from '@midfoot/shared';
import { CheckRow, Rows, Section } from '@/components';
import { useRecords } from '@/sync';
import { describePlanDay } from './plan-days';

interface PlanDayChoicesProps {
  chosen?: PlanDay;
  onChoose: (plan: Plan, day: PlanDay) => void;
}

/** Every day of every plan, to choose one from. */
export function PlanDayChoices({ chosen, onChoose }: PlanDayChoicesProps) {
  return useRecords('plan').map((plan) => (
    <Section key={plan.id} title={plan.goal}>
      <Rows>
        {plan.days.map((day, index) => (
          <CheckRow
            key={index}
            role="radio"
            title={day.label}
            detail={describePlanDay(day)}
            checked={day === chosen}
            onChange={() => onChoose(plan, day)}
          />
        ))}
      </Rows>
    </Section>
  ));
}
