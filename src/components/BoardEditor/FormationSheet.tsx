import { useMemo, useState } from 'react';
import { applyFormation } from '../../domain/board/boardEdits';
import {
  buildFormationSlots,
  getDefaultTeamSize,
  getFormations,
  listTeamSizes,
  type TeamType,
} from '../../domain/formations/formations';
import type { Formation } from '../../domain/formations/types';
import { getSurfaceGeometry } from '../../domain/surfaces/geometry';
import { FormationGrid } from '../Board/FormationGrid';
import { Chip, ChipRow, SegmentedControl, Sheet } from '../ui';
import type { BoardEditor } from './useBoardEditor';
import { useSheetExit } from './useSheetExit';

const TEAM_OPTIONS = [
  { value: 'playerA', label: 'Team A' },
  { value: 'playerB', label: 'Team B' },
] as const;

/** Arranges either team in the current frame with one tap. */
export function FormationSheet({
  editor,
  onClose,
}: {
  editor: BoardEditor;
  onClose: () => void;
}) {
  const { board, frame, frameIndex, kind, tool } = editor;
  const hasTeam = (type: TeamType) =>
    frame.items.some(item => item.type === type);
  const isTeamBNext =
    tool === 'playerB' ||
    (hasTeam('playerA') && !hasTeam('playerB') && frameIndex === 0);
  const [team, setTeam] = useState<TeamType>(
    isTeamBNext ? 'playerB' : 'playerA',
  );
  const [teamSize, setTeamSize] = useState(getDefaultTeamSize(kind));
  const formations = useMemo(
    () => getFormations(kind, teamSize),
    [kind, teamSize],
  );
  const { close, sheetProps } = useSheetExit(onClose);
  const teamSizes = listTeamSizes(kind);

  function selectFormation(formation: Formation) {
    const slots = buildFormationSlots(
      getSurfaceGeometry(board.sport, board.surface),
      formation,
      team,
    );
    close(() => editor.applyEdit(applyFormation(board, frameIndex, slots)));
  }

  return (
    <Sheet {...sheetProps} title="Formations">
      <SegmentedControl
        options={TEAM_OPTIONS}
        value={team}
        onChange={setTeam}
      />
      {teamSizes.length > 1 && (
        <ChipRow>
          {teamSizes.map(size => (
            <Chip
              key={size}
              role="radio"
              label={`${size} a side`}
              isSelected={size === teamSize}
              onPress={() => setTeamSize(size)}
            />
          ))}
        </ChipRow>
      )}
      <FormationGrid
        sport={board.sport}
        surface={board.surface}
        formations={formations}
        team={team}
        onSelect={selectFormation}
      />
    </Sheet>
  );
}
