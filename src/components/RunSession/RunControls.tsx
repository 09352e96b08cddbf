import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Row, Text, Touchable, type IconComponent } from '../ui';

export const RUN_CONTROL_HEIGHT = 68;

interface RunControlProps {
  label: string;
  icon: IconComponent;
  isMain?: boolean;
  onPress: () => void;
}

function RunControl({ label, icon, isMain, onPress }: RunControlProps) {
  const styles = useStyles();
  const color = isMain ? 'navy' : 'onNavy';
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.control, isMain && styles.mainControl]}
    >
      <Icon icon={icon} size={26} color={color} />
      <Text variant="subheading" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

interface RunControlsProps {
  isPaused: boolean;
  onAddMinute: () => void;
  onPause: () => void;
  onResume: () => void;
  onSkip: () => void;
}

/** Large enough for a gloved thumb. */
export function RunControls(props: RunControlsProps) {
  return (
    <Row>
      <RunControl
        label="+1 min"
        icon={TimerReset}
        onPress={props.onAddMinute}
      />
      <RunControl
        isMain
        label={props.isPaused ? 'Resume' : 'Pause'}
        icon={props.isPaused ? Play : Pause}
        onPress={props.isPaused ? props.onResume : props.onPause}
      />
      <RunControl label="Skip" icon={SkipForward} onPress={props.onSkip} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    flex: 1,
    height: RUN_CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  mainControl: { flex: 1.5, backgroundColor: colors.white },
}));
