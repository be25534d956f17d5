import {createContext, useContext} from 'react';
import type {AppModule, RouteName, ScreenDefinition} from './module';

export interface RegisteredScreen extends ScreenDefinition {
  name: RouteName;
}

/** What the modules declared, in their order. */
export interface Registry {
  modules: readonly AppModule[];
  screens: readonly RegisteredScreen[];
  find(name: string): RegisteredScreen | undefined;
}

export function createRegistry(modules: readonly AppModule[]): Registry {
  const screens = modules.flatMap(module =>
    Object.entries(module.screens ?? {}).map(
      ([name, screen]) => ({...screen, name}) as RegisteredScreen,
    ),
  );
  return {
    modules,
    screens,
    find: name => screens.find(screen => screen.name === name),
  };
}

export const RegistryContext = createContext(createRegistry([]));

export const useRegistry = (): Registry => useContext(RegistryContext);
