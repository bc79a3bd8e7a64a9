import { formatPhone } from '@makerspace/domain/phone';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DemoAccounts } from '@/components/auth/DemoAccounts';
import { EndedNotice } from '@/components/auth/EndedNotice';
import { LanguageChoice } from '@/components/auth/LanguageChoice';
import { PhoneStep } from '@/components/auth/PhoneStep';
import { ServerStep } from '@/components/auth/ServerStep';
import { SignInCode } from '@/components/auth/SignInCode';
import { SignInFrame } from '@/components/auth/SignInFrame';
import { StepHeading } from '@/components/auth/StepHeading';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Stack';
import { useSignIn } from '@/hooks/useSignIn';
import { CAN_CHOOSE_SERVER, serverUrl } from '@/services/server-url.service';
import { radius, shadow, space } from '@/theme/layout';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { sent } = signIn;
  const [typed, setTyped] = useState('');
  const [choosingServer, setChoosingServer] = useState(() => serverUrl() === '');
  const askingPhone = !choosingServer && !sent;

  const pickDemoAccount = (phone: string): void => {
    setTyped(formatPhone(phone));
    void signIn.send(phone);
  };

  return (
    <SignInFrame>
      <LanguageChoice />
      <EndedNotice />
      <Card style={styles.card}>
        {choosingServer && <ServerStep onDone={() => setChoosingServer(false)} />}
        {askingPhone && (
          <StepHeading title={t('common.signIn.title')} message={t('common.signIn.intro')} />
        )}
        {askingPhone && <PhoneStep signIn={signIn} typed={typed} onType={setTyped} />}
        {sent && <SignInCode key={sent.count} signIn={signIn} phone={sent.phone} />}
      </Card>
      {askingPhone && <DemoAccounts onPick={pickDemoAccount} />}
      <Inline style={styles.links}>
        {!choosingServer && (
          <Button
            label={t('common.signIn.privacy')}
            icon="shield-checkmark-outline"
            variant="ghost"
            onPress={() => router.push('/privacy-notice')}
          />
        )}
        {askingPhone && CAN_CHOOSE_SERVER && (
          <Button
            label={t('common.server.address')}
            icon="server-outline"
            variant="ghost"
            onPress={() => setChoosingServer(true)}
          />
        )}
      </Inline>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.xl, borderRadius: radius.sheet, ...shadow.card },
  links: { justifyContent: 'center' },
});
