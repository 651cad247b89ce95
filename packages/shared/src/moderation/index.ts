// The moderators' part of the contract. It has an entry of its own, so that
// none of it reaches the drivers' bundle.

export * from './endpoints';
export * from './schemas';
