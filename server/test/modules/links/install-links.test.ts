import { expect, it, vi } from 'vitest';

import { createApiClient } from '../../support/api-client.ts';
import { dependencies } from '../../support/server.ts';

it('offers the app only for the platforms that have an install URL', async () => {
  vi.spyOn(dependencies.settings, 'installUrls', 'get').mockReturnValue({ android: 'https://example.com/android' });

  const { text } = await createApiClient().get('/links/en/notifications');

  expect(text.match(/Get Dassie for \w+/g)).toEqual(['Get Dassie for Android']);
  expect(text).toContain('href="https://example.com/android"');
});
