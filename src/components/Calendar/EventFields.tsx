import { useWatch, type UseFormReturn } from 'react-hook-form';
import { NO_PLAN, type EventFormValues } from '../../domain/calendar/eventForm';
import {
  EVENT_TYPE_LABELS,
  type EventType,
} from '../../domain/calendar/eventTypes';
import { getPlanTitle, PLAN_TYPES } from '../../domain/calendar/planLinks';
import { useDocument } from '../../hooks/useDocument';
import { TeamField, type TeamChoice } from '../Teams/TeamField';
import { Columns, FormTextField } from '../ui';
import { EventTimeFields } from './EventTimeFields';
import { EventTypePicker } from './EventTypePicker';
import { LocationField } from './LocationField';
import { OverlapBanner } from './OverlapBanner';
import { PlanField } from './PlanField';
import { RepeatFields } from './RepeatFields';

interface EventFieldsProps {
  form: UseFormReturn<EventFormValues>;
  eventId: string;
  canRepeat: boolean;
}

export function EventFields({ form, eventId, canRepeat }: EventFieldsProps) {
  const { control, setValue } = form;
  const [type, choice, team, teamId] = useWatch({
    control,
    name: ['type', 'plan', 'team', 'teamId'],
  });
  const planType = PLAN_TYPES[type];
  const plan = useDocument(
    planType ?? 'session',
    'planId' in choice ? choice.planId : undefined,
  );

  function changeType(newType: EventType) {
    if (newType !== type) {
      const opened = form.formState.defaultValues as EventFormValues;
      const newChoice = newType === opened.type ? opened.plan : NO_PLAN;
      setValue('type', newType, { shouldDirty: true });
      setValue('plan', newChoice, { shouldDirty: true });
    }
  }

  function changeTeam(newTeam: TeamChoice) {
    setValue('team', newTeam.team, { shouldDirty: true });
    setValue('teamId', newTeam.teamId, { shouldDirty: true });
  }

  return (
    <Columns
      first={
        <>
          <EventTypePicker value={type} onChange={changeType} />
          <FormTextField
            control={control}
            name="title"
            label="Title"
            placeholder={plan ? getPlanTitle(plan) : EVENT_TYPE_LABELS[type]}
          />
          <EventTimeFields form={form} />
          <OverlapBanner control={control} eventId={eventId} />
          {canRepeat && <RepeatFields control={control} />}
        </>
      }
      second={
        <>
          <TeamField value={{ team, teamId }} onChange={changeTeam} />
          {planType && (
            <PlanField form={form} planType={planType} plan={plan} />
          )}
          <LocationField form={form} />
          <FormTextField
            control={control}
            name="notes"
            label="Notes"
            placeholder="Meeting point, kit, anything to bring"
            multiline
          />
        </>
      }
    />
  );
}
