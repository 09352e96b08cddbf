import { useMemo } from 'react';
import {
  EVENT_TYPE_LABELS,
  EVENT_TYPES,
} from '../../domain/calendar/eventTypes';
import {
  EMPTY_FILTER,
  isFilterActive,
  type CalendarFilter,
} from '../../domain/calendar/filter';
import { listDistinctTeams } from '../../domain/calendar/teams';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { useEventTeamResolver } from '../../hooks/useEventTeam';
import { Button, Chip, Field, Row, Sheet, type SheetProps } from '../ui';
import { EVENT_TYPE_ICONS } from './eventTypeStyles';

interface FilterProps {
  filter: CalendarFilter;
  onChange: (filter: CalendarFilter) => void;
}

export function CalendarFilterSheet({
  isOpen,
  onClose,
  filter,
  onChange,
}: FilterProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Show only"
      footer={
        <>
          <Button label="Done" onPress={onClose} />
          <Button
            label="Clear filters"
            variant="plain"
            isDisabled={!isFilterActive(filter)}
            onPress={() => onChange(EMPTY_FILTER)}
          />
        </>
      }
    >
      <TypeChips filter={filter} onChange={onChange} />
      <TeamChips filter={filter} onChange={onChange} />
    </Sheet>
  );
}

function TypeChips({ filter, onChange }: FilterProps) {
  return (
    <Field label="Type">
      <Row isWrapping>
        {EVENT_TYPES.map(type => {
          const otherTypes = filter.types.filter(other => other !== type);
          const isSelected = otherTypes.length < filter.types.length;
          const types = isSelected ? otherTypes : [...otherTypes, type];
          return (
            <Chip
              key={type}
              role="checkbox"
              label={EVENT_TYPE_LABELS[type]}
              icon={EVENT_TYPE_ICONS[type]}
              isSelected={isSelected}
              onPress={() => onChange({ ...filter, types })}
            />
          );
        })}
      </Row>
    </Field>
  );
}

function TeamChips({ filter, onChange }: FilterProps) {
  const events = useDocumentSummaries('event');
  const getTeam = useEventTeamResolver();
  const eventTeams = useMemo(
    () => listDistinctTeams(events.map(getTeam)).filter(team => team.key),
    [events, getTeam],
  );
  const options = listDistinctTeams([...eventTeams, ...filter.teams]);
  if (options.length === 0) {
    return null;
  }
  return (
    <Field label="Team">
      <Row isWrapping>
        {options.map(team => {
          const otherTeams = filter.teams.filter(({ key }) => key !== team.key);
          const isSelected = otherTeams.length < filter.teams.length;
          const teams = isSelected ? otherTeams : [...otherTeams, team];
          return (
            <Chip
              key={team.key}
              role="checkbox"
              label={team.name}
              isSelected={isSelected}
              onPress={() => onChange({ ...filter, teams })}
            />
          );
        })}
      </Row>
    </Field>
  );
}
