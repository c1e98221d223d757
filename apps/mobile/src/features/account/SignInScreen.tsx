import type { Me } from '@swapshelf/contracts/accounts';
import { email as emailRule } from '@swapshelf/contracts/fields';
import type { Challenge } from '@swapshelf/contracts/sign-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerCode, useResendCode, useSendCode } from '../../api/sign-in';
import { useSiteConfig } from '../../api/site-config';
import { AddressField } from '../../components/AddressField';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { CodeStep } from './CodeStep';
import { useSingleField } from '../../components/use-single-field';
import { WelcomeStep } from './WelcomeStep';

/** Address, code and, the first time, a name. Whoever showed this screen takes it away. */
export function SignInScreen() {
  const { t } = useTranslation();
  const [challenge, setChallenge] = useState<Challenge>();
  const [newcomer, setNewcomer] = useState<Me>();
  const isDemo = useSiteConfig()?.demo;
  const sendCode = useSendCode().mutateAsync;
  const resendCode = useResendCode().mutateAsync;
  const answerCode = useAnswerCode().mutateAsync;
  const form = useSingleField(emailRule, (email) => sendCode(email).then(setChallenge));

  async function answer(current: Challenge, code: string) {
    const needed = await answerCode({ challenge: current, code });
    setNewcomer(needed.newcomer);
    if (!needed.next) return;
    setChallenge(needed.next);
    toast(t('accounts.signIn.secondCode'));
  }

  if (newcomer) return <WelcomeStep me={newcomer} />;
  if (challenge) {
    return (
      <CodeStep
        title={t('accounts.signIn.title')}
        email={challenge.email}
        confirmLabel={t('accounts.signIn.confirm')}
        onCode={(code) => answer(challenge, code)}
        onResend={() => resendCode(challenge).then(setChallenge)}
        onOtherAddress={() => setChallenge(undefined)}
      />
    );
  }
  return (
    <Screen
      title={t('accounts.signIn.title')}
      footer={<Button label={t('accounts.signIn.send')} {...form.button} />}
    >
      <Text variant="heading">{t('accounts.signIn.heading')}</Text>
      <Text>{t('accounts.signIn.intro')}</Text>
      <AddressField label={t('accounts.signIn.email')} {...form.field} />
      {isDemo && <Notice message={t('accounts.signIn.demoHint')} />}
    </Screen>
  );
}
