import type { ApiError } from '@sdt/client';
import { SECOND } from '@sdt/core/plain';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ComponentProps } from 'react';
import { t } from '../../i18n';
import { errorText } from '../../i18n/errors';
import { useStores } from '../../stores';
import { Banner, Button, Sheet, Text } from '../../ui';

const CHECK_EVERY = 4 * SECOND;

/** Comes up when joining or hosting needs a verified address, and closes as the action resumes. */
export const VerifyEmailSheet = observer(function VerifyEmailSheet() {
  return useStores().verification.isOpen && <OpenSheet />;
});

function OpenSheet() {
  const { session, verification } = useStores();
  const [news, setNews] = useState<ComponentProps<typeof Banner> | null>(null);
  const showError = (error: ApiError) =>
    setNews({ tone: 'danger', icon: 'alert', message: errorText(error) });
  const tell = (message: string) => setNews({ icon: 'mail', message });

  useEffect(() => {
    if (!verification.linkSent) void verification.sendLink().orTee(showError);
    const timer = setInterval(verification.check, CHECK_EVERY);
    return () => clearInterval(timer);
  }, [verification]);

  const check = () =>
    verification.check().match((done) => done || tell(t('signIn.verify.notYet')), showError);
  const resend = () =>
    verification.sendLink().match(() => tell(t('signIn.verify.resent')), showError);

  return (
    <Sheet
      title={t('signIn.verify.title')}
      onClose={verification.giveUp}
      footer={
        <>
          <Button label={t('signIn.verify.done')} onPress={check} />
          <Button variant="quiet" label={t('signIn.verify.resend')} onPress={resend} />
        </>
      }
    >
      <Text>{t('signIn.verify.body', { email: session.account?.email ?? '' })}</Text>
      {news ? <Banner {...news} /> : null}
    </Sheet>
  );
}
