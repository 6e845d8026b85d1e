import type { Remote } from '../core/remote.ts';
import { newLimits, type Limits } from './limits.ts';

/** What the processes of one `serve` have in common. */
export interface TeamCalls extends Limits {
  /** Resolves once the others can search all that has been committed. */
  catchUpOthers(): Promise<void> | void;
  areOthersReady(): Promise<boolean> | boolean;
}

export type Team = TeamCalls | Remote<TeamCalls>;

export const teamOfOne = (): Team => ({
  ...newLimits(),
  catchUpOthers: () => undefined,
  areOthersReady: () => true,
});
