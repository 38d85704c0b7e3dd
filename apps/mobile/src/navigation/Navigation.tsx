import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { ProfileSetupScreen } from '../features/profile/ProfileSetupScreen';
import { StartingScreen } from '../features/sign-in/StartingScreen';
import { SuspendedScreen } from '../features/sign-in/SuspendedScreen';
import { hideSplash } from '../platform/splash';
import { useStores } from '../stores';
import { MemberNavigator } from './MemberNavigator';
import { VisitorNavigator } from './VisitorNavigator';

const byPhase = {
  signedOut: VisitorNavigator,
  starting: StartingScreen,
  needsProfile: ProfileSetupScreen,
  member: MemberNavigator,
  suspended: SuspendedScreen,
};

export const Navigation = observer(function Navigation() {
  const Current = byPhase[useStores().session.phase];
  useEffect(hideSplash, []);
  return <Current />;
});
