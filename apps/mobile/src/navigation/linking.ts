import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { t } from '../i18n';
import { paths, type MemberParams, type VisitorParams } from './routes';

// Links from outside wait in LinksStore, so the navigators only keep the address bar in step.
const addressBarOnly = { prefixes: [], getInitialURL: () => null, subscribe: () => () => {} };

export const memberLinking: LinkingOptions<MemberParams> = {
  ...addressBarOnly,
  config: { initialRouteName: 'Tabs', screens: paths },
};

export const visitorLinking: LinkingOptions<VisitorParams> = {
  ...addressBarOnly,
  config: {
    initialRouteName: 'SignIn',
    screens: { SignIn: 'sign-in', CreateAccount: 'sign-up', ForgotPassword: 'forgot-password' },
  },
};

/** How to reach a member's screen from its path, if it names one. */
export function actionFor(path: string) {
  const state = getStateFromPath(path, memberLinking.config);
  return state && getActionFromState(state, { initialRouteName: 'Tabs', screens: paths });
}

export const documentTitle = {
  formatter: (options?: { title?: string }) =>
    options?.title ? t('common.pageTitle', { title: options.title }) : t('common.appName'),
};
