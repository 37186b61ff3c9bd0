import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';

async function denyPermission(name) {
  const app = await renderApp({ isFreshInstall: true });
  app.permissions.answers = { ...app.permissions.answers, [name]: 'denied' };
  await pressButton('Continue');
  return app;
}

test('requests each permission in turn', async () => {
  const { permissions } = await renderApp({ isFreshInstall: true });
  await pressButton('Continue');
  expect(permissions.requestedNames).toEqual(['music', 'location', 'motion']);
});

test.each([
  ['music', 'Without music access, you run with the metronome only.'],
  ['location', 'Without location, pace and distance come only from a watch.'],
  ['motion', 'Without motion access, steps per minute come only from a watch.'],
])('says what is lost when %s is denied', async (name, expectedText) => {
  await denyPermission(name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('offers the system settings for a denied permission', async () => {
  const { permissions } = await denyPermission('motion');
  await pressButton('Open settings');
  expect(permissions.openedSettingsPages).toEqual(['app']);
});

test('leads to the Dashboard after a denial', async () => {
  await denyPermission('location');
  await pressButton('Go to Dashboard');
  expect(screen.getByText('No music queued')).toBeOnTheScreen();
});

test('explains that a device library is the music stored on the phone', async () => {
  await renderApp({
    isFreshInstall: true,
    configureFakes: ({ catalog }) => (catalog.kind = 'device'),
  });
  expect(screen.getByText(/music stored on this phone/)).toBeOnTheScreen();
});
