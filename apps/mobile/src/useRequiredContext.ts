import { use, type Context } from 'react';

export function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  contextName: string,
): Value {
  const value = use(context);
  if (value === undefined) throw new Error(`${contextName} has no value above this component`);
  return value;
}
