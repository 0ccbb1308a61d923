import { useState } from 'react';

import type { DevControls } from '@/dev/automation';
import {
  ACCOUNT_NAMES,
  DEV_COPY_ID,
  getAccountEmail,
  SAMPLE_ACCOUNTS,
  type AccountName,
} from '@/dev/seed/accounts';
import { PANEL_PORT } from '@/dev/servers/environments';
import type { CallableOutput } from '@/domain/callables';
import { getErrorMessage } from '@/domain/errors';

import { PanelButton, PanelError, PanelSection } from './panel-rows';

interface LoginsSectionProps {
  serverHost: string;
  signIn: DevControls['signIn'];
  onSignedIn: () => void;
}

async function fetchTestLogin(serverHost: string, accountName: AccountName) {
  const email = encodeURIComponent(getAccountEmail(accountName, DEV_COPY_ID));
  const response = await fetch(`http://${serverHost}:${PANEL_PORT}/login?email=${email}`);
  return (await response.json()) as CallableOutput<'verifySignInCode'>;
}

export function LoginsSection({ serverHost, signIn, onSignedIn }: LoginsSectionProps) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const signInAs = (accountName: AccountName) =>
    fetchTestLogin(serverHost, accountName)
      .then(signIn)
      .then(onSignedIn, (error: unknown) => setErrorMessage(getErrorMessage(error)));

  return (
    <PanelSection title="Sign in as">
      {errorMessage !== null && <PanelError message={errorMessage} />}
      {ACCOUNT_NAMES.map((accountName) => (
        <PanelButton
          key={accountName}
          label={SAMPLE_ACCOUNTS[accountName].displayName || 'New account'}
          detail={SAMPLE_ACCOUNTS[accountName].description}
          onPress={() => signInAs(accountName)}
        />
      ))}
    </PanelSection>
  );
}
