import moment, { type MomentInput } from 'moment';
import { onDay, spanOfDay, type Span } from '../appointments/schedule';

export const MINUTES_IN_GRID = 24 * 60;

/** Anything shorter is drawn this long, so that it can be read and tapped. */
const SHORTEST_DRAWN = 30;

export interface Block<Item> {
  item: Item;
  /** Minutes down the grid. */
  from: number;
  to: number;
  lane: number;
  lanes: number;
}

/** By the clock on the wall, so that 10:00 stays on the 10:00 line on the days the clocks change. */
export const minuteOfDay = (time: MomentInput) =>
  moment(time).hours() * 60 + moment(time).minutes();

/** Places the part of each appointment that falls on `day`, with overlapping ones side by side. */
export function layOutDay<Item extends Span>(items: readonly Item[], day: string) {
  const bounds = spanOfDay(day);
  const blocks = onDay(items, day).map((item): Block<Item> => {
    const start = item.startAt < bounds.startAt ? 0 : minuteOfDay(item.startAt);
    const end = item.endAt >= bounds.endAt ? MINUTES_IN_GRID : minuteOfDay(item.endAt);
    const from = Math.min(start, MINUTES_IN_GRID - SHORTEST_DRAWN);
    return { item, from, to: Math.max(end, from + SHORTEST_DRAWN), lane: 0, lanes: 1 };
  });
  // In the hour that is lived twice, later can mean higher up.
  blocks.sort((a, b) => a.from - b.from);

  let cluster: Block<Item>[] = [];
  let laneEnds: number[] = [];
  for (const block of blocks) {
    const isFree = (end: number) => end <= block.from;
    if (laneEnds.every(isFree)) [cluster, laneEnds] = [[], []];
    block.lane = laneEnds.some(isFree) ? laneEnds.findIndex(isFree) : laneEnds.length;
    laneEnds[block.lane] = block.to;
    cluster.push(block);
    for (const member of cluster) member.lanes = laneEnds.length;
  }
  return blocks;
}
