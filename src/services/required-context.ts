import { createContext, use, type Context } from "react";

/** Returns a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  context.displayName = name;

  function useRequiredContext(): T {
    const value = use(context);
    if (value === null) throw new Error(`${name} has no provider above this component.`);
    return value;
  }

  return [context, useRequiredContext];
}
