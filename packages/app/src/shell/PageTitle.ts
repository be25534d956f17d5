import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSession} from '../data';
import {useT} from '../shared';
import {useStage} from './stage';

/** Names the browser's tab. As a screen's option, the title would draw its whole navigator again. */
export function PageTitle({title}: {title: string}): null {
  const text = `${title} · ${useT()('appName')}`;
  const stage = useStage();
  const isUnderSignIn = useSession().held !== null && stage === 'member';
  const isInFront = useIsFocused() && !isUnderSignIn;
  useEffect(() => {
    if (isInFront) document.title = text;
  }, [isInFront, text]);
  return null;
}
