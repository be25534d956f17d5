import {useOptionalWorkspace, useSession} from '../data';
import type {Stage} from './module';

export interface Access {
  stage: Stage;
  isOwner: boolean;
}

export function useAccess(): Access {
  return {
    stage: useSession().stage,
    isOwner: useOptionalWorkspace()?.may('administer') ?? false,
  };
}
