import { FakeClock } from '../../dev/fakes/FakeClock';
import { runInTimeSlices } from '../../domain/incrementalTask';

function* runTenStepsOf5Ms(clock) {
  for (let stepCount = 1; stepCount <= 10; stepCount++) {
    clock.advance(5);
    yield stepCount / 10;
  }
  return 'result';
}

test('yields to the event loop once a slice has taken 12 ms', async () => {
  const clock = new FakeClock();
  const yieldTimesMs = [];
  clock.yieldToEventLoop = async () => yieldTimesMs.push(clock.getMonotonicMs());
  await runInTimeSlices(runTenStepsOf5Ms(clock), clock);
  expect(yieldTimesMs).toEqual([15, 30, 45]);
});

test('runs no step after an abort', async () => {
  const clock = new FakeClock();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(runInTimeSlices(runTenStepsOf5Ms(clock), clock, options)).rejects.toThrow('aborted');
  expect(clock.getMonotonicMs()).toBe(15);
});
