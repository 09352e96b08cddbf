import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card, Column, Row, Skeleton } from '../ui';

const BLOCK_COUNT = 4;

/** The outline of a printed page. */
export function PageSkeleton() {
  return (
    <View
      role="progressbar"
      aria-label="Making the PDF"
      accessible
      style={styles.area}
    >
      <Card style={styles.page}>
        <Skeleton width="30%" height={10} />
        <Skeleton width="60%" height={20} />
        {Array.from({ length: BLOCK_COUNT }, (_, index) => (
          <Row key={index} gap="md">
            <Skeleton width="42%" height={84} />
            <Column gap="sm" isFlexible>
              <Skeleton width="70%" height={12} />
              <Skeleton height={8} />
              <Skeleton width="85%" height={8} />
            </Column>
          </Row>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, padding: spacing.md, overflow: 'hidden' },
  page: { borderRadius: spacing.xs },
});
