import { parseScreeningOutput } from './screeningOutput';

it('drops the reason of a result other than junk', () => {
  const output = parseScreeningOutput({ result: 'safety_risk', reason: 'Mentions self-harm.' });

  expect(output).toEqual({ result: 'safety_risk' });
});

it('supplies a reason for junk that has none', () => {
  const output = parseScreeningOutput({ result: 'junk', reason: ' ' });

  expect(output).toHaveProperty('reason', 'This doesn’t look like a question or a decision.');
});

it('truncates a long reason', () => {
  const output = parseScreeningOutput({ result: 'junk', reason: 'a'.repeat(500) });

  expect(output).toHaveProperty('reason.length', 200);
});
