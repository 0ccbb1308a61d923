import type { Firestore } from 'firebase-admin/firestore';
import type { Page } from 'playwright-core';

import type { AccountName } from '@/dev/seed/accounts';
import type { SampleData } from '@/dev/seed/seed-sample-data';

export interface ScenarioContext {
  /** The app on its sign-in screen, with empty storage. */
  page: Page;
  /** A copy of the sample data that only this run of the scenario uses. */
  sample: SampleData;
  /** The Admin SDK, for states that the screens cannot produce. */
  firestore: Firestore;
  signIn: (accountName: AccountName) => Promise<void>;
  setOffline: (isOffline: boolean) => Promise<void>;
  /** Clicks the last visible element whose accessibility label or text is `name`. */
  press: (name: string | RegExp) => Promise<void>;
  /** Replaces the text of the visible field whose accessibility label is `label`. */
  fill: (label: string | RegExp, text: string) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
  /** Scrolls the content at the center of the screen down by `distance` points. */
  scroll: (distance: number) => Promise<void>;
  /** Keeps page errors that match `pattern` out of the output, for the rest of the scenario. */
  expectPageError: (pattern: RegExp) => void;
  /** Saves the screen in each theme. `name` must be unique across all scenarios. */
  capture: (name: string) => Promise<void>;
}

export type Scenario = (context: ScenarioContext) => Promise<void>;

/** The `scenarios` export of each file in scenarios/, keyed by scenario name. */
export type Scenarios = Record<string, Scenario>;
