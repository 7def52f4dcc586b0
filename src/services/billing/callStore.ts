import { AppError } from '../../errors/AppError';

/** Runs a request to the native store, and reports any failure as `store_unavailable`. */
export async function callStore<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    throw new AppError('store_unavailable', {}, error);
  }
}
