import { answerRules, type Answer } from './answer';
import { appointmentRules, type Appointment } from './appointment';
import { campaignRules, type Campaign } from './campaign';
import { customerRules, type Customer } from './customer';
import { historyEventRules, type HistoryEvent } from './historyEvent';
import { imageRules, type Photo } from './image';
import { leagueScoreRules, type LeagueScore } from './leagueScore';
import { listingRules, type Listing } from './listing';
import { noteRules, type Note } from './note';
import { notificationRules, type InboxAlert } from './notification';
import { projectRules, type Project } from './project';
import { questionSetRules, type QuestionSet } from './questionSet';
import type { Fields, RecordRules } from './RecordRules';
import { requestRules, type CustomerRequest } from './request';
import { sourceRules, type NamedSource } from './source';
import { taskRules, type Task } from './task';
import { teamRules, type Team } from './team';
import { userRules, type Member } from './user';

/** Types in the order that a device fetches and loads them: Home opens without the last group. */
export const LOAD_GROUPS = [
  ['team', 'user', 'campaign', 'source', 'questionSet', 'leagueScore'],
  ['customer', 'request', 'appointment', 'task', 'listing', 'project', 'image', 'notification'],
  ['note', 'answer', 'historyEvent'],
] as const;

export const RECORD_TYPES = LOAD_GROUPS.flat();
export type RecordType = (typeof LOAD_GROUPS)[number][number];

interface Records {
  team: Team;
  user: Member;
  campaign: Campaign;
  source: NamedSource;
  questionSet: QuestionSet;
  leagueScore: LeagueScore;
  customer: Customer;
  request: CustomerRequest;
  appointment: Appointment;
  task: Task;
  listing: Listing;
  project: Project;
  image: Photo;
  notification: InboxAlert;
  note: Note;
  answer: Answer;
  historyEvent: HistoryEvent;
}

const RULES: { [Type in RecordType]: RecordRules<Records[Type]> } = {
  team: teamRules,
  user: userRules,
  campaign: campaignRules,
  source: sourceRules,
  questionSet: questionSetRules,
  leagueScore: leagueScoreRules,
  customer: customerRules,
  request: requestRules,
  appointment: appointmentRules,
  task: taskRules,
  listing: listingRules,
  project: projectRules,
  image: imageRules,
  notification: notificationRules,
  note: noteRules,
  answer: answerRules,
  historyEvent: historyEventRules,
};

export type RecordOf<Type extends RecordType> = Records[Type];
export type AnyRecord = RecordOf<RecordType>;

/** A record as the code that serves every type sees it. */
export type LooseRecord = AnyRecord & Fields;

export const rulesFor = (type: RecordType) => RULES[type] as RecordRules<LooseRecord>;

export const isLive = (record: AnyRecord) => !('deletedAt' in record && record.deletedAt);
