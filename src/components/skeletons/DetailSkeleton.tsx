import { View } from 'react-native';
import { radii } from '../../theme';
import { Column, Screen, ScreenHeader, ScrollContent, Skeleton } from '../ui';

/** The whole screen for a document that is still being fetched. */
export function DetailSkeleton({ title }: { title: string }) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        <View role="progressbar" aria-label="Loading" accessible>
          <Column gap="lg">
            <Skeleton height={240} radius={radii.card} />
            <Skeleton width="65%" height={26} />
            <Skeleton width="45%" height={18} />
            <Skeleton height={180} radius={radii.card} />
          </Column>
        </View>
      </ScrollContent>
    </Screen>
  );
}
