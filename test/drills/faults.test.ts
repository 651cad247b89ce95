// The fault drills. They share one pair of processes and take turns, since a
// second pair would use up the 100 connections that PostgreSQL allows.

import { beforeAll, describe } from 'vitest';
import { startCluster } from './cluster';
import { databaseDrills } from './database';
import { gatewayDrills } from './gateways';
import { killDrills } from './kills';
import { shutdownDrills } from './shutdown';
import { steadyDrills } from './steady';

const cluster = {};
beforeAll(async () => {
  Object.assign(cluster, await startCluster());
  return cluster.stop;
});

describe('when a push gateway fails', () => gatewayDrills(cluster));
// Second, so that it can judge the polls that were made in the meantime.
describe('with both processes well', () => steadyDrills(cluster));
describe('when the database is unreachable', () => databaseDrills(cluster));
describe('a process that gets SIGKILL', () => killDrills(cluster));
describe('a process that gets SIGTERM', () => shutdownDrills(cluster));
