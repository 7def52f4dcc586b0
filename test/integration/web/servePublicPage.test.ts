import { DocumentReference } from 'firebase-admin/firestore';
import { startPublicSite, type PublicSite } from '../../support/startPublicSite';
import { VERDICT_VARIANTS } from '../../support/verdictVariants';

const MAX_PAGE_BYTES = 30_000;

let site: PublicSite;

beforeEach(async () => {
  site = await startPublicSite('');
});
afterEach(() => site.stop());

async function fetchText(url: string): Promise<string> {
  return (await fetch(url)).text();
}

function postDeletionForm(body: string): Promise<Response> {
  return fetch(`${site.baseUrl}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams(body),
  });
}

describe('/s/{token}', () => {
  it('forbids caching, indexing and referrers', async () => {
    const { headers } = await fetch((await site.shareCouncil()).url);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'private, no-store',
      'x-robots-tag': 'noindex',
      'referrer-policy': 'no-referrer',
    });
  });

  it('allows no script, inline style or framing', async () => {
    const { headers } = await fetch((await site.shareCouncil()).url);

    const policy = headers.get('content-security-policy');
    expect(policy).toMatch(/^default-src 'none';.*frame-ancestors 'none'/);
    expect(policy).not.toMatch(/script-src|unsafe/);
  });

  it('has the same title and link-preview tags for every verdict', async () => {
    const councils = [
      await site.shareCouncil(),
      await site.shareCouncil(VERDICT_VARIANTS.longText),
    ];

    const pages = await Promise.all(councils.map(({ url }) => fetchText(url)));

    const [firstHead, secondHead] = pages.map((html) => html.split('</head>')[0]);
    expect(firstHead).toContain(`property="og:image" content="${site.baseUrl}/link-preview.png"`);
    expect(secondHead).toBe(firstHead);
  });

  it('contains no e-mail address, user id or council id', async () => {
    const { url, email, userId, councilId } = await site.shareCouncil();

    const html = await fetchText(url);

    expect([email, userId, councilId].filter((value) => html.includes(value))).toEqual([]);
  });

  it.each(['split', 'longText', 'rightToLeft'] as const)(
    'stays under 30 KB for the %s verdict',
    async (variant) => {
      const { url } = await site.shareCouncil(VERDICT_VARIANTS[variant]);

      expect(Buffer.byteLength(await fetchText(url))).toBeLessThan(MAX_PAGE_BYTES);
    },
  );

  it.each(['A'.repeat(22), 'short', '%3Cb%3E', 'a/b', ''])(
    'answers "no longer available" for the token "%s"',
    async (token) => {
      const response = await fetch(`${site.baseUrl}/s/${token}`);

      expect(response.status).toBe(404);
      expect(await response.text()).toContain('This verdict is no longer available');
    },
  );

  it('offers a retry, and logs no token, when the database fails', async () => {
    const { url, token } = await site.shareCouncil();
    jest
      .spyOn(DocumentReference.prototype, 'get')
      .mockRejectedValueOnce(new Error(`unavailable: ${token}`));

    const response = await fetch(url);

    expect(response.status).toBe(503);
    expect(await response.text()).toContain(`href="/s/${token}">Try again`);
    expect(site.context.logEntries.at(-1)?.event).toBe('public_page_failed');
    expect(JSON.stringify(site.context.logEntries)).not.toContain(token);
  });
});

describe('/delete-account', () => {
  it.each(['', 'email=sam', 'email=a@example.com&email=b@example.com'])(
    'asks for a valid address when the form is "%s"',
    async (body) => {
      const response = await postDeletionForm(body);

      expect(response.status).toBe(400);
      expect(await response.text()).toContain('Enter an e-mail address like');
    },
  );

  it('escapes the typed address when it shows it again', async () => {
    const response = await postDeletionForm('email="><b>');

    expect(await response.text()).toContain('value="&quot;>&lt;b>"');
  });

  it('moves on to the code without a second mail when one was just sent', async () => {
    await postDeletionForm('email=sam@example.com');

    const response = await postDeletionForm('email=sam@example.com');

    expect(await response.text()).toContain('A code is already on its way');
    expect(site.context.sentMails).toHaveLength(1);
  });

  it('says so when the mail cannot be sent', async () => {
    site.context.getMailSender = async () => ({ sendMail: () => Promise.reject(new Error('421')) });

    const response = await postDeletionForm('email=sam@example.com');

    expect(await response.text()).toContain('We couldn’t send the code');
  });
});

describe('the app-link files', () => {
  it('give only share links to the iOS app', async () => {
    const response = await fetch(`${site.baseUrl}/.well-known/apple-app-site-association`);

    expect(response.headers.get('content-type')).toContain('application/json');
    expect(await response.json()).toEqual({
      applinks: { details: [{ appIDs: ['ABCDE12345.app.tercet'], components: [{ '/': '/s/*' }] }] },
    });
  });

  it('list the Android package and its signing fingerprint', async () => {
    const response = await fetch(`${site.baseUrl}/.well-known/assetlinks.json`);

    expect(await response.json()).toMatchObject([
      { target: { package_name: 'app.tercet', sha256_cert_fingerprints: ['AA:BB:CC'] } },
    ]);
  });
});

describe('other routes', () => {
  it.each(['/privacy', '/terms/'])('names the operator and the contact on %s', async (path) => {
    const html = await fetchText(`${site.baseUrl}${path}`);

    expect(html).toContain('Example Operator Ltd at <a href="mailto:privacy@tercet.example">');
  });

  it.each([
    ['/link-preview.png', 'image/png'],
    ['/favicon.png', 'image/png'],
    ['/inter.woff2', 'font/woff2'],
  ])('serves %s as %s', async (path, contentType) => {
    const { headers } = await fetch(`${site.baseUrl}${path}`);

    expect(headers.get('content-type')).toBe(contentType);
  });

  it('answers 404 for an unknown path', async () => {
    expect((await fetch(`${site.baseUrl}/unknown`)).status).toBe(404);
  });

  it('answers 405 for a POST to a page without a form', async () => {
    expect((await fetch(`${site.baseUrl}/privacy`, { method: 'POST' })).status).toBe(405);
  });
});
