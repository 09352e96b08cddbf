import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import {
  Column,
  Icon,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
  type IconComponent,
} from '../ui';

const MAX_PROMPT_WIDTH = 480;

interface PromptLayoutProps {
  headerTitle: string;
  isModal?: boolean;
  icon: IconComponent;
  title: string;
  message: ReactNode;
  children: ReactNode;
}

/** A screen that explains one step and holds its few controls. */
export function PromptLayout({
  headerTitle,
  isModal,
  icon,
  title,
  message,
  children,
}: PromptLayoutProps) {
  const styles = useStyles();
  return (
    <Screen>
      <ScreenHeader title={headerTitle} isModal={isModal} />
      <ScrollContent style={styles.content}>
        <View style={styles.icon}>
          <Icon icon={icon} size={26} color="accent" />
        </View>
        <Column gap="sm">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { maxWidth: MAX_PROMPT_WIDTH, paddingTop: spacing.xl },
  icon: {
    alignSelf: 'flex-start',
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.navyRaised,
  },
}));
