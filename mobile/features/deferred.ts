// A phone has all of its code at hand.
export * from './deferred-bundle';
