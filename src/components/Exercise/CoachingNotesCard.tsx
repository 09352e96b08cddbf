import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '../../domain/documents/types';
import { Button, Card, Column, Icon, Row, Text } from '../ui';

interface CoachingNotesCardProps {
  exercise: Exercise;
  /** Absent for viewers. */
  onEdit?: () => void;
}

export function CoachingNotesCard({
  exercise,
  onEdit,
}: CoachingNotesCardProps) {
  const { description, objectives } = exercise;
  if (description === '' && objectives.length === 0) {
    return (
      onEdit && (
        <Button
          label="Add objectives and a description"
          variant="dashed"
          icon={Pencil}
          onPress={onEdit}
        />
      )
    );
  }
  return (
    <Card>
      {objectives.length > 0 && (
        <Column gap="sm">
          <Text role="heading" variant="subheading">
            Objectives
          </Text>
          {objectives.map((objective, index) => (
            <Row key={index} style={styles.objective}>
              <View style={styles.bullet}>
                <Icon icon={Target} size={16} color="success" />
              </View>
              <Text style={styles.objectiveText}>{objective}</Text>
            </Row>
          ))}
        </Column>
      )}
      {description !== '' && (
        <Column gap="sm">
          <Text role="heading" variant="subheading">
            Description
          </Text>
          <Text selectable>{description}</Text>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  objective: { alignItems: 'flex-start' },
  bullet: { paddingTop: 3 },
  objectiveText: { flex: 1 },
});
