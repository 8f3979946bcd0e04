import { FUNCTIONS_URL } from '@pairfold/dev/firebase/testConfiguration';
import { expect, test } from 'vitest';

async function requestPage(query, options = {}) {
  const url = `${FUNCTIONS_URL}/forwardOAuthRedirect?${new URLSearchParams(query)}`;
  const response = await fetch(url, options);
  const html = await response.text();
  const linkUrl = /<a href="([^"]*)"/.exec(html)?.[1].replaceAll('&amp;', '&');
  return { response, html, linkUrl };
}

test('opens the app with the code and the state, and offers the same link', async () => {
  const { html, linkUrl } = await requestPage({ state: 'abc', code: '4/xyz' });

  expect(linkUrl).toBe('app.pairfold.auth://oauth?state=abc&code=4%2Fxyz');
  expect(html).toContain('content="0; url=app.pairfold.auth://oauth?state=abc&amp;code=4%2Fxyz"');
});

test('forwards a denied consent', async () => {
  const { linkUrl } = await requestPage({ state: 'abc', error: 'access_denied' });

  expect(linkUrl).toBe('app.pairfold.auth://oauth?state=abc&error=access_denied');
});

test('forwards no other parameter', async () => {
  const { linkUrl } = await requestPage({ state: 'abc', code: 'xyz', redirect_uri: 'other://app' });

  expect(linkUrl).toBe('app.pairfold.auth://oauth?state=abc&code=xyz');
});

test('markup in a value stays text', async () => {
  const state = `"'><script>alert(1)</script>&code=other#`;

  const { html, linkUrl } = await requestPage({ state, code: 'xyz' });

  expect(html).not.toContain('<script');
  expect(Object.fromEntries(new URL(linkUrl).searchParams)).toEqual({ state, code: 'xyz' });
});

test('forbids caching, referrers and scripts', async () => {
  const { response } = await requestPage({ state: 'abc', code: 'xyz' });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
});

test.each([
  ['no state', 'code=xyz'],
  ['neither code nor error', 'state=abc'],
  ['both code and error', 'state=abc&code=xyz&error=access_denied'],
  ['a repeated code', 'state=abc&code=x&code=y'],
  ['an oversized state', `state=${'s'.repeat(513)}&code=xyz`],
  ['an oversized code', `state=abc&code=${'c'.repeat(2049)}`],
  ['an oversized error', `state=abc&error=${'e'.repeat(129)}`],
])('forwards nothing for a query with %s', async (_name, query) => {
  const { response, html } = await requestPage(query);

  expect(response.status).toBe(400);
  expect(html).not.toContain('app.pairfold.auth');
});

test('rejects a POST', async () => {
  const { response } = await requestPage({ state: 'abc', code: 'xyz' }, { method: 'POST' });

  expect(response.status).toBe(405);
});

test.each([
  ['es-MX,es;q=0.9', 'Abrir Pairfold'],
  ['zh-CN', '打开 Pairfold'],
  ['de-DE', 'Open Pairfold'],
])('Accept-Language %s labels the link "%s"', async (languages, label) => {
  const headers = { 'Accept-Language': languages };

  const { html } = await requestPage({ state: 'abc', code: 'xyz' }, { headers });

  expect(html).toContain(`>${label}</a>`);
});
