import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useSetActiveClub } from '../../hooks/useActiveClub';
import { useClubs } from '../../hooks/useClubs';
import { useAppSelector } from '../../hooks/useDataLayer';
import { getPendingDocuments } from '../../store/selectors/documents';
import { Banner, Section } from '../ui';
import { CappedList } from './CappedList';
import { DocumentRow } from './DocumentRow';
import { useDescribeChange } from './useDescribeChange';

/** The changes that have not reached the server, and the clubs that hold them up. */
export function WaitingChanges() {
  const navigation = useNavigation();
  const queue = useAppSelector(state => state.mutationQueue);
  const heldClubIds = useAppSelector(state => state.account.heldClubIds);
  const heldClubs = useClubs().filter(club => heldClubIds.includes(club.id));
  const setActiveClub = useSetActiveClub();
  const describeChange = useDescribeChange();
  const mutations = queue.filter(({ state }) => state !== 'rejected');
  const documents = [...getPendingDocuments(mutations).values()];
  if (documents.length === 0) {
    return null;
  }

  function openSubscription(clubId: string) {
    setActiveClub(clubId);
    navigation.navigate('Subscription');
  }

  return (
    <Section title="Waiting to be sent" detail={String(documents.length)}>
      {heldClubs.map(club => (
        <Banner
          key={club.id}
          tone="yellow"
          icon={Hourglass}
          message={`Changes for ${club.name} wait until it has a subscription.`}
          action={{
            label: 'See plans',
            onPress: () => openSubscription(club.id),
          }}
        />
      ))}
      <CappedList
        items={documents}
        renderItem={document => (
          <DocumentRow
            key={document.id}
            document={document}
            detail={describeChange(document)}
          />
        )}
      />
    </Section>
  );
}
