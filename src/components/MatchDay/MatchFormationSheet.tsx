import { useMemo } from 'react';
import type { MatchSetup } from '../../domain/documents/types';
import type { Formation } from '../../domain/formations/types';
import { listMatchFormations } from '../../domain/matchDay/matchFormat';
import { FormationGrid } from '../Board/FormationGrid';
import { Sheet } from '../ui';

interface MatchFormationSheetProps {
  matchDay: MatchSetup;
  isOpen: boolean;
  onSelect: (formation: Formation) => void;
  onClose: () => void;
}

/** The formations for the match's sport and team size. */
export function MatchFormationSheet({
  matchDay,
  isOpen,
  onSelect,
  onClose,
}: MatchFormationSheetProps) {
  const { sport, surface, teamSize, formationName } = matchDay;
  const formations = useMemo(
    () => listMatchFormations({ sport, surface, teamSize }),
    [sport, surface, teamSize],
  );
  return (
    <Sheet title="Formation" isOpen={isOpen} onClose={onClose}>
      <FormationGrid
        sport={sport}
        surface={surface}
        formations={formations}
        selectedName={formationName}
        onSelect={formation => {
          onSelect(formation);
          onClose();
        }}
      />
    </Sheet>
  );
}
