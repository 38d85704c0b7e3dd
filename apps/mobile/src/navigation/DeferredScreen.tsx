import { observer } from 'mobx-react-lite';
import type { ComponentType } from 'react';
import { useStores } from '../stores';
import type { ScreenName } from './screens';

/** Any screen but Home. Their code arrives just after the first paint. */
export const DeferredScreen = observer(function DeferredScreen(props: {
  route: { name: ScreenName };
}) {
  const screens = useStores().deferred.value?.screens;
  const Screen = screens?.[props.route.name] as ComponentType<object> | undefined;
  return Screen && <Screen {...props} />;
});
