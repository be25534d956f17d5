import {useEffect, useState} from 'react';

/** One for each open sheet, the front one last. */
const sheets: Array<(isUnderneath: boolean) => void> = [];

/** Whether another sheet has opened over this one. */
export function useIsUnderneath(): boolean {
  const [isUnderneath, setUnderneath] = useState(false);
  useEffect(() => {
    sheets.at(-1)?.(true);
    sheets.push(setUnderneath);
    return () => {
      sheets.splice(sheets.indexOf(setUnderneath), 1);
      sheets.at(-1)?.(false);
    };
  }, []);
  return isUnderneath;
}
