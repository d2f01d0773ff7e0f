import { alertOfAppointment } from '@domain/appointments/alertOfAppointment';
import { alertOfTask } from '@domain/tasks/alertOfTask';
import type { Feature } from '@server/Context';
import { remindJob, scheduleReminders } from './reminders';

export const agenda: Feature = {
  effects: [alertOfAppointment, alertOfTask],
  jobs: [remindJob],
  afterSave: scheduleReminders,
};
