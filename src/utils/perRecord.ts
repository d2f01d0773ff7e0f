/** Remembers a result for as long as its record is unchanged: an edit makes a new object. */
export function perRecord<Source extends object, Result>(derive: (source: Source) => Result) {
  const known = new WeakMap<Source, Result>();
  return (source: Source) => {
    let result = known.get(source);
    if (result === undefined) known.set(source, (result = derive(source)));
    return result;
  };
}
