import { alertOfMember } from '@domain/alerts/alertOfMember';
import { alertOfNote } from '@domain/alerts/alertOfNote';
import { alertOfRequest } from '@domain/alerts/alertOfRequest';
import { withdrawAlerts } from '@domain/alerts/withdrawAlerts';
import type { Feature } from '@server/Context';
import { mailUnreadJob, scheduleUnreadMail } from './mailUnread';
import { trimInboxesJob } from './trimInboxesJob';

export const alerts: Feature = {
  effects: [withdrawAlerts, alertOfRequest, alertOfNote, alertOfMember],
  jobs: [mailUnreadJob, trimInboxesJob],
  afterSave: scheduleUnreadMail,
};
