import { createContext, type ReactElement } from 'react';

/** What has happened to a form's record since it opened. */
export interface FormWarning {
  title: string;
  detail: string;
  /** Takes the place of a form in which nothing has been typed. */
  ifUntouched?: ReactElement;
}

export const FormWarningContext = createContext<FormWarning | undefined>(undefined);
