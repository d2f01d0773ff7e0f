// Whoever opens their office's address in a browser has come to sign in.
export { Fragment as AfterIntroduction } from 'react';
