const mockNative = {
  configure: jest.fn(() => ({
    apiKey: 'a'.repeat(32),
    enabledBreadcrumbTypes: null,
    autoDetectErrors: false,
  })),
  getPayloadInfo: () => ({ breadcrumbs: mockNative.leaveBreadcrumb.mock.calls.flat() }),
  leaveBreadcrumb: jest.fn(),
  dispatch: jest.fn(async () => true),
  resumeSessionOnStartup() {},
  updateUser() {},
  addMetadata() {},
  updateContext() {},
};

/** The real JavaScript client, over a native side that records what it would send. */
function start(bugsnagKey) {
  // The client watches this for its own breadcrumbs.
  globalThis.XMLHttpRequest = class {};
  jest.resetModules();
  globalThis.RN$Bridgeless = true;
  jest.dontMock('@bugsnag/react-native');
  jest.doMock('@bugsnag/react-native/src/native', () => ({ NativeClient: mockNative }));
  jest.doMock('../../../build-settings.json', () => ({
    serverUrl: process.env.HALER_URL,
    bugsnagKey,
  }));
  Object.assign(require('react-native').NativeModules, {
    BugsnagReactNativeEmitter: { addListener() {}, removeListeners() {} },
  });
  require('axios').defaults.adapter = 'fetch';
  const reports = require('./crash-reports');
  reports.startCrashReports();
  return reports;
}

test('without a key nothing starts or is sent', () => {
  start('').reportCrash(new Error('x'));
  expect(mockNative.configure).not.toHaveBeenCalled();
  expect(mockNative.dispatch).not.toHaveBeenCalled();
});

test('a report has screens and failed calls, and no names, amounts, ids or tokens', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const reports = start('a'.repeat(32));
  const { documentRoutes } = require('@haler/contract/documents');
  const companyId = '11111111-2222-4333-8444-555555555555';
  require('../../api/client').authorize({ token: 'secret-token', onRejected() {} });

  reports.noteScreen('Documents');
  console.warn('Nord Corp owes 12,400');
  await require('../../api')
    .call(documentRoutes.list, { params: { companyId }, query: { q: 'Nord Corp' } })
    .catch(() => {});
  const sent = new Promise(resolve =>
    mockNative.dispatch.mockImplementation(async event => resolve(JSON.stringify(event))),
  );
  reports.reportCrash(new TypeError('Cannot total 12,400 for Nord Corp'));

  const payload = await sent;
  for (const wanted of [
    'TypeError',
    'Documents',
    'GET /api/companies/:companyId/documents',
    'signed_out',
  ])
    expect(payload).toContain(wanted);
  expect(payload).not.toMatch(/Nord|12,400|secret-token|11111111/);
});
