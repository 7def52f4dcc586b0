import { parseFlags, type Flags } from '@tercet/domain/flags';
import type { ServerContext } from '../serverContext';

/** Reads `config/flags` on every call, so an edit in the console applies to the next request. */
export async function readFlags({ firestore, logger }: ServerContext): Promise<Flags> {
  const snapshot = await firestore.doc('config/flags').get();
  const { flags, defaultedNames } = parseFlags(snapshot.data());
  if (defaultedNames.length > 0)
    logger.warn('flags_defaulted', { flagNames: defaultedNames.join(',') });
  return flags;
}
