/** `1 request`, `1,200 requests`. */
export const countOf = (count: number, noun: string, nouns = `${noun}s`) =>
  `${count.toLocaleString()} ${count === 1 ? noun : nouns}`;
