import {singleTab, type Tabs} from '@erp/client';

export const tabs: Tabs = singleTab();

/** A phone has no server of its own until its user names one. */
export const ownServer: string | undefined = undefined;
