import { readTable } from './readTable';
import { writeTable } from './writeTable';

const FILE_WORK = { readTable, writeTable };

export type FileTask = keyof typeof FILE_WORK;
export type Inputs<Task extends FileTask> = Parameters<(typeof FILE_WORK)[Task]>;
export type Output<Task extends FileTask> = Awaited<ReturnType<(typeof FILE_WORK)[Task]>>;

export const doFileWork = <Task extends FileTask>(task: Task, inputs: Inputs<Task>) =>
  Reflect.apply(FILE_WORK[task], undefined, inputs) as Promise<Output<Task>>;
