import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { UserProfile } from '@/domain/documents';
import { AppError, hasReason } from '@/domain/errors';
import type { Dependencies } from '@/services/dependencies';
import { isStoredFormatNewer, writeFormatVersion } from '@/services/storage/format-version';
import { parseStoredValue, removeByPrefix } from '@/services/storage/key-value-storage';
import type { Preferences } from '@/services/storage/preferences';
import { DATA_PREFIX, getOutboxPrefix, USER_KEY } from '@/services/storage/storage-keys';

import { Session } from './session';

export interface SignedInState {
  status: 'signed_in';
  user: UserProfile;
  session: Session;
}

export type AccountState =
  | { status: 'loading' | 'storage_failed' | 'update_required' }
  /** `hasExpired` is true when Firebase, and not the user, ended the sign-in. */
  | { status: 'signed_out'; hasExpired: boolean }
  | SignedInState;

const storedUserSchema = z.object({ id: z.string(), email: z.string(), displayName: z.string() });

function throwSignInError(error: unknown): never {
  const isUnavailable = hasReason(error, 'unreachable') || hasReason(error, 'server_error');
  throw isUnavailable ? new AppError('sign_in_unreachable', { cause: error }) : error;
}

/** Who is signed in on this device. One lock serializes the changes of state. */
export class Account {
  readonly state = createStore<AccountState>(() => ({ status: 'loading' }));

  private readonly mutex = new Mutex();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly preferences: Preferences,
  ) {}

  /** Opens the stored user's session without the network. Has no effect once it has succeeded. */
  restore(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { status } = this.state.getState();
      if (status !== 'loading' && status !== 'storage_failed') return;
      await this.restoreFromStorage().catch(() => this.setState({ status: 'storage_failed' }));
    });
  }

  async requestSignInCode(email: string): Promise<void> {
    await this.dependencies.backend.call('requestSignInCode', { email }).catch(throwSignInError);
  }

  async signInWithCode(email: string, code: string): Promise<void> {
    const { customToken, user } = await this.dependencies.backend
      .call('verifySignInCode', { email, code })
      .catch(throwSignInError);
    await this.signInWithToken(customToken, user);
  }

  signInWithToken(customToken: string, user: UserProfile): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { backend, storage } = this.dependencies;
      if (this.state.getState().status !== 'signed_out') return;
      await backend.signIn(customToken).catch(throwSignInError);
      await writeFormatVersion(storage);
      await storage.setItem(USER_KEY, JSON.stringify(user));
      await this.openSession(user);
    });
  }

  async updateDisplayName(displayName: string): Promise<void> {
    await this.dependencies.backend.call('updateProfile', { displayName });
    await this.storeDisplayName(this.getSignedInState().user.id, displayName);
  }

  /** Purges the device. Rejects if there are more unsent entries than `confirmedUnsentCount`. */
  async signOut(confirmedUnsentCount = 0): Promise<void> {
    const { session } = this.getSignedInState();
    if (session.getUnsentCount() > confirmedUnsentCount) throw new AppError('unsent_changes');
    await this.endSession(session, { hasExpired: false });
  }

  /** `deletedSectionIds` lists the sections whose deletion the user confirmed. */
  async deleteAccount(deletedSectionIds: string[]): Promise<void> {
    const { session, user } = this.getSignedInState();
    await this.dependencies.backend.call('deleteAccount', { deletedSectionIds });
    await this.endSession(session, { hasExpired: false });
    // Firebase can end the sign-in before the reply arrives, which keeps the outbox.
    await removeByPrefix(this.dependencies.storage, getOutboxPrefix(user.id));
  }

  private setState(state: AccountState): void {
    this.state.setState(state, true);
  }

  private getSignedInState(): SignedInState {
    const state = this.state.getState();
    if (state.status !== 'signed_in') throw new AppError('signed_out');
    return state;
  }

  private async restoreFromStorage(): Promise<void> {
    const { storage, files } = this.dependencies;
    if (await isStoredFormatNewer(storage)) return this.setState({ status: 'update_required' });

    const [storedUser] = await Promise.all([storage.getItem(USER_KEY), this.preferences.load()]);
    const { data: user } = storedUserSchema.safeParse(parseStoredValue(storedUser));
    if (user) {
      files.deleteTemporaryFiles();
      await this.openSession(user);
    } else {
      // Completes a sign-out that was interrupted.
      await this.purgeDevice();
      this.setState({ status: 'signed_out', hasExpired: false });
    }
  }

  private async openSession(user: UserProfile): Promise<void> {
    const session: Session = await Session.open({
      dependencies: this.dependencies,
      userId: user.id,
      storeProfile: ({ displayName }) => this.storeDisplayName(user.id, displayName),
      onExpired: () => void this.endSession(session, { hasExpired: true }),
      onDeleted: () => void this.endSession(session, { hasExpired: false }),
    });
    this.setState({ status: 'signed_in', user, session });
  }

  private storeDisplayName(userId: string, displayName: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const state = this.state.getState();
      if (state.status !== 'signed_in' || state.user.id !== userId) return;
      if (state.user.displayName === displayName) return;
      const user = { ...state.user, displayName };
      await this.dependencies.storage.setItem(USER_KEY, JSON.stringify(user));
      this.setState({ ...state, user });
    });
  }

  /** After an expired sign-in, the outbox stays until the same user signs in again. */
  private endSession(session: Session, { hasExpired }: { hasExpired: boolean }): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { storage } = this.dependencies;
      const state = this.state.getState();
      if (state.status !== 'signed_in' || state.session !== session) return;
      this.setState({ status: 'loading' });
      try {
        await session.close();
        if (!hasExpired) await removeByPrefix(storage, getOutboxPrefix(state.user.id));
        await storage.removeItem(USER_KEY);
        await this.purgeDevice();
        this.preferences.update({ lastSectionId: null });
        this.setState({ status: 'signed_out', hasExpired });
      } catch {
        this.setState({ status: 'storage_failed' });
      }
    });
  }

  private async purgeDevice(): Promise<void> {
    const { backend, storage, files, notifier } = this.dependencies;
    // Not awaited: Auth signs out only after it has started, which can wait for the network.
    backend.signOut().catch(() => {});
    await removeByPrefix(storage, DATA_PREFIX);
    // A failure must not block the sign-in screen. The next launch or sign-in cancels what remains.
    await notifier.clear().catch(() => {});
    files.deleteTemporaryFiles();
  }
}
