import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSession} from '../data';
import {useT} from '../shared';
import {useStage} from './stage';

/** A record's own title follows its screen's within this. */
const SETTLE_MS = 200;

/** Names the browser's tab. As a screen's option, the title would draw its whole navigator again. */
export function PageTitle({title}: {title: string}): null {
  const text = `${title} · ${useT()('appName')}`;
  const stage = useStage();
  const isUnderSignIn = useSession().held !== null && stage === 'member';
  const isInFront = useIsFocused() && !isUnderSignIn;
  useEffect(() => {
    if (!isInFront) return;
    const timer = setTimeout(() => (document.title = text), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isInFront, text]);
  return null;
}
