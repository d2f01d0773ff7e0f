import { fork } from 'node:child_process';
import { MINUTE } from '@domain/time';
import { doFileWork, type FileTask, type Inputs, type Output } from './fileWork';
import { badFile } from './Table';

let lastInLine: Promise<unknown> = Promise.resolve();

/**
 * The file libraries hold the event loop for seconds over a large file. Such a file gets a process
 * of its own, one at a time, which also hands the memory back.
 */
export function workOnFile<Task extends FileTask>(
  task: Task,
  inputs: Inputs<Task>,
  { isLarge }: { isLarge: boolean },
) {
  if (!isLarge) return doFileWork(task, inputs);
  const output = lastInLine.then(() => inOwnProcess(task, inputs));
  lastInLine = Promise.allSettled([output]).then(() => {});
  return output;
}

function inOwnProcess<Task extends FileTask>(task: Task, inputs: Inputs<Task>) {
  return new Promise<Output<Task>>((resolve, reject) => {
    fork(new URL('fileProcess.ts', import.meta.url), {
      execArgv: ['--import', 'tsx', '--max-old-space-size=1024'],
      serialization: 'advanced',
      timeout: 3 * MINUTE,
    })
      .once('message', (answer: { output: Output<Task> } | { refusal: string }) =>
        'output' in answer ? resolve(answer.output) : reject(badFile(answer.refusal)),
      )
      .on('error', reject)
      // A signal means that it ran out of time or memory.
      .once('close', (code, signal) =>
        reject(
          signal
            ? badFile('This is too much for one file. Do it in parts')
            : new Error(`The file process ended with code ${code}`),
        ),
      )
      .send([task, inputs]);
  });
}
