import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp, renderRuntime } from '../support/app';
import { createFixtureRuntime, readRecords } from '../support/backups';
import { openTab } from '../support/interactions';
import { submitDeleteAll } from '../support/settingsInteractions';

test('check 11: typing DELETE empties every list', async () => {
  const runtime = await renderRuntime(createFixtureRuntime());

  await submitDeleteAll('DELETE');

  expect(Object.values(readRecords(runtime)).flat()).toEqual([]);
});

test('check 11: typing DELETE cancels every scheduled notification', async () => {
  const { services } = await renderRuntime(createFixtureRuntime());
  expect(services.notifier.getPendingNotifications()).not.toEqual([]);

  await submitDeleteAll('DELETE');
  await advanceTime(1);

  expect(services.notifier.getPendingNotifications()).toEqual([]);
});

test('check 11: deleting ends on an empty Today', async () => {
  await renderRuntime(createFixtureRuntime());
  await openTab('Track');

  await submitDeleteAll('DELETE');

  expect(
    screen.getByRole('button', { name: 'Add your first task' }),
  ).toBeOnTheScreen();
});

test.each(['', 'delete', 'DELET'])(
  'check 11: typing "%s" deletes nothing',
  async text => {
    const { stores } = await renderRuntime(createFixtureRuntime());

    await submitDeleteAll(text);

    expect(stores.tasks.getAll()).toHaveLength(3);
  },
);

test('check 11: a delete that fails is reported', async () => {
  const { services } = await renderApp();
  jest
    .spyOn(services.fileSystem, 'removeExportedFiles')
    .mockRejectedValue(new Error('EACCES'));

  await submitDeleteAll('DELETE');

  expect(
    screen.getByText("Couldn't finish deleting, try again"),
  ).toBeOnTheScreen();
});
