import type {Stage} from './module';

export interface Access {
  stage: Stage;
  isOwner: boolean;
}

export function useAccess(): Access {
  return {stage: 'member', isOwner: true};
}
