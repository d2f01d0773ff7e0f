/** A tab in the background keeps its socket, and nothing wakes one that is closed. */
export function catchUpInBackground() {}
