import type { CouncilInput } from '@tercet/domain/councilInput';
import type { Page } from 'playwright-core';
import type { TestUser } from '../../test/support/createTestUser';
import type { AdminClient } from '../backend/adminClient';

export interface OpenAppOptions {
  /** Opens the app with this user's session. */
  user?: TestUser;
  /** A deep link such as `/s/<token>`. */
  path?: string;
}

/** What a state uses to bring the real app, on the real emulators, to the moment of its screenshot. */
export interface StateContext {
  page: Page;
  backend: AdminClient;
  /** The question and options to show: ordinary ones, or the longest legal ones in the `long` set. */
  input: CouncilInput;
  openApp: (options?: OpenAppOptions) => Promise<void>;
  /** Clicks the topmost visible control with this accessible name. */
  press: (name: string | RegExp) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
  /** Makes a callable, or with 'firestore' the database, hang or fail from now on. */
  blockRequests: (target: string, mode: 'hang' | 'fail') => Promise<void>;
  goOffline: () => Promise<void>;
}

export interface ScreenState {
  name: string;
  prepare: (context: StateContext) => Promise<void>;
  /** For a public page: captures its whole height. */
  isFullPage?: boolean;
  /** Console messages that the state causes on purpose. */
  expectedMessages?: RegExp;
}
