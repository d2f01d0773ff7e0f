import { Refusal } from '@domain/Refusal';
import { doFileWork, type FileTask, type Inputs } from './fileWork';

process.once('message', async ([task, inputs]: [FileTask, Inputs<FileTask>]) => {
  try {
    process.send?.({ output: await doFileWork(task, inputs) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    process.send?.({ refusal: error.message });
  }
});
