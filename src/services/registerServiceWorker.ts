/** A phone holds the app already, and gets new versions from its store. */
export function registerServiceWorker() {}
