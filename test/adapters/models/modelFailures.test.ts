import { inspect } from 'node:util';
import { ADVISORS, type Advisor } from '@tercet/domain/advisors';
import { createModelClient } from '../../../functions/src/models/createModelClient';
import { ModelError, type ModelErrorCode } from '../../../functions/src/models/modelError';
import type { ModelServerStep } from '../../support/modelServer/buildFixture';
import { setUpModelServer } from '../../support/setUpModelServer';
import { startModelServer } from '../../support/startModelServer';
import { waitUntil } from '../../support/waitUntil';
import { buildCall, INPUT_WITH_OPTIONS } from './modelFixtures';

const FAILURES: [description: string, expectedCode: ModelErrorCode, step: ModelServerStep][] = [
  ['status 401', 'http_401', { fault: { status: 401 } }],
  ['status 429', 'http_429', { fault: { status: 429 } }],
  ['status 503', 'http_503', { fault: { status: 503 } }],
  ['status 529', 'http_529', { fault: { status: 529 } }],
  ['a socket reset mid-stream', 'network', { fault: 'socket_reset' }],
  ['a socket closed mid-stream', 'network', { fault: 'socket_close' }],
  ['a stream that ends early', 'network', { fault: 'early_end' }],
  ['a stream that ends before its first text', 'network', { fault: 'early_end', response: '' }],
  ['an error event mid-stream', 'provider_error', { fault: 'error_event' }],
  ['a refusal or safety block', 'refusal', { fault: 'refusal' }],
  ['the token limit', 'truncated', { fault: 'token_limit' }],
  ['the token limit before any text', 'truncated', { fault: 'token_limit', response: '' }],
  ['a response without text', 'empty_output', { response: '' }],
  ['blank reasoning', 'empty_output', { response: { reasoning: ' ' } }],
  ['text that is not JSON', 'invalid_output', { response: 'Take the offer.' }],
  ['JSON that is not an object', 'invalid_output', { response: 'null' }],
  ['a schema violation', 'invalid_output', { response: { reasoning: 7 } }],
  ['missing votes', 'invalid_output', { response: { optionVotes: [] } }],
];

const getServer = setUpModelServer();

/** Resolves to the rejection. */
function requestFailingAdvice(
  provider: Advisor,
  {
    settings = getServer().settings,
    signal = new AbortController().signal,
    onReasoning = () => {},
  } = {},
): Promise<unknown> {
  return createModelClient(settings)
    .requestAdvice(INPUT_WITH_OPTIONS, buildCall(provider, signal), onReasoning)
    .catch((error: unknown) => error);
}

afterEach(() => jest.restoreAllMocks());

describe.each(ADVISORS)('%s', (provider) => {
  it.each(FAILURES)('maps %s to %s without a retry', async (_description, expectedCode, step) => {
    getServer().reset({ [provider]: step });

    const error = await requestFailingAdvice(provider);

    expect(error).toBeInstanceOf(ModelError);
    expect(error).toHaveProperty('code', expectedCode);
    expect(getServer().requests).toHaveLength(1);
  });

  it('maps a refused connection to network', async () => {
    const stoppedServer = await startModelServer();
    await stoppedServer.stop();

    const error = await requestFailingAdvice(provider, { settings: stoppedServer.settings });

    expect(error).toHaveProperty('code', 'network');
  });

  it('sends no request when the signal is already aborted', async () => {
    const error = await requestFailingAdvice(provider, { signal: AbortSignal.abort() });

    expect(error).toHaveProperty('code', 'aborted');
    expect(getServer().requests).toEqual([]);
  });

  it('closes a request that hangs when it is aborted', async () => {
    getServer().reset({ [provider]: { fault: 'hang' } });
    const controller = new AbortController();
    const rejection = requestFailingAdvice(provider, { signal: controller.signal });
    await waitUntil(() => getServer().requests.length === 1);

    controller.abort();

    expect(await rejection).toHaveProperty('code', 'aborted');
    expect(await waitUntil(getServer().countInterruptedResponses)).toBe(1);
  });

  it('closes a request that is streaming when it is aborted', async () => {
    getServer().reset({ [provider]: { durationMs: 2400 } });
    const controller = new AbortController();

    const error = await requestFailingAdvice(provider, {
      signal: controller.signal,
      onReasoning: () => controller.abort(),
    });

    expect(error).toHaveProperty('code', 'aborted');
    expect(await waitUntil(getServer().countInterruptedResponses)).toBe(1);
  });

  it('keeps the question and the key out of every error', async () => {
    const errors: unknown[] = [];
    for (const [, , step] of FAILURES) {
      getServer().reset({ [provider]: step });
      errors.push(await requestFailingAdvice(provider));
    }

    expect(inspect(errors, { depth: null, showHidden: true })).not.toMatch(/Berlin|loopback-/);
  });

  it('logs nothing for a failure or a warning', async () => {
    const spies = [
      jest.spyOn(console, 'error'),
      jest.spyOn(console, 'warn'),
      jest.spyOn(process, 'emitWarning'),
    ];
    for (const [, , step] of FAILURES) {
      getServer().reset({ [provider]: step });
      await requestFailingAdvice(provider);
    }

    // An unknown model id makes the Anthropic provider warn about an unsupported feature.
    await createModelClient(getServer().settings).screenQuestion(INPUT_WITH_OPTIONS, {
      ...buildCall(provider),
      modelId: 'unknown-model',
    });

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });
});
