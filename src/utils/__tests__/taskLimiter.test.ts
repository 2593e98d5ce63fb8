import { createTaskLimiter } from '../taskLimiter';

function createRecordingLimiter(maxRunningCount: number) {
  const limiter = createTaskLimiter(maxRunningCount);
  const startedNames: string[] = [];
  const enqueueTask = (name: string, hasPriority = false) =>
    limiter.enqueueTask(() => startedNames.push(name), { hasPriority });
  return { startedNames, enqueueTask };
}

test('tasks beyond the limit wait, and start in order as others end', () => {
  const { startedNames, enqueueTask } = createRecordingLimiter(2);
  const [, endSecond] = ['a', 'b', 'c', 'd'].map((name) => enqueueTask(name));
  expect(startedNames).toEqual(['a', 'b']);

  endSecond();

  expect(startedNames).toEqual(['a', 'b', 'c']);
});

test('a task with priority starts before the waiting ones, within the limit', () => {
  const { startedNames, enqueueTask } = createRecordingLimiter(1);
  const endFirst = enqueueTask('a');
  enqueueTask('b');
  enqueueTask('priority', true);
  expect(startedNames).toEqual(['a']);

  endFirst();

  expect(startedNames).toEqual(['a', 'priority']);
});

test('a task that is ended while it waits never starts and frees no capacity', () => {
  const { startedNames, enqueueTask } = createRecordingLimiter(1);
  const [endFirst, endSecond] = ['a', 'b', 'c'].map((name) => enqueueTask(name));

  endSecond();
  expect(startedNames).toEqual(['a']);
  endFirst();

  expect(startedNames).toEqual(['a', 'c']);
});

test('ending a task twice starts one other task', () => {
  const { startedNames, enqueueTask } = createRecordingLimiter(1);
  const [endFirst] = ['a', 'b', 'c'].map((name) => enqueueTask(name));

  endFirst();
  endFirst();

  expect(startedNames).toEqual(['a', 'b']);
});
