import { tapTab } from '../support/actions';
import { defineRouteScene, defineScene } from '../support/scenes';

defineRouteScene('home-principal', 'principal', '/home');
defineRouteScene('home-teacher', 'teacher', '/home');
defineRouteScene('home-parent', 'parent', '/today');
defineRouteScene('my-child', 'parent', '/my-child');
defineRouteScene('more', 'principal', '/more');
defineRouteScene('notifications', 'principal', '/notifications');

defineScene('new-sheet', async ({ openAs, strings }) => {
  const page = await openAs('principal', '/home');
  await tapTab(page, strings.tabs.new);
  return page;
});
