import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { hideSplash } from '../platform/splash';
import { useStores } from '../stores';
import { beyondHome } from './beyond-home';
import { MemberNavigator } from './MemberNavigator';

export const Navigation = observer(function Navigation() {
  const { firstPaint, session } = useStores();
  const { phase } = session;
  const Current = phase === 'member' ? MemberNavigator : beyondHome().beforeMembership[phase];

  useEffect(() => {
    hideSplash();
    const frame = requestAnimationFrame(() => setTimeout(firstPaint.open));
    return () => cancelAnimationFrame(frame);
  }, [firstPaint]);

  return <Current />;
});
