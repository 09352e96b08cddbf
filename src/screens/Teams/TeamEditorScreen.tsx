import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ValidationError } from 'yup';

import { ConflictBanner } from '../../components/Sync/ConflictBadge';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import { RosterSection } from '../../components/Teams/RosterSection';
import { TeamDetailsCard } from '../../components/Teams/TeamDetailsCard';
import {
  Banner,
  Button,
  Columns,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollContent,
  useDiscardGuard,
} from '../../components/ui';
import type { Team } from '../../domain/documents/types';
import { getDefaultTeamSize } from '../../domain/formations/formations';
import { getSurfaceKind } from '../../domain/surfaces/geometry';
import { createTeamNameSchema } from '../../domain/team/teamSchemas';
import { useActiveSport } from '../../hooks/useActiveSport';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useDraft } from '../../hooks/useDraft';
import { useEditGuard } from '../../hooks/useEditGuard';
import { useTeams } from '../../hooks/useTeams';
import type { ScreenProps } from '../../navigators/routeParameters';
import { showFlash } from '../../services/flashMessage';

export function TeamEditorScreen({
  navigation,
  route,
}: ScreenProps<'TeamEditor'>) {
  const [sport] = useActiveSport();
  const teams = useTeams();
  const { isViewer, canEdit } = useClubAccess();
  const guardEdit = useEditGuard();
  const { remove } = useDocumentActions();
  const [nameError, setNameError] = useState<string>();
  const draft = useDraft('team', route.params?.teamId, {
    isLive: true,
    createContent: () => ({
      name: '',
      sport,
      size: getDefaultTeamSize(getSurfaceKind(sport)),
      players: [],
    }),
  });
  const allowLeaving = useDiscardGuard(draft.isDirty, draft.discard);
  const team = draft.document;

  function saveTeam({ id, name }: Team) {
    // A conflict copy and its original share a name, which must not block either from saving.
    const savedName = teams.find(other => other.id === id)?.name;
    const schema = createTeamNameSchema(
      teams.filter(other => other.name !== savedName),
    );
    try {
      if (draft.save({ name: schema.validateSync(name) })) {
        showFlash({ message: 'Team saved' });
        allowLeaving();
        navigation.goBack();
      }
    } catch (error) {
      if (!(error instanceof ValidationError)) {
        throw error;
      }
      setNameError(error.message);
      // The field may be scrolled out of sight above a long roster.
      showFlash({ type: 'danger', message: 'Check the team’s name.' });
    }
  }

  function deleteTeam(deletedTeam: Team) {
    draft.discard();
    if (remove(deletedTeam, 'Team deleted')) {
      allowLeaving();
      navigation.goBack();
    }
  }

  if (!team || (draft.status === 'deleted' && !draft.isDirty)) {
    return (
      <UnavailableDocument title="Team" status={draft.status} document={team} />
    );
  }
  const actions = (
    <>
      {!draft.isNew && (
        <IconButton
          label="Delete team"
          icon={Trash}
          onPress={() => guardEdit(() => deleteTeam(team))}
        />
      )}
      <Button
        isCompact
        label={canEdit ? 'Save' : 'Edit'}
        onPress={() => guardEdit(() => saveTeam(team))}
      />
    </>
  );
  return (
    <Screen>
      <ScreenHeader
        title={draft.isNew ? 'New team' : 'Team'}
        actions={!isViewer && actions}
      />
      <ScrollContent isFullWidth>
        <ConflictBanner document={team} />
        {draft.status === 'deleted' && (
          <Banner
            tone="yellow"
            message="This team was deleted on another device. Saving brings it back."
          />
        )}
        <Columns
          first={
            <TeamDetailsCard
              team={team}
              nameError={nameError}
              isReadOnly={!canEdit}
              onChange={changes => {
                setNameError(undefined);
                draft.update(changes);
              }}
            />
          }
          second={
            <RosterSection
              players={team.players}
              isReadOnly={isViewer}
              onChange={edit =>
                draft.update(({ players }) => ({ players: edit(players) }))
              }
            />
          }
        />
      </ScrollContent>
    </Screen>
  );
}
