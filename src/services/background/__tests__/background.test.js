import {declarationsOf} from 'testing/libraryShape';
import {installPhone} from 'testing/phoneAlerts';
import {createLocalBackground} from '../local';

const settle = () => new Promise(setImmediate);

const start = os => {
  const phone = installPhone(os);
  const background = require('../index').createBackground();
  const ends = [];
  const task = jest.fn(() => new Promise(resolve => ends.push(resolve)));
  background.register(task);
  return {...phone, background, task, endTask: () => ends.shift()()};
};

test('the double fits the native spec, and the options fit their type', async () => {
  const {background, backgroundFetch} = start('ios');
  await background.start();
  declarationsOf(
    'react-native-background-fetch/src/NativeBackgroundFetch.ts',
  ).expectShape(backgroundFetch, 'Spec');
  const [options] = backgroundFetch.configure.mock.calls[0];
  declarationsOf(
    '@transistorsoft/background-fetch-types/dist/index.d.ts',
  ).expectShape(options, 'BackgroundFetchConfig');
  expect(options).toMatchObject({
    minimumFetchInterval: 240,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
  expect(Object.keys(createLocalBackground())).toEqual(
    expect.arrayContaining(Object.keys(background)),
  );
});

test('finishes a fetch event only once the task has ended', async () => {
  const {background, backgroundFetch, emit, endTask} = start('ios');
  await background.start();
  emit('fetch', {taskId: 'job', timeout: false});
  await settle();
  expect(backgroundFetch.finish).not.toHaveBeenCalled();
  endTask();
  await settle();
  expect(backgroundFetch.finish.mock.calls).toEqual([['job']]);
});

test('finishes at once when the system calls time, headless or not', async () => {
  const {background, backgroundFetch, emit, runHeadless, task} = start('ios');
  await background.start();
  emit('fetch', {taskId: 'job', timeout: true});
  await runHeadless('BackgroundFetch', {taskId: 'headless', timeout: true});
  expect(backgroundFetch.finish.mock.calls).toEqual([['job'], ['headless']]);
  expect(task).not.toHaveBeenCalled();
});

test('Android schedules only on screen, and configures anew after a stop', async () => {
  const {AppState, background, backgroundFetch, emit, task} = start('android');
  expect(await background.start()).toBe(false);
  AppState.currentState = 'active';
  await background.start();
  await background.stop();
  expect(await background.start()).toBe(true);
  expect(backgroundFetch.configure).toHaveBeenCalledTimes(2);
  emit('fetch', {taskId: 'job', timeout: false});
  expect(task).toHaveBeenCalledTimes(1);
});

test.each([
  [0, 'restricted'],
  [1, 'denied'],
  [2, 'available'],
])('reads status %i as %s', async (code, status) => {
  const {background, backgroundFetch} = start('ios');
  backgroundFetch.status.mockResolvedValue(code);
  expect(await background.status()).toBe(status);
});
