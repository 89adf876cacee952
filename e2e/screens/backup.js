const TOAST_DURATION_MS = 5000;

const OPEN_SETTINGS = ['button', 'Settings'];
const OPEN_EXPORT = [OPEN_SETTINGS, ['button', /^Export all data/]];
const OPEN_RESTORE = [OPEN_SETTINGS, ['button', 'Restore from a file']];

const BACKUP = {
  app: 'amble',
  schemaVersion: 1,
  exportedAt: '2026-11-20T19:30:00-05:00',
  tasks: [
    {
      id: 'task-1',
      title: 'Call the dentist',
      createdAt: '2026-11-18T09:00:00Z',
    },
    {
      id: 'task-2',
      title: 'Water the plants',
      createdAt: '2026-11-19T09:00:00Z',
    },
  ],
  moodEntries: [{ id: 'mood-1', score: 4, at: '2026-11-19T14:00:00Z' }],
};

function chooseFile(text) {
  return async page => {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a file' }).click();
    await (
      await fileChooser
    ).setFiles({
      name: 'amble-backup-2026-11-20.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  };
}

function listRestoreSteps(backup) {
  return [
    ...OPEN_RESTORE,
    chooseFile(JSON.stringify(backup)),
    ['button', 'Replace my data'],
  ];
}

function scrollToText(text) {
  return page =>
    page
      .getByText(text)
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

function failSharing(page) {
  return page.evaluate(() => {
    window.previewServices.fileSystem.shareJson = () =>
      Promise.reject(new Error('Injected share failure'));
  });
}

module.exports = [
  { name: 'export', scenarios: ['sample'], steps: OPEN_EXPORT },
  {
    name: 'export-confirmation',
    scenarios: ['sample'],
    steps: [...OPEN_EXPORT, ['button', 'Export']],
  },
  {
    name: 'export-failed',
    scenarios: ['sample'],
    steps: [...OPEN_EXPORT, failSharing, ['button', 'Export']],
  },
  {
    name: 'delete-all',
    scenarios: ['sample'],
    steps: [
      OPEN_SETTINGS,
      ['button', 'Delete all data'],
      ['textbox', 'Type DELETE to confirm', 'DELETE'],
    ],
  },
  { name: 'restore', scenarios: ['sample'], steps: OPEN_RESTORE },
  {
    name: 'restore-preview',
    scenarios: ['sample'],
    steps: [...OPEN_RESTORE, chooseFile(JSON.stringify(BACKUP))],
  },
  {
    name: 'restore-refused',
    scenarios: ['sample'],
    steps: [...OPEN_RESTORE, chooseFile('{"app":"amble","tasks":[')],
  },
  {
    name: 'restore-failed',
    scenarios: ['sample'],
    query: 'storage=failing',
    steps: listRestoreSteps(BACKUP),
  },
  {
    name: 'today-restore-offer',
    scenarios: ['empty'],
    steps: [scrollToText('Used Amble before?')],
  },
  {
    name: 'today-backup-hint',
    scenarios: ['sample'],
    steps: [
      ...listRestoreSteps(BACKUP),
      page => page.getByText('Your data is restored').waitFor(),
      page => page.clock.fastForward(TOAST_DURATION_MS),
      scrollToText('No thanks'),
    ],
  },
  {
    name: 'today-unreadable-data',
    scenarios: ['sample'],
    steps: listRestoreSteps({
      ...BACKUP,
      quarantinedValues: [{ key: 'moodEntries/2026-10', text: '[{"id":' }],
    }),
  },
];
