import type { Environment } from '@/dev/servers/environments';
import type { CallableOutput } from '@/domain/callables';

/** Set by a browser driver before the page loads. */
export interface PreviewOptions {
  environment: Environment;
  isPanelVisible: boolean;
}

/** The actions of the dev panel, which a browser driver can call too. */
export interface DevControls {
  signIn: (login: CallableOutput<'verifySignInCode'>) => Promise<void>;
  setOffline: (isOffline: boolean) => Promise<void>;
  setPermissionDenied: (isDenied: boolean) => Promise<void>;
}

declare global {
  var trailmarkPreviewOptions: PreviewOptions | undefined;
  var trailmarkDevControls: DevControls | undefined;
}
