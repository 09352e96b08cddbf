import { View } from 'react-native';
import { Card, Column, Row, Skeleton } from '../ui';

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <View role="progressbar" aria-label="Loading" accessible>
      <Column>
        {Array.from({ length: rowCount }, (_, index) => (
          <Card key={index}>
            <Row gap="md">
              <Skeleton width={52} height={52} />
              <Column gap="sm" isFlexible>
                <Skeleton width="70%" height={14} />
                <Skeleton width="40%" height={12} />
              </Column>
            </Row>
          </Card>
        ))}
      </Column>
    </View>
  );
}
