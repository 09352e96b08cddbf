import type { DateKey } from './time';

export interface PlanSections<Plan> {
  /** Today and later, the soonest first. */
  upcoming: Plan[];
  /** The most recent first. */
  past: Plan[];
}

function compareDates(first: { date: DateKey }, second: { date: DateKey }) {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

export function splitPlansByDate<Plan extends { date: DateKey }>(
  plans: readonly Plan[],
  today: DateKey,
): PlanSections<Plan> {
  const sorted = [...plans].sort(compareDates);
  return {
    upcoming: sorted.filter(plan => plan.date >= today),
    past: sorted.filter(plan => plan.date < today).reverse(),
  };
}
