import type { Listing } from '@domain/records/listing';
import type { CustomerRequest, RequestStatus } from '@domain/records/request';
import type { Change, Edit } from '@domain/sync/change';
import { DAY, HOUR, MINUTE, toInstant } from '@domain/time';
import type { Dice } from '../Dice';
import type { OfficeSize } from './sizes';

export interface StoryRequest extends Pick<
  CustomerRequest,
  | 'id'
  | 'customerId'
  | 'assigneeId'
  | 'transactionType'
  | 'side'
  | 'propertyType'
  | 'budgetMax'
  | 'targetArea'
> {
  /** When it reached each status that it has had. */
  reached: { new: number } & Partial<Record<RequestStatus, number>>;
  status: RequestStatus;
}

/** An office's past, written as the changes that its members' devices would have sent. */
export class Story {
  readonly deeds: { actorId: string; change: Change }[] = [];
  readonly customers: { id: string; ownerId: string; at: number }[] = [];
  readonly requests: StoryRequest[] = [];
  readonly projects: { id: string; ownerId: string; at: number }[] = [];
  readonly listings: (Pick<
    Listing,
    'id' | 'ownerId' | 'title' | 'propertyType' | 'transactionType' | 'addressText'
  > & { at: number })[] = [];
  /** SVG, by the id of the photo that it stands for. */
  readonly drawings = new Map<string, string>();
  readonly start: number;

  constructor(
    readonly dice: Dice,
    readonly size: OfficeSize,
    readonly teamId: string,
    readonly leadId: string,
    readonly memberIds: readonly string[],
    readonly now: number,
  ) {
    this.start = now - size.days * DAY;
  }

  /** Deeds may be told in any order: they are done in the order of their times. */
  tell(actorId: string, at: number, edit: Edit) {
    this.deeds.push({
      actorId,
      change: { ...edit, id: this.dice.id(), at: toInstant(Math.min(at, this.now)) },
    });
  }

  /** A moment after `from`, up to `to`, in office hours where that is possible. */
  between(from: number, to: number) {
    const any = this.dice.int(from + 1, to);
    const inHours = any - (any % DAY) + 9 * HOUR + this.dice.int(0, 8 * 60) * MINUTE;
    return inHours > from && inHours <= to ? inHours : any;
  }
}
