import { SingleFrameEditor } from '../../components/BoardEditor/SingleFrameEditor';
import { UnavailableDocument } from '../../components/Sync/UnavailableDocument';
import type { Tool } from '../../domain/boardInput/tools';
import {
  getMatchTitle,
  setFormationFrame,
} from '../../domain/matchDay/matchDayEdits';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../navigators/routeParameters';

/** The team's own players come from the formation, so no tool adds one. */
const TOOLS: Tool[] = [
  'move',
  'run',
  'pass',
  'playerB',
  'ball',
  'zone',
  'text',
];

export function FormationEditorScreen({
  navigation,
  route,
}: ScreenProps<'FormationEditor'>) {
  const { document, status, save } = useDraft(
    'matchSetup',
    route.params.matchSetupId,
  );
  if (!document || status === 'deleted') {
    return (
      <UnavailableDocument
        title="Match day"
        status={status}
        document={document}
      />
    );
  }
  return (
    <SingleFrameEditor
      title={getMatchTitle(document)}
      sport={document.sport}
      surface={document.surface}
      frame={document.formationFrame}
      tools={TOOLS}
      canChangeSurface={false}
      hasFormations={false}
      onChange={({ frame }) =>
        save(current => setFormationFrame(current, frame))
      }
      onDone={navigation.goBack}
    />
  );
}
