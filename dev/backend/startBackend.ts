import type { CallableName } from '@tercet/domain/callables';
import * as esbuild from 'esbuild';
import { getFunctionsBuildOptions } from '../../scripts/bundleFunctions';
import type { OnCleanup } from '../cli/runCommand';
import { getAdminClient } from './adminClient';
import { checkJava, checkPortsAreFree } from './checkPrerequisites';
import { createDevContext, type DevSettings } from './createDevContext';
import { getFunctionUrl, LOOPBACK_HOST, PORTS } from './emulatorSettings';
import { recordSignInCode, resetScratchFiles } from './scratchFiles';
import { seedFlags, seedTestLogin } from './seedDatabase';
import { startSmtpServer } from './smtpServer';
import { startEmulators } from './startEmulators';

interface BackendOptions extends Partial<DevSettings> {
  /** Rebuilds the functions on every edit, and prints each sign-in code. */
  isInteractive?: boolean;
}

const SILENT_LOGGER = { info: () => undefined, warn: () => undefined, error: () => undefined };

async function buildFunctions(isWatching: boolean, onCleanup: OnCleanup): Promise<void> {
  const build = await esbuild.context(
    getFunctionsBuildOptions({
      entryPoint: 'dev/functions/index.ts',
      outputDirectory: 'dev/functions/lib',
    }),
  );
  onCleanup(() => build.dispose());
  await build.rebuild();
  if (isWatching) await build.watch();
}

/** A function's first call takes seconds. An empty request starts it and is refused. */
async function warmCallable(name: CallableName): Promise<void> {
  await fetch(getFunctionUrl(LOOPBACK_HOST, name), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
}

/** Starts the SMTP server and the emulators with the dev functions, and seeds the database. */
export async function startBackend(
  onCleanup: OnCleanup,
  { host = LOOPBACK_HOST, modelSettings = null, isInteractive = false }: BackendOptions = {},
): Promise<void> {
  checkJava();
  await checkPortsAreFree(['auth', 'firestore', 'functions', 'smtp']);
  resetScratchFiles();
  await buildFunctions(isInteractive, onCleanup);

  const smtpServer = await startSmtpServer({
    port: PORTS.smtp,
    onCode: (email, code) => {
      recordSignInCode(email, code);
      if (isInteractive) console.log(`Sign-in code for ${email}: ${code}`);
    },
  });
  onCleanup(smtpServer.close);

  const settings = { host, modelSettings };
  await startEmulators(settings, onCleanup);

  const context = { ...createDevContext(getAdminClient().app, settings), logger: SILENT_LOGGER };
  await seedFlags(context);
  await Promise.all([
    // With real keys the samples would cost money on every start.
    modelSettings === null && seedTestLogin(context),
    ...(['requestCode', 'verifyCode', 'startCouncil'] as const).map(warmCallable),
  ]);
}
