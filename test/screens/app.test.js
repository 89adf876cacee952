import { screen } from '@testing-library/react-native';
import { createRuntime } from '../../src/createRuntime';
import { createFakeNotifier } from '../fakes/createFakeNotifier';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { renderApp, renderRuntime, resumeAppAt } from '../support/app';
import { buildTask } from '../support/builders';
import { openTab, pressButton } from '../support/interactions';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Turn on reminders', 'granted'],
  ['Not now', 'undetermined'],
])('"%s" leaves the permission %s', async (buttonName, expected) => {
  const notifier = createFakeNotifier({ permission: 'undetermined' });
  await renderRuntime(createRuntime(createFakeServices({ notifier })));
  await pressButton('Continue');

  await pressButton(buttonName);

  expect(await notifier.permission()).toBe(expected);
});

test('the recovery screen returns to Today after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { stores } = await renderApp({ tasks: [buildTask()] });
  jest.spyOn(stores.brainDumpItems, 'getPartition').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await openTab('Track');

  await pressButton('Back to Today');

  expect(screen.getByText('Call the dentist')).toBeOnTheScreen();
});

test('recovery sets aside a stored record that cannot be rendered', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const text = JSON.stringify([buildTask(), { ...buildTask(), title: {} }]);
  const storage = createFakeStorage({ 'g1/tasks/open': text });
  const { stores } = await renderApp({ services: { storage } });

  await pressButton('Back to Today');

  expect(screen.getByText('Call the dentist')).toBeOnTheScreen();
  expect(stores.quarantine.listValues()).toEqual([{ key: 'tasks/open', text }]);
});

test('data with a newer schemaVersion is refused and left unchanged', async () => {
  const values = { schemaVersion: '2', 'g1/settings': '{"future":true}' };
  const storage = createFakeStorage(values);

  await renderRuntime(createRuntime(createFakeServices({ storage })));

  expect(screen.getByText('Amble needs an update')).toBeOnTheScreen();
  expect(storage.dumpValues()).toEqual(values);
});

test('a time-zone change reloads the app on foreground', async () => {
  const { deviceLocale } = (await renderApp()).services;
  const reloadSpy = jest.spyOn(deviceLocale, 'reloadApp');
  jest.spyOn(deviceLocale, 'hasTimeZoneChanged').mockReturnValue(true);

  await resumeAppAt('2027-03-02T18:00');

  expect(reloadSpy).toHaveBeenCalledTimes(1);
});
