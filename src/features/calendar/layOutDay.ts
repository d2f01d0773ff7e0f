import partition from 'lodash/partition.js';
import { onDay, spanOfDay, type Span } from '../appointments/schedule';

const MINUTES_IN_GRID = 24 * 60;

/** Anything shorter is drawn this long, so that it can be read and tapped. */
const SHORTEST_DRAWN = 30;

interface Block<Item> {
  /** One, unless the block stands for all that found no room. */
  items: Item[];
  /** Minutes down the grid. */
  from: number;
  to: number;
  lane: number;
  lanes: number;
}

/** By the clock on the wall, so that 10:00 stays on the 10:00 line on the days the clocks change. */
export function minuteOfDay(time: string | number) {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

/** Places the part of each appointment that falls on `day`, with overlapping ones side by side. */
export function layOutDay<Item extends Span>(
  items: readonly Item[],
  day: string,
  mostLanes: number,
) {
  const bounds = spanOfDay(day);
  const blocks = onDay(items, day).map((item): Block<Item> => {
    const start = item.startAt < bounds.startAt ? 0 : minuteOfDay(item.startAt);
    const end = item.endAt >= bounds.endAt ? MINUTES_IN_GRID : minuteOfDay(item.endAt);
    const from = Math.min(start, MINUTES_IN_GRID - SHORTEST_DRAWN);
    return { items: [item], from, to: Math.max(end, from + SHORTEST_DRAWN), lane: 0, lanes: 1 };
  });
  // In the hour that is lived twice, later can mean higher up.
  blocks.sort((a, b) => a.from - b.from);
  return clustersOf(blocks).flatMap((cluster) => fit(cluster, mostLanes));
}

/** Runs of blocks that overlap, each block in the first lane that is free for it. */
function clustersOf<Item>(blocks: Block<Item>[]) {
  const clusters: Block<Item>[][] = [];
  let laneEnds: number[] = [];
  for (const block of blocks) {
    const isFree = (end: number) => end <= block.from;
    if (laneEnds.every(isFree)) {
      clusters.push([]);
      laneEnds = [];
    }
    const lane = laneEnds.some(isFree) ? laneEnds.findIndex(isFree) : laneEnds.length;
    laneEnds[lane] = block.to;
    clusters.at(-1)?.push({ ...block, lane });
  }
  return clusters;
}

/** Shares out the width. Where the lanes run out, the last one gathers the rest. */
function fit<Item>(cluster: Block<Item>[], mostLanes: number): Block<Item>[] {
  const lanes = Math.max(...cluster.map(({ lane }) => lane)) + 1;
  if (lanes <= mostLanes) return cluster.map((block) => ({ ...block, lanes }));

  const [drawn, crowded] = partition(cluster, ({ lane }) => lane < mostLanes - 1);
  const rest = {
    items: crowded.flatMap(({ items }) => items),
    from: Math.min(...crowded.map(({ from }) => from)),
    to: Math.max(...crowded.map(({ to }) => to)),
    lane: mostLanes - 1,
  };
  return [...drawn, rest].map((block) => ({ ...block, lanes: mostLanes }));
}
