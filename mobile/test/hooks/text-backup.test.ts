import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useTextBackup } from '@/hooks/use-text-backup';
import { queryClient } from '@/lib/query-client';
import { clearQueryCache, openQueryCache } from '@/lib/query-persistence';

function typeAndEnterBackground(text) {
  const { unmount } = renderHook(() => useTextBackup('note', () => text, jest.fn()));
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;
  handleStateChange('background');
  return unmount;
}

async function readBackupAfterRestart(userId) {
  queryClient.clear();
  await openQueryCache(userId);
  const onRestore = jest.fn();
  renderHook(() => useTextBackup('note', () => '', onRestore));
  return onRestore.mock.lastCall?.[0];
}

beforeEach(() => openQueryCache('teacher'));
afterEach(clearQueryCache);

it('restores the text after the process ended in the background', async () => {
  typeAndEnterBackground('Built a tower.');

  expect(await readBackupAfterRestart('teacher')).toBe('Built a tower.');
});

it('restores nothing for another user', async () => {
  typeAndEnterBackground('Built a tower.');

  expect(await readBackupAfterRestart('colleague')).toBeUndefined();
});

it('restores nothing once the form was closed', async () => {
  const closeForm = typeAndEnterBackground('Built a tower.');

  closeForm();

  expect(await readBackupAfterRestart('teacher')).toBeUndefined();
});
