import {kindOf, withPriceKind} from '../core';
import {NO_COMPANY_DETAILS} from './company-details';
import type {Membership} from './team';
import type {Workspace} from './workspace';

export const workspaces = kindOf<Workspace>()({
  onDevices: true,
  upgrades: [
    workspace => ({...NO_COMPANY_DETAILS, ...workspace}),
    withPriceKind,
  ],
});

export const memberships = kindOf<Membership>()({
  route: '/memberships',
  onDevices: true,
  texts: {
    userId: member => member.userId,
    status: member => member.status,
    role: member => member.role,
  },
  serverIndexes: {by_user: '(user_id, workspace_id)'},
});
