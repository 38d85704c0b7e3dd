import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { startAgain } from '../platform/offline-shell';
import { hideSplash } from '../platform/splash';
import { useStores } from '../stores';
import { MemberNavigator } from './MemberNavigator';

export const Navigation = observer(function Navigation() {
  const { deferred, session } = useStores();
  const { phase } = session;
  const Current = phase === 'member' ? MemberNavigator : deferred.value?.beforeMembership[phase];

  useEffect(() => {
    const load = () => void import('../deferred').then(deferred.open, startAgain);
    const frame = requestAnimationFrame(() => setTimeout(load));
    return () => cancelAnimationFrame(frame);
  }, [deferred]);

  useEffect(() => {
    if (Current) hideSplash();
  }, [Current]);

  return Current && <Current />;
});
