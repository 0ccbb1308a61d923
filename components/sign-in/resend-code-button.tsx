import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/row';
import { TextButton } from '@/components/ui/text-button';
import { SIZE } from '@/constants/layout';
import { useNow } from '@/hooks/use-now';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { useToastAction } from '@/hooks/use-toast-action';

const SECOND_MS = 1000;
const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

/** Counts down by the clock, because timers pause while the user is in their mail app. */
export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps) {
  const { account, getNow } = useServices();
  const showToast = useToast();
  const [sentAt, setSentAt] = useState(getNow);
  const elapsedSeconds = Math.floor(Math.max(0, useNow(SECOND_MS) - sentAt) / SECOND_MS);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  const resend = useToastAction(async () => {
    await account.requestSignInCode(email);
    setSentAt(getNow());
    onSent();
    showToast({ message: 'New code sent. Use the latest email.' });
  });

  if (remainingSeconds > 0) {
    return (
      <Row justify="center" style={styles.countdown}>
        <AppText color="textMuted" isCentered>
          Send a new code in {remainingSeconds} s
        </AppText>
      </Row>
    );
  }
  return (
    <TextButton
      icon="refresh"
      label="Send a new code"
      isDisabled={resend.isRunning}
      onPress={resend.run}
    />
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: SIZE.touchTarget } });
