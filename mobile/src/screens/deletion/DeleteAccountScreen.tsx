import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useMe, useStage } from '../../hooks/account';
import { landingRoute } from '../shell/routeAccess';
import { PendingDeletion } from './PendingDeletion';
import { RequestDeletion } from './RequestDeletion';

export function DeleteAccountScreen() {
  const navigation = useNavigation();
  const stage = useStage();
  // Captured on mount, so that withdrawing does not show the request form before navigating.
  const [requestedAt] = useState(useMe().deletionRequestedAt);
  const isWithdrawn =
    requestedAt !== null && stage !== 'deletionRequested' && stage !== 'signedOut';

  useEffect(() => {
    if (isWithdrawn) navigation.dispatch(StackActions.popTo(landingRoute(stage)));
  }, [isWithdrawn, navigation, stage]);

  return requestedAt ? <PendingDeletion requestedAt={requestedAt} /> : <RequestDeletion />;
}
