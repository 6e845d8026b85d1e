import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import type { RouteOptions } from 'fastify';
import type { Team } from '../services/team.ts';

/** Has the limiter count with the team. A route with a tier of its own is counted apart. */
export function rateStoreOf(team: Team): FastifyRateLimitStoreCtor {
  return class TeamStore implements FastifyRateLimitStore {
    private call = 'browsing';

    incr(...[visitor, done]: Parameters<FastifyRateLimitStore['incr']>): void {
      Promise.resolve(team.countRequest(this.call, visitor)).then(
        (count) => done(null, count),
        done,
      );
    }

    child(options: object): FastifyRateLimitStore {
      // The limiter's types name the route itself, but it passes the tier with the route inside.
      const { method, url } = (options as { routeInfo: RouteOptions }).routeInfo;
      const store = new TeamStore();
      store.call = `${String(method)} ${url}`;
      return store;
    }
  };
}
