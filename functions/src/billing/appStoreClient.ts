import { AppStoreServerAPIClient, Environment } from '@apple/app-store-server-library';
import fetch, { type Response } from 'node-fetch';

export interface AppStoreClientSettings {
  /** The bundle identifier. */
  applicationId: string;
  issuerId: string;
  keyId: string;
  /** The contents of the In-App Purchase key's `.p8` file. */
  privateKey: string;
  productionBaseUrl: string;
  sandboxBaseUrl: string;
  timeoutMs: number;
}

/** Apple's library skips the signature check in its other environments, Xcode and local testing. */
export type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

/** Apple's client with a request timeout, for which it has no option. */
export class AppStoreClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;
  private readonly timeoutMs: number;

  constructor(settings: AppStoreClientSettings, environment: SignedEnvironment) {
    const { privateKey, keyId, issuerId, applicationId } = settings;
    super(privateKey, keyId, issuerId, applicationId, environment);
    this.baseUrl =
      environment === Environment.PRODUCTION ? settings.productionBaseUrl : settings.sandboxBaseUrl;
    this.timeoutMs = settings.timeoutMs;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    const url = `${this.baseUrl}${path}?${query}`;
    return fetch(url, { method, body, headers, timeout: this.timeoutMs });
  }
}
