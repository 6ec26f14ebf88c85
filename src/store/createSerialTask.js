import { noop } from 'es-toolkit';

/**
 * Runs `task` one execution at a time. `run` resolves after an execution that started after the call,
 * and the calls made while waiting share that execution.
 *
 * @param {() => Promise<void>} task
 */
export function createSerialTask(task) {
  let lastExecution = Promise.resolve();
  let isScheduled = false;

  return {
    run() {
      if (!isScheduled) {
        isScheduled = true;
        lastExecution = lastExecution.catch(noop).then(() => {
          isScheduled = false;
          return task();
        });
      }
      return lastExecution;
    },
    waitUntilIdle: () => lastExecution,
  };
}
