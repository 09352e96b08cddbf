import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type {
  EventFormValues,
  PlanChoice,
} from '../../domain/calendar/eventForm';
import {
  getPlanTitle,
  PLAN_NOUNS,
  type Plan,
  type PlanType,
} from '../../domain/calendar/planLinks';
import { DOCUMENT_TYPE_LABELS } from '../../domain/documents/labels';
import { toDateKey } from '../../domain/time';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { SelectField } from '../ui';
import { PlanPickerSheet } from './PlanPickerSheet';

interface PlanFieldProps {
  form: UseFormReturn<EventFormValues>;
  planType: PlanType;
  /** The plan that the form's choice names. */
  plan: Plan | undefined;
}

function describeChoice(
  choice: PlanChoice,
  plan: Plan | undefined,
  noun: string,
): { value?: string; hint?: string } {
  if (choice.kind === 'none') {
    return {};
  }
  if (choice.kind === 'new') {
    return { value: `New ${noun}`, hint: 'It opens when you save the event.' };
  }
  if (!plan) {
    return {
      value: `Deleted ${noun}`,
      hint: 'Choose another, or restore it from Recently deleted.',
    };
  }
  const prefix = choice.kind === 'copy' ? 'Copy of ' : '';
  return { value: prefix + getPlanTitle(plan) };
}

export function PlanField({
  form: { control, setValue },
  planType,
  plan,
}: PlanFieldProps) {
  const { getDocument } = useDocumentActions();
  const [isOpen, setIsOpen] = useState(false);
  const [choice, start, team, teamId] = useWatch({
    control,
    name: ['plan', 'start', 'team', 'teamId'],
  });
  const noun = PLAN_NOUNS[planType];

  function applyChoice(newChoice: PlanChoice) {
    setValue('plan', newChoice, { shouldDirty: true });
    const newPlan =
      'planId' in newChoice && getDocument(planType, newChoice.planId);
    if (newPlan && !team && !teamId) {
      setValue('team', newPlan.team ?? '');
      setValue('teamId', newPlan.teamId);
    }
  }

  return (
    <>
      <SelectField
        label={DOCUMENT_TYPE_LABELS[planType]}
        placeholder="Choose or create"
        {...describeChoice(choice, plan, noun)}
        onPress={() => setIsOpen(true)}
      />
      <PlanPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        planType={planType}
        date={toDateKey(start)}
        team={{ team, teamId }}
        choice={choice}
        onChoose={applyChoice}
      />
    </>
  );
}
