import type {TestProject} from 'vitest/node';
import {startPostgresCluster} from './postgres-cluster';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl: string;
  }
}

export default async function setup(project: TestProject) {
  const cluster = await startPostgresCluster();
  project.provide('postgresUrl', cluster.url);
  return cluster.remove;
}
