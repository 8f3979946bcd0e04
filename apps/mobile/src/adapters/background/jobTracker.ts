import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundTaskHandler } from '../../ports/backgroundScheduler';

export interface JobTracker {
  isRunning: (taskId: string) => boolean;
  /** Tells Android that the job has ended once `handler` settles. */
  runJob: (taskId: string, handler: BackgroundTaskHandler) => Promise<void>;
  handleTimeout: (taskId: string) => void;
  /** For a job that the library ends itself, without a timeout event, to reschedule or stop it. */
  discardJob: (taskId: string) => void;
}

export function createJobTracker(): JobTracker {
  const controllersByTaskId = new Map<string, AbortController>();

  function discardJob(taskId: string): void {
    controllersByTaskId.get(taskId)?.abort();
    controllersByTaskId.delete(taskId);
  }

  async function runJob(taskId: string, handler: BackgroundTaskHandler): Promise<void> {
    discardJob(taskId);
    const controller = new AbortController();
    controllersByTaskId.set(taskId, controller);
    try {
      await handler(controller.signal);
    } finally {
      // `finish` acts by ID, so after `discardJob` it would end or unschedule a newer job.
      if (controllersByTaskId.get(taskId) === controller) {
        controllersByTaskId.delete(taskId);
        BackgroundFetch.finish(taskId);
      }
    }
  }

  function handleTimeout(taskId: string): void {
    const controller = controllersByTaskId.get(taskId);
    if (controller) {
      controller.abort();
    } else {
      BackgroundFetch.finish(taskId);
    }
  }

  return {
    isRunning: (taskId) => controllersByTaskId.has(taskId),
    runJob,
    handleTimeout,
    discardJob,
  };
}
