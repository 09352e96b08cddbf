import type { DocumentContent } from '../../domain/documents/types';
import { getDefaultTeamSize } from '../../domain/formations/formations';
import { SPORT_LABELS, SPORTS } from '../../domain/sports';
import { getSurfaceKind } from '../../domain/surfaces/geometry';
import { MAX_TEAM_SIZE } from '../../domain/team/roster';
import { formatTeamSize } from '../../domain/team/teamText';
import { SportChoices } from '../BoardEditor/SurfaceChoices';
import { Badge, Card, Field, Row, Stepper, Text, TextField } from '../ui';

type TeamDetails = Pick<DocumentContent<'team'>, 'name' | 'sport' | 'size'>;

interface TeamDetailsCardProps {
  team: TeamDetails;
  nameError?: string;
  isReadOnly: boolean;
  onChange: (changes: Partial<TeamDetails>) => void;
}

export function TeamDetailsCard({
  team,
  nameError,
  isReadOnly,
  onChange,
}: TeamDetailsCardProps) {
  if (isReadOnly) {
    return (
      <Card>
        <Text variant="title">{team.name}</Text>
        <Row isWrapping>
          <Badge tone="green" label={SPORT_LABELS[team.sport]} />
          <Badge label={formatTeamSize(team.size)} />
        </Row>
      </Card>
    );
  }
  return (
    <Card>
      <TextField
        label="Team name"
        placeholder="Under 15"
        autoCapitalize="words"
        returnKeyType="done"
        error={nameError}
        value={team.name}
        onChangeText={name => onChange({ name })}
      />
      <Field label="Sport">
        <SportChoices
          sports={SPORTS}
          value={team.sport}
          onChange={sport =>
            sport !== team.sport &&
            onChange({ sport, size: getDefaultTeamSize(getSurfaceKind(sport)) })
          }
        />
      </Field>
      <Stepper
        label="Players a side"
        min={1}
        max={MAX_TEAM_SIZE}
        value={team.size}
        onChange={size => onChange({ size })}
      />
    </Card>
  );
}
