import { TEST_SITE_CONFIG } from '../../../test/support/createTestContext';
import { renderSignInMail } from './signInMail';

const INPUT = { to: 'sam123456@example.com', code: '042917', siteConfig: TEST_SITE_CONFIG };

describe('renderSignInMail', () => {
  it('keeps the code out of the subject', () => {
    expect(renderSignInMail(INPUT).subject).toBe('Your Tercet code');
  });

  it('makes the code the only run of six digits in the text part', () => {
    expect(renderSignInMail(INPUT).text.match(/\d{6}/g)).toEqual(['042917']);
  });

  it('shows the code and its lifetime in the HTML part', () => {
    expect(renderSignInMail(INPUT).html).toMatch(/>042917<.*expires in 10 minutes/);
  });

  it('has no link or remote image', () => {
    expect(renderSignInMail(INPUT).html).not.toMatch(/href=|src=|url\(/);
  });

  it('escapes the operator name', () => {
    const siteConfig = { ...TEST_SITE_CONFIG, operatorName: 'A & <b>' };

    expect(renderSignInMail({ ...INPUT, siteConfig }).html).toContain('A &amp; &lt;b>');
  });
});
