import { sortByKey } from './sorting';
import type { DateKey } from './time';

export interface PlanSections<Plan> {
  /** Today and later, the soonest first. */
  upcoming: Plan[];
  /** The most recent first. */
  past: Plan[];
}

export function splitPlansByDate<Plan extends { date: DateKey }>(
  plans: readonly Plan[],
  today: DateKey,
): PlanSections<Plan> {
  const sorted = sortByKey(plans, plan => plan.date);
  return {
    upcoming: sorted.filter(plan => plan.date >= today),
    past: sorted.filter(plan => plan.date < today).reverse(),
  };
}

export type PlanRow<Plan> =
  | { type: 'heading'; key: string; isPast: boolean; date: DateKey }
  | { type: 'plan'; key: string; plan: Plan };

/** Lists upcoming and then past plans, with a heading before each month of either. */
export function listPlanRows<Plan extends { id: string; date: DateKey }>(
  plans: readonly Plan[],
  today: DateKey,
): PlanRow<Plan>[] {
  const { upcoming, past } = splitPlansByDate(plans, today);
  const rows: PlanRow<Plan>[] = [];
  let headingKey = '';
  for (const plan of [...upcoming, ...past]) {
    const isPast = plan.date < today;
    const key = `${isPast ? 'past' : 'upcoming'} ${plan.date.slice(0, 7)}`;
    if (key !== headingKey) {
      headingKey = key;
      rows.push({ type: 'heading', key, isPast, date: plan.date });
    }
    rows.push({ type: 'plan', key: plan.id, plan });
  }
  return rows;
}
