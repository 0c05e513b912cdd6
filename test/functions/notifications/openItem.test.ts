import { testBackend } from '../../support/backend';

const fetchPage = queryString => fetch(`${testBackend.functionsUrl}/openItem?${queryString}`);

test.each([
  ['key=ops-14', 'intray://item/OPS-14'],
  ['key=OPS-14&tab=chat', 'intray://item/OPS-14?tab=chat'],
  ['key=OPS-14&tab="><b>', 'intray://item/OPS-14'],
])('?%s redirects to %s and offers it as a button', async (queryString, appLink) => {
  const response = await fetchPage(queryString);
  const html = await response.text();

  expect(response.status).toBe(200);
  expect(html).toContain(`content="0; url=${appLink}"`);
  expect(html).toContain(`<a href="${appLink}">`);
});

test.each(['', 'key=OPS', 'key=OPS-14"><b>', 'key=OPS-1&key=OPS-2'])(
  '?%s is refused without repeating the input',
  async queryString => {
    const response = await fetchPage(queryString);

    expect(response.status).toBe(400);
    expect(await response.text()).not.toMatch(/OPS|<b>|intray:/);
  },
);
