import {createFakeStorage} from '../../dev/storage.fake';
import {createLoggerService, MAX_ENTRY_COUNT} from './logger';

const createError = (message, fields) =>
  Object.assign(new Error(message), fields);

test('records the operation with the error code', async () => {
  const logger = createLoggerService(createFakeStorage());

  logger.logError('lights.write', createError('Refused', {code: 'busy'}));

  expect(await logger.readLog()).toEqual([
    expect.stringContaining('lights.write Error busy'),
  ]);
});

test.each([
  ['a message', createError('Invalid mood: secret')],
  ['a message that resembles a stack frame', createError('sea\nat secret')],
  ['a request body', createError('Failed', {config: {data: 'apple:secret'}})],
  ['a thrown string', 'secret'],
])('omits %s', async (_description, error) => {
  const logger = createLoggerService(createFakeStorage());

  logger.logError('sceneAi.generate', error);

  expect(await logger.readLog()).toEqual([
    expect.not.stringContaining('secret'),
  ]);
});

test('keeps entries across a restart', async () => {
  const storage = createFakeStorage();
  const logger = createLoggerService(storage);
  logger.logError('app.render', createError('Crash'));
  await logger.readLog();

  expect(await createLoggerService(storage).readLog()).toEqual([
    expect.stringContaining('app.render'),
  ]);
});

test('drops the oldest entries above MAX_ENTRY_COUNT', async () => {
  const logger = createLoggerService(createFakeStorage());

  for (let index = 0; index <= MAX_ENTRY_COUNT; index += 1) {
    logger.logError(`operation.${index}`, createError('Failed'));
  }

  const [oldestEntry] = await logger.readLog();
  expect(oldestEntry).toContain('operation.1 ');
});

test('records a repeated error once', async () => {
  const logger = createLoggerService(createFakeStorage());
  const error = createError('Refused', {code: 'busy'});

  logger.logError('lights.write', error);
  logger.logError('lights.write', error);

  expect(await logger.readLog()).toHaveLength(1);
});

test('keeps entries in memory while storage fails', async () => {
  const logger = createLoggerService(createFakeStorage({isReadFailing: true}));

  logger.logError('storage.read', createError('Failed'));

  expect(await logger.readLog()).toContainEqual(
    expect.stringContaining('storage.read'),
  );
});
